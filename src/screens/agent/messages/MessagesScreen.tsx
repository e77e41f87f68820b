import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Wifi from 'lucide-react-native/icons/wifi';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstSyncGate } from '@components/domain/FirstSyncGate';
import { ThreadLayout } from '@components/messages/ThreadLayout';
import { ThreadSkeleton } from '@components/messages/ThreadSkeleton';
import { EmptyState } from '@components/ui/EmptyState';
import { Notice } from '@components/ui/Notice';
import { TabHeader } from '@components/ui/ScreenHeader';
import { useAgentMessageHistory } from '@hooks/queries/useMessageHistory';
import { useLocalMutation } from '@hooks/queries/useMutations';
import { useSendBlocker } from '@hooks/queries/useSyncStatus';
import { useUnreadMessageCount } from '@hooks/queries/useUnreadMessageCount';
import { useIsScreenActive } from '@hooks/useIsScreenActive';
import { useAgentContext } from '@hooks/useServices';
import { markThreadRead, sendMessage } from '@services/messages/agentThread';

export function MessagesScreen(): ReactNode {
  const { t } = useTranslation('messages');
  const context = useAgentContext();
  const history = useAgentMessageHistory();
  const blocker = useSendBlocker();
  const isThreadVisible = useIsScreenActive() && history.query.data !== undefined;
  const unreadCount = useUnreadMessageCount();
  const { mutate: markRead } = useLocalMutation(markThreadRead);
  const agentId = context.account.id;

  useEffect(() => {
    if (isThreadVisible && unreadCount > 0) {
      markRead();
    }
  }, [isThreadVisible, markRead, unreadCount]);

  return (
    <ThreadLayout
      header={<TabHeader title={t('agent.title')} subtitle={t('agent.subtitle')} />}
      notice={
        blocker && (
          <Notice icon={blocker === 'offline' ? CloudOff : Wifi} message={t(`agent.${blocker}`)} />
        )
      }
      empty={
        <FirstSyncGate skeleton={<ThreadSkeleton />}>
          <EmptyState
            icon={MessageCircle}
            title={t('emptyTitle')}
            message={t('agent.emptyMessage')}
          />
        </FirstSyncGate>
      }
      history={history}
      isOutgoing={(message) => message.senderId === agentId}
      composer={{
        threadId: agentId,
        placeholder: t('agent.placeholder'),
        onSend: (text) => sendMessage(context, text),
      }}
    />
  );
}
