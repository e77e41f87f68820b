import { useNavigation } from '@react-navigation/native';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReviewQueueFilter } from '@api/endpoints/reports';
import { NetworkError } from '@api/errors';
import { EmptyState } from '@components/ui/EmptyState';
import { IconButton } from '@components/ui/IconButton';
import { PagedCardList } from '@components/ui/PagedCardList';
import { Screen } from '@components/ui/Screen';
import { TabHeader } from '@components/ui/ScreenHeader';
import { Column } from '@components/ui/Stack';
import { StaleDataNotice } from '@components/ui/StaleDataNotice';
import { useReviewQueue, useReviewQueueCounts } from '@hooks/queries/useReviewQueue';
import { useNow } from '@hooks/useNow';
import { sumBy } from '@utils/collections';
import { joinDetails } from '@utils/text';
import { MonthTotals } from './MonthTotals';
import { OperationsCounters } from './OperationsCounters';
import { QueueFilters } from './QueueFilters';
import { QueueRow } from './QueueRow';

export function ReviewerHomeScreen(): ReactNode {
  const { t } = useTranslation(['reviewQueue', 'search']);
  const navigation = useNavigation();
  const now = useNow();
  const [filter, setFilter] = useState<ReviewQueueFilter>({});
  const queueQuery = useReviewQueue(filter);
  const territories = useReviewQueueCounts().data?.territories;
  const waitingCount = sumBy(territories ?? [], (territory) => territory.packageCount);
  const selectedTerritory = territories?.find(({ id }) => id === filter.territoryId);
  // The subtitle names the territory because its chip can be scrolled out of view.
  const subtitle = joinDetails(
    selectedTerritory?.name,
    t('subtitle', { count: selectedTerritory?.packageCount ?? waitingCount }),
  );
  const isFiltered = filter.territoryId !== undefined || filter.hasRiskSignals !== undefined;
  const openPackage = (packageId: string) =>
    navigation.navigate('ReviewPackage', { packageId, queueTerritoryId: filter.territoryId });

  // Without signal the totals fail too, and one message with one Retry covers both.
  const isUnreachable = queueQuery.isLoadingError && queueQuery.error instanceof NetworkError;

  const header = (
    <TabHeader
      title={t('title')}
      subtitle={territories ? subtitle : t('sortOrder')}
      trailing={
        <>
          <IconButton
            icon={Search}
            label={t('search:title')}
            onPress={() => navigation.navigate('Search')}
          />
          <IconButton
            icon={Settings}
            label={t('settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    />
  );
  const listHeader = (
    <Column>
      <StaleDataNotice query={queueQuery} />
      <MonthTotals now={now} />
      <OperationsCounters />
      {territories && waitingCount > 0 && (
        <QueueFilters territories={territories} filter={filter} onChange={setFilter} />
      )}
    </Column>
  );
  const emptyState = isFiltered ? (
    <EmptyState
      icon={ListFilter}
      title={t('noResults.title')}
      message={t('noResults.message')}
      action={{ label: t('search:showAll'), onPress: () => setFilter({}) }}
    />
  ) : (
    <EmptyState
      icon={CircleCheckBig}
      color="success"
      title={t('empty.title')}
      message={t('empty.message')}
    />
  );
  return (
    <Screen header={header} isScrollable={false}>
      <PagedCardList
        query={queueQuery}
        renderItem={(item) => (
          <QueueRow item={item} now={now} onPress={() => openPackage(item.id)} />
        )}
        header={isUnreachable ? undefined : listHeader}
        empty={emptyState}
      />
    </Screen>
  );
}
