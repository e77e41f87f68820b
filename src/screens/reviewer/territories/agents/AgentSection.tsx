import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@components/ui/Avatar';
import { RowGroup } from '@components/ui/Card';
import { IconButton } from '@components/ui/IconButton';
import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { SectionHeader } from '@components/ui/SectionHeader';
import type { AssignableAgent } from '@models/territory';
import { MoveAgentSheet } from './MoveAgentSheet';

export function AgentSection({ agents }: { agents: AssignableAgent[] }): ReactNode {
  const { t } = useTranslation('territories');
  const navigation = useNavigation();
  const [movedAgent, setMovedAgent] = useState<AssignableAgent | null>(null);
  return (
    <>
      <SectionHeader title={t('agents.title')} />
      {agents.length === 0 ? (
        <Notice icon={UserX} color="warning" message={t('agents.none')} />
      ) : (
        <RowGroup>
          {agents.map((agent) => (
            <ListRow
              key={agent.id}
              title={agent.displayName}
              subtitle={agent.agentCode}
              leading={<Avatar name={agent.displayName} />}
              action={
                <IconButton
                  icon={ArrowRightLeft}
                  label={t('agents.move', { name: agent.displayName })}
                  onPress={() => setMovedAgent(agent)}
                />
              }
              onPress={() => navigation.navigate('AgentPerformance', { agentId: agent.id })}
            />
          ))}
        </RowGroup>
      )}
      {movedAgent && <MoveAgentSheet agent={movedAgent} onClose={() => setMovedAgent(null)} />}
    </>
  );
}
