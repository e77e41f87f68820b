import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CategoryTile } from '@components/domain/ProviderTile';
import { ProviderStatusBadge } from '@components/domain/StatusBadges';
import { CardList } from '@components/ui/CardList';
import { ListRow } from '@components/ui/ListRow';
import { useCategoryFormatter } from '@hooks/queries/useCategories';
import type { ProviderSummary } from '@models/provider';

export function TerritoryProviderList({ providers }: { providers: ProviderSummary[] }): ReactNode {
  const navigation = useNavigation();
  const formatCategories = useCategoryFormatter();
  return (
    <CardList
      items={providers}
      getKey={(provider) => provider.id}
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
