import { useNavigation } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import MapIcon from 'lucide-react-native/icons/map';
import SearchX from 'lucide-react-native/icons/search-x';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components/ui/EmptyState';
import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { PagedCardList } from '@components/ui/PagedCardList';
import { Text } from '@components/ui/Text';
import type { Schemas } from '@models/apiTypes';
import { joinDetails } from '@utils/text';
import { formatArea } from './formatArea';
import { OutlineThumbnail } from './OutlineThumbnail';

interface TerritoryListProps {
  query: UseInfiniteQueryResult<Schemas['TerritorySummary'][]>;
  counts: Schemas['TerritoryCounts'] | undefined;
  searchText: string;
  onClearSearch: () => void;
}

export function TerritoryList({
  query,
  counts,
  searchText,
  onClearSearch,
}: TerritoryListProps): ReactNode {
  const { t } = useTranslation(['territories', 'search']);
  const isNoticeShown =
    counts && counts.unassignedAgentCount > 0 && counts.territoryCount > 0 && !searchText;
  const empty = searchText ? (
    <EmptyState
      icon={SearchX}
      title={t('list.noMatchTitle')}
      message={t('list.noMatchMessage')}
      action={{ label: t('search:showAll'), onPress: onClearSearch }}
    />
  ) : (
    <EmptyState icon={MapIcon} title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
  );
  return (
    <PagedCardList
      query={query}
      scrollResetKey={searchText}
      renderItem={(territory) => <TerritoryRow territory={territory} />}
      header={isNoticeShown ? <UnassignedNotice counts={counts} /> : undefined}
      empty={empty}
    />
  );
}

function UnassignedNotice({ counts }: { counts: Schemas['TerritoryCounts'] }): ReactNode {
  const { t } = useTranslation('territories');
  const names = counts.unassignedAgentNames.join(', ');
  const omittedCount = counts.unassignedAgentCount - counts.unassignedAgentNames.length;
  return (
    <Notice
      icon={UserX}
      color="warning"
      title={t('list.unassigned', { count: counts.unassignedAgentCount })}
      message={omittedCount > 0 ? t('list.namesAndMore', { names, count: omittedCount }) : names}
    />
  );
}

function TerritoryRow({ territory }: { territory: Schemas['TerritorySummary'] }): ReactNode {
  const { id, name, polygon, providerCount, agentNames } = territory;
  const { t } = useTranslation('territories');
  const navigation = useNavigation();
  const subtitle = (
    <>
      {joinDetails(t('providerCount', { count: providerCount }), formatArea(polygon))}
      {'\n'}
      <Text variant="label" color={agentNames.length > 0 ? 'textPrimary' : 'warning'}>
        {agentNames.join(', ') || t('list.noAgent')}
      </Text>
    </>
  );
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      leading={<OutlineThumbnail polygon={polygon} size={60} />}
      onPress={() => navigation.navigate('TerritoryDetail', { territoryId: id })}
    />
  );
}
