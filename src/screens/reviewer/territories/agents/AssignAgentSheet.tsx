import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ErrorNotice } from '@components/domain/ErrorNotice';
import { SheetRows } from '@components/domain/SheetRows';
import { Avatar } from '@components/ui/Avatar';
import { ConfirmSheet } from '@components/ui/ConfirmSheet';
import { ListRow } from '@components/ui/ListRow';
import { QueryView } from '@components/ui/QueryView';
import { SearchField } from '@components/ui/SearchField';
import { Sheet } from '@components/ui/Sheet';
import { useTerritoryDirectory } from '@hooks/queries/useTerritories';
import type { AssignableAgent, Territory, TerritoryDirectory } from '@models/territory';
import { matchesSearch } from '@utils/matchesSearch';
import { joinDetails } from '@utils/text';
import { useAgentAssignment } from './useAgentAssignment';

interface AssignAgentSheetProps {
  territory: Territory;
  onClose: () => void;
}

/** Assigns an unassigned agent at once, and confirms a move from another territory. */
export function AssignAgentSheet({ territory, onClose }: AssignAgentSheetProps): ReactNode {
  const { t } = useTranslation('territories');
  const directoryQuery = useTerritoryDirectory();
  const { mutate, isPending, variables, error } = useAgentAssignment(onClose);
  const [searchText, setSearchText] = useState('');
  const [movedAgent, setMovedAgent] = useState<AssignableAgent | null>(null);
  const notice = error && <ErrorNotice error={error} />;

  if (movedAgent) {
    return (
      <ConfirmSheet
        isOpen
        onClose={() => setMovedAgent(null)}
        title={t('agents.move', { name: movedAgent.displayName })}
        isUserText
        message={t('agents.moveMessage', { territory: territory.name })}
        confirm={{
          label: t('agents.confirmMove'),
          onPress: () => mutate({ agent: movedAgent, territory }),
          isLoading: isPending,
        }}
        notice={notice}
      />
    );
  }

  const renderAgent = (agent: AssignableAgent) => {
    const name = directoryQuery.data?.territories.find(({ id }) => id === agent.territoryId)?.name;
    return (
      <ListRow
        key={agent.id}
        title={agent.displayName}
        subtitle={joinDetails(
          agent.agentCode,
          name ? t('agents.currentTerritory', { name }) : t('agents.noTerritory'),
        )}
        leading={<Avatar name={agent.displayName} />}
        trailing={
          isPending && variables.agent.id === agent.id ? (
            <ActivityIndicator aria-hidden />
          ) : undefined
        }
        onPress={() => (name ? setMovedAgent(agent) : mutate({ agent, territory }))}
      />
    );
  };
  const listCandidates = ({ agents }: TerritoryDirectory) =>
    agents
      .filter((agent) => agent.territoryId !== territory.id)
      .filter((agent) => matchesSearch(searchText, agent.displayName, agent.agentCode))
      .sort(
        (first, second) => Number(first.territoryId !== null) - Number(second.territoryId !== null),
      );
  return (
    <Sheet
      isOpen
      title={t('agents.assign')}
      message={t('agents.assignMessage')}
      notice={notice}
      onClose={onClose}
    >
      <SearchField
        placeholder={t('agents.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={directoryQuery}>
        {(directory) => (
          <SheetRows
            items={listCandidates(directory)}
            renderItem={renderAgent}
            emptyMessage={t('agents.noMatch')}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
