import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ErrorNotice } from '@components/domain/ErrorNotice';
import { SheetRows } from '@components/domain/SheetRows';
import { Button } from '@components/ui/Button';
import { ListRow } from '@components/ui/ListRow';
import { QueryView } from '@components/ui/QueryView';
import { SearchField } from '@components/ui/SearchField';
import { Sheet } from '@components/ui/Sheet';
import { useTerritoryDirectory } from '@hooks/queries/useTerritories';
import type { Schemas } from '@models/apiTypes';
import type { AssignableAgent, TerritoryDirectory } from '@models/territory';
import { OutlineThumbnail } from '@screens/reviewer/territories/OutlineThumbnail';
import { matchesSearch } from '@utils/matchesSearch';
import { joinDetails } from '@utils/text';
import { useAgentAssignment } from './useAgentAssignment';

interface MoveAgentSheetProps {
  agent: AssignableAgent;
  onClose: () => void;
}

export function MoveAgentSheet({ agent, onClose }: MoveAgentSheetProps): ReactNode {
  const { t } = useTranslation('territories');
  const directoryQuery = useTerritoryDirectory();
  const { mutate, isPending, variables, error } = useAgentAssignment(onClose);
  const [searchText, setSearchText] = useState('');
  const countAgents = (territoryId: string) =>
    directoryQuery.data?.agents.filter((other) => other.territoryId === territoryId).length ?? 0;
  const listDestinations = ({ territories }: TerritoryDirectory) =>
    territories.filter(
      ({ id, name }) => id !== agent.territoryId && matchesSearch(searchText, name),
    );
  const renderTerritory = (territory: Schemas['TerritorySummary']) => (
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
  );
  return (
    <Sheet
      isOpen
      title={t('agents.move', { name: agent.displayName })}
      isUserText
      message={t('agents.chooseTerritory')}
      onClose={onClose}
      notice={error && <ErrorNotice error={error} />}
      footer={
        <Button
          variant="destructive"
          label={t('agents.remove')}
          isLoading={isPending && variables.territory === null}
          onPress={() => mutate({ agent, territory: null })}
        />
      }
    >
      <SearchField
        placeholder={t('agents.searchTerritories')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={directoryQuery}>
        {(directory) => (
          <SheetRows
            items={listDestinations(directory)}
            renderItem={renderTerritory}
            emptyMessage={t('agents.noOtherTerritory')}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
