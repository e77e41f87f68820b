import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ThreadLayout } from '@components/messages/ThreadLayout';
import { EmptyState } from '@components/ui/EmptyState';
import { Notice } from '@components/ui/Notice';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { useReviewerMessageHistory } from '@hooks/queries/useMessageHistory';
import {
  useReadPositionUpdates,
  useReviewerMessageSender,
  useThread,
} from '@hooks/queries/useReviewerThreads';
import { useIsOffline } from '@hooks/useIsOffline';
import { useNow } from '@hooks/useNow';
import { formatTimeAgo } from '@i18n/format';
import type { StackScreenProps } from '@navigation/routes';
import { joinDetails } from '@utils/text';

export function ThreadScreen({ route }: StackScreenProps<'Thread'>): ReactNode {
  const { agentId } = route.params;
  const { t } = useTranslation('messages');
  const now = useNow();
  const isOffline = useIsOffline();
  const { data: thread } = useThread(agentId);
  const history = useReviewerMessageHistory(agentId);
  const sendMessage = useReviewerMessageSender(agentId);
  useReadPositionUpdates(agentId, history.query.data?.messages);

  const isReadOnly = thread?.isActive === false;
  const subtitle = joinDetails(
    thread && (thread.territoryName ?? t('thread.noTerritory')),
    thread?.lastSyncAt &&
      t('thread.lastSynced', { timeAgo: formatTimeAgo(thread.lastSyncAt, now) }),
  );
  const notice = isReadOnly ? (
    <Notice icon={UserX} message={t('thread.inactive')} />
  ) : (
    isOffline && history.query.data && <Notice icon={CloudOff} message={t('thread.offline')} />
  );
  const composer = { threadId: agentId, placeholder: t('thread.placeholder'), onSend: sendMessage };
  return (
    <ThreadLayout
      header={
        <ScreenHeader title={thread?.agentName ?? t('title')} subtitle={subtitle} isUserText />
      }
      notice={notice}
      empty={
        <EmptyState
          icon={MessageCircle}
          title={t('emptyTitle')}
          message={thread && t('thread.emptyMessage', { name: thread.agentName })}
        />
      }
      history={history}
      isOutgoing={(message) => message.senderId !== agentId}
      composer={isReadOnly ? null : composer}
    />
  );
}
