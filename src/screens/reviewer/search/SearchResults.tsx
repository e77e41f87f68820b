import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryTile } from '@components/domain/ProviderTile';
import { PackageStateBadge, ProviderStatusBadge } from '@components/domain/StatusBadges';
import { EmptyState } from '@components/ui/EmptyState';
import { ListRow } from '@components/ui/ListRow';
import { PagedCardList } from '@components/ui/PagedCardList';
import { usePackageSearch, useProviderSearch } from '@hooks/queries/useReports';
import { formatDay } from '@i18n/format';
import type { PackageState } from '@models/package';
import { formatPhone } from '@models/phone';
import type { ProviderStatus } from '@models/provider';
import { joinDetails } from '@utils/text';

export function PackageResults({ text, state }: { text: string; state?: PackageState }): ReactNode {
  const { t } = useTranslation('reviewQueue');
  const navigation = useNavigation();
  return (
    <PagedCardList
      query={usePackageSearch(text, state)}
      scrollResetKey={`${state} ${text}`}
      empty={
        <EmptyState icon={SearchX} title={t('search.noPackages')} message={t('search.hint')} />
      }
      renderItem={(item) => (
        <ListRow
          title={item.businessName}
          subtitle={`${item.agentName}\n${joinDetails(item.territoryName, formatDay(item.submittedAt))}`}
          leading={<CategoryTile categoryId={item.categoryIds[0]} />}
          trailing={<PackageStateBadge state={item.state} />}
          onPress={() => navigation.navigate('ReviewPackage', { packageId: item.id })}
        />
      )}
    />
  );
}

export function ProviderResults({
  text,
  status,
}: {
  text: string;
  status?: ProviderStatus;
}): ReactNode {
  const { t } = useTranslation('reviewQueue');
  const navigation = useNavigation();
  return (
    <PagedCardList
      query={useProviderSearch(text, status)}
      scrollResetKey={`${status} ${text}`}
      empty={
        <EmptyState icon={SearchX} title={t('search.noProviders')} message={t('search.hint')} />
      }
      renderItem={(item) => (
        <ListRow
          title={item.businessName}
          subtitle={`${item.phone ? formatPhone(item.phone) : t('search.noPhone')}\n${joinDetails(item.territoryName, item.agentName)}`}
          leading={<CategoryTile categoryId={item.categoryIds[0]} />}
          trailing={<ProviderStatusBadge status={item.status} />}
          onPress={() => navigation.navigate('ReviewerProvider', { providerId: item.id })}
        />
      )}
    />
  );
}
