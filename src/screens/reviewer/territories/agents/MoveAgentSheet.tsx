import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@components/ui/Button';
import { ListRow } from '@components/ui/ListRow';
import { useTerritoryDirectory } from '@hooks/queries/useTerritories';
import type { AssignableAgent } from '@models/territory';
import { OutlineThumbnail } from '@screens/reviewer/territories/OutlineThumbnail';
import { SearchSheet } from '@screens/reviewer/territories/SearchSheet';
import { matchesSearch } from '@screens/reviewer/territories/territoryText';
import { joinDetails } from '@utils/text';
import { useAgentAssignment } from './useAgentAssignment';

interface MoveAgentSheetProps {
  agent: AssignableAgent;
  onClose: () => void;
}

export function MoveAgentSheet({ agent, onClose }: MoveAgentSheetProps): ReactNode {
  const { t } = useTranslation('territories');
  const { data: directory, error: loadError } = useTerritoryDirectory();
  const { mutate, isPending, variables, error } = useAgentAssignment(onClose);
  const [searchText, setSearchText] = useState('');
  const countAgents = (territoryId: string) =>
    directory?.agents.filter((other) => other.territoryId === territoryId).length ?? 0;
  const rows = directory?.territories
    .filter(({ id, name }) => id !== agent.territoryId && matchesSearch(searchText, name))
    .map((territory) => (
      <ListRow
        key={territory.id}
        title={territory.name}
        subtitle={joinDetails(
          t('providerCount', { count: territory.providerCount }),
          t('agentCount', { count: countAgents(territory.id) }),
        )}
        leading={<OutlineThumbnail polygon={territory.polygon} />}
        trailing={
          isPending && variables.territory?.id === territory.id ? (
            <ActivityIndicator aria-hidden />
          ) : undefined
        }
        onPress={() => mutate({ agent, territory })}
      />
    ));
  return (
    <SearchSheet
      title={t('agents.move', { name: agent.displayName })}
      isUserText
      message={t('agents.chooseTerritory')}
      onClose={onClose}
      search={{
        placeholder: t('agents.searchTerritories'),
        value: searchText,
        onChangeText: setSearchText,
      }}
      rows={rows}
      emptyMessage={t('agents.noOtherTerritory')}
      error={error ?? loadError}
      footer={
        <Button
          variant="destructive"
          label={t('agents.remove')}
          isLoading={isPending && variables.territory === null}
          onPress={() => mutate({ agent, territory: null })}
        />
      }
    />
  );
}
