import User from 'lucide-react-native/icons/user';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ConfirmSheet } from '@components/ui/ConfirmSheet';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { FieldMessage } from '@components/ui/TextField';
import { useTerritoryDirectory } from '@hooks/queries/useTerritories';
import type { AssignableAgent, Territory } from '@models/territory';
import { SearchSheet } from '@screens/reviewer/territories/SearchSheet';
import { matchesSearch } from '@screens/reviewer/territories/territoryText';
import { describeError } from '@services/describeError';
import { joinDetails } from '@utils/text';
import { useAgentAssignment } from './useAgentAssignment';

interface AssignAgentSheetProps {
  territory: Territory;
  onClose: () => void;
}

/** Assigns a free agent at once, and asks before taking one from another territory. */
export function AssignAgentSheet({ territory, onClose }: AssignAgentSheetProps): ReactNode {
  const { t } = useTranslation('territories');
  const { data: directory, error: loadError } = useTerritoryDirectory();
  const { mutate, isPending, variables, error } = useAgentAssignment(onClose);
  const [searchText, setSearchText] = useState('');
  const [movedAgent, setMovedAgent] = useState<AssignableAgent | null>(null);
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
      >
        {error && <FieldMessage error={describeError(error)} />}
      </ConfirmSheet>
    );
  }

  const renderAgent = (agent: AssignableAgent) => {
    const name = directory?.territories.find(({ id }) => id === agent.territoryId)?.name;
    return (
      <ListRow
        key={agent.id}
        title={agent.displayName}
        subtitle={joinDetails(
          agent.agentCode,
          name ? t('agents.currentTerritory', { name }) : t('agents.noTerritory'),
        )}
        leading={<IconTile icon={User} color={name ? 'textSecondary' : 'primaryForeground'} />}
        trailing={
          isPending && variables.agent.id === agent.id ? (
            <ActivityIndicator aria-hidden />
          ) : undefined
        }
        onPress={() => (name ? setMovedAgent(agent) : mutate({ agent, territory }))}
      />
    );
  };
  const rows = directory?.agents
    .filter((agent) => agent.territoryId !== territory.id)
    .filter((agent) => matchesSearch(searchText, agent.displayName, agent.agentCode))
    .sort(
      (first, second) => Number(first.territoryId !== null) - Number(second.territoryId !== null),
    )
    .map(renderAgent);
  return (
    <SearchSheet
      title={t('agents.assign')}
      message={t('agents.assignMessage')}
      onClose={onClose}
      search={{ placeholder: t('agents.search'), value: searchText, onChangeText: setSearchText }}
      rows={rows}
      emptyMessage={t('agents.noMatch')}
      error={error ?? loadError}
    />
  );
}
