import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { CategoryTile } from '@components/domain/ProviderTile';
import { ProviderStatusBadge } from '@components/domain/StatusBadges';
import { ListRow } from '@components/ui/ListRow';
import { PagedCardList } from '@components/ui/PagedCardList';
import { useCategoryFormatter } from '@hooks/queries/useCategories';
import { useTerritoryProviders } from '@hooks/queries/useTerritoryProviders';
import type { TerritoryProviderFilter } from '@models/territory';

interface TerritoryProviderListProps {
  territoryId: string;
  filter: TerritoryProviderFilter;
  empty: ReactElement;
}

export function TerritoryProviderList({
  territoryId,
  filter,
  empty,
}: TerritoryProviderListProps): ReactNode {
  const query = useTerritoryProviders(territoryId, filter);
  const navigation = useNavigation();
  const formatCategories = useCategoryFormatter();
  return (
    <PagedCardList
      query={query}
      scrollResetKey={`${filter.status} ${filter.text}`}
      empty={empty}
      renderItem={({ id, businessName, categoryIds, status }) => (
        <ListRow
          title={businessName}
          subtitle={formatCategories(categoryIds.slice(0, 1))}
          leading={<CategoryTile categoryId={categoryIds[0]} />}
          trailing={<ProviderStatusBadge status={status} />}
          onPress={() => navigation.navigate('ReviewerProvider', { providerId: id })}
        />
      )}
    />
  );
}
