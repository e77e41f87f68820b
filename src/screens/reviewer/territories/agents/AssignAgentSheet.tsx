import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ErrorNotice } from '@components/domain/ErrorNotice';
import { RemoteSheetRows } from '@components/domain/RemoteSheetRows';
import { Avatar } from '@components/ui/Avatar';
import { ConfirmSheet } from '@components/ui/ConfirmSheet';
import { ListRow } from '@components/ui/ListRow';
import { SearchField } from '@components/ui/SearchField';
import { Sheet } from '@components/ui/Sheet';
import { useCandidateAgents } from '@hooks/queries/useTerritories';
import { useSearchText } from '@hooks/useSearchText';
import type { Schemas } from '@models/apiTypes';
import type { AssignableAgent, Territory } from '@models/territory';
import { joinDetails } from '@utils/text';
import { useAgentAssignment } from './useAgentAssignment';

interface AssignAgentSheetProps {
  territory: Territory;
  onClose: () => void;
}

/** Assigns an unassigned agent at once, and confirms a move from another territory. */
export function AssignAgentSheet({ territory, onClose }: AssignAgentSheetProps): ReactNode {
  const { t } = useTranslation('territories');
  const { mutate, isPending, variables, error } = useAgentAssignment(onClose);
  const [text, setText] = useState('');
  const agentsQuery = useCandidateAgents(territory.id, useSearchText(text));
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

  const renderAgent = (agent: Schemas['CandidateAgent']) => {
    const name = agent.territoryName;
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
  return (
    <Sheet
      isOpen
      title={t('agents.assign')}
      message={t('agents.assignMessage')}
      notice={notice}
      onClose={onClose}
    >
      <SearchField placeholder={t('agents.search')} value={text} onChangeText={setText} />
      <RemoteSheetRows
        query={agentsQuery}
        renderItem={renderAgent}
        emptyMessage={t('agents.noMatch')}
      />
    </Sheet>
  );
}
