import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import SearchX from 'lucide-react-native/icons/search-x';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@components/ui/CardList';
import { EmptyState } from '@components/ui/EmptyState';
import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { Text } from '@components/ui/Text';
import type { Schemas } from '@models/apiTypes';
import type { TerritoryDirectory } from '@models/territory';
import { groupBy } from '@utils/collections';
import { matchesSearch } from '@utils/matchesSearch';
import { joinDetails } from '@utils/text';
import { formatArea } from './formatArea';
import { OutlineThumbnail } from './OutlineThumbnail';

interface TerritoryListProps {
  directory: TerritoryDirectory;
  searchText: string;
  onClearSearch: () => void;
}

export function TerritoryList({
  directory: { territories, agents },
  searchText,
  onClearSearch,
}: TerritoryListProps): ReactNode {
  const { t } = useTranslation(['territories', 'search']);
  if (territories.length === 0) {
    return (
      <EmptyState icon={MapIcon} title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
    );
  }
  const agentsByTerritoryId = groupBy(agents, (agent) => agent.territoryId);
  const listAgentNames = (territoryId: string | null) =>
    agentsByTerritoryId.get(territoryId)?.map((agent) => agent.displayName) ?? [];
  const unassignedNames = listAgentNames(null);
  return (
    <CardList
      items={territories.filter(({ id, name }) =>
        matchesSearch(searchText, name, ...listAgentNames(id)),
      )}
      getKey={(territory) => territory.id}
      renderItem={(territory) => (
        <TerritoryRow territory={territory} agentNames={listAgentNames(territory.id)} />
      )}
      header={
        unassignedNames.length > 0 && searchText === '' ? (
          <Notice
            icon={UserX}
            color="warning"
            title={t('list.unassigned', { count: unassignedNames.length })}
            message={unassignedNames.join(', ')}
          />
        ) : undefined
      }
      empty={
        <EmptyState
          icon={SearchX}
          title={t('list.noMatchTitle')}
          message={t('list.noMatchMessage')}
          action={{ label: t('search:showAll'), onPress: onClearSearch }}
        />
      }
    />
  );
}

interface TerritoryRowProps {
  territory: Schemas['TerritorySummary'];
  agentNames: string[];
}

function TerritoryRow({
  territory: { id, name, polygon, providerCount },
  agentNames,
}: TerritoryRowProps): ReactNode {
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
