import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryTile } from '@components/domain/ProviderTile';
import { PackageStateBadge, ProviderStatusBadge } from '@components/domain/StatusBadges';
import { ListRow } from '@components/ui/ListRow';
import { PagedCardList } from '@components/ui/PagedCardList';
import { usePackageSearch, useProviderSearch } from '@hooks/queries/useSearch';
import { formatDay } from '@i18n/format';
import type { PackageState } from '@models/package';
import { formatPhone } from '@models/phone';
import type { ProviderStatus } from '@models/provider';
import { joinDetails } from '@utils/text';

interface ResultsProps {
  text: string;
  empty: ReactElement;
}

export function PackageResults({
  text,
  state,
  empty,
}: ResultsProps & { state?: PackageState }): ReactNode {
  const navigation = useNavigation();
  return (
    <PagedCardList
      query={usePackageSearch(text, state)}
      scrollResetKey={`${state} ${text}`}
      empty={empty}
      renderItem={(item) => (
        <ListRow
          title={item.businessName}
          subtitle={[
            joinDetails(formatDay(item.submittedAt), item.territoryName),
            item.agentName,
          ].join('\n')}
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
  empty,
}: ResultsProps & { status?: ProviderStatus }): ReactNode {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  return (
    <PagedCardList
      query={useProviderSearch(text, status)}
      scrollResetKey={`${status} ${text}`}
      empty={empty}
      renderItem={(item) => (
        <ListRow
          title={item.businessName}
          subtitle={[
            item.phone ? formatPhone(item.phone) : t('noPhone'),
            joinDetails(item.territoryName, item.agentName),
          ].join('\n')}
          leading={<CategoryTile categoryId={item.categoryIds[0]} />}
          trailing={<ProviderStatusBadge status={item.status} />}
          onPress={() => navigation.navigate('ReviewerProvider', { providerId: item.id })}
        />
      )}
    />
  );
}
