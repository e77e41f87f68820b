import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowGroup } from '@components/ui/Card';
import { IconButton } from '@components/ui/IconButton';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { SectionHeader } from '@components/ui/SectionHeader';
import { Column, Row } from '@components/ui/Stack';
import type { AssignableAgent } from '@models/territory';
import { spacing } from '@theme/layout';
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
            <Row key={agent.id} gap={0} style={styles.row}>
              <Column fills>
                <ListRow
                  title={agent.displayName}
                  subtitle={agent.agentCode}
                  leading={<IconTile icon={User} />}
                  trailing={false}
                  onPress={() => navigation.navigate('AgentPerformance', { agentId: agent.id })}
                />
              </Column>
              <IconButton
                icon={ArrowRightLeft}
                label={t('agents.move', { name: agent.displayName })}
                onPress={() => setMovedAgent(agent)}
              />
            </Row>
          ))}
        </RowGroup>
      )}
      {movedAgent && <MoveAgentSheet agent={movedAgent} onClose={() => setMovedAgent(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: spacing.cardPadding } });
