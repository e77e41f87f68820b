import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { PagedCardList } from '@components/ui/PagedCardList';
import { Screen } from '@components/ui/Screen';
import { TabHeader } from '@components/ui/ScreenHeader';
import { Sheet } from '@components/ui/Sheet';
import { StaleDataNotice } from '@components/ui/StaleDataNotice';
import { useInboxUnreadCount } from '@hooks/queries/useInboxUnreadCount';
import { useThreads } from '@hooks/queries/useReviewerThreads';
import { RecipientList } from './RecipientList';
import { ThreadRow } from './ThreadRow';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const threadsQuery = useThreads();
  const unreadCount = useInboxUnreadCount();
  const [isChoosingAgent, setIsChoosingAgent] = useState(false);
  const openThread = (agentId: string) => {
    setIsChoosingAgent(false);
    navigation.navigate('Thread', { agentId });
  };
  const unreadSummary = unreadCount ? t('unread', { count: unreadCount }) : t('noUnread');
  return (
    <Screen
      header={
        <TabHeader
          title={t('title')}
          subtitle={unreadCount === undefined ? undefined : unreadSummary}
        />
      }
      toolbar={threadsQuery.isRefetchError && <StaleDataNotice query={threadsQuery} />}
      footer={
        <Button
          label={t('inbox.newMessage')}
          icon={SquarePen}
          onPress={() => setIsChoosingAgent(true)}
        />
      }
      isScrollable={false}
    >
      <PagedCardList
        query={threadsQuery}
        renderItem={(thread) => <ThreadRow thread={thread} onPress={() => openThread(thread.id)} />}
        empty={
          <EmptyState
            icon={MessageCircle}
            title={t('emptyTitle')}
            message={t('inbox.emptyMessage')}
          />
        }
      />
      <Sheet
        isOpen={isChoosingAgent}
        onClose={() => setIsChoosingAgent(false)}
        title={t('inbox.newMessage')}
      >
        <RecipientList onSelect={openThread} />
      </Sheet>
    </Screen>
  );
}
