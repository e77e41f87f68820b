import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { useAgentIssues } from '@hooks/queries/useAgentIssues';
import { useFirstSyncState } from '@hooks/queries/useFirstSyncState';
import { useUnreadMessageCount } from '@hooks/queries/useUnreadMessageCount';
import { formatIssueCounts } from './formatIssueCounts';

/** Home's links to issues and messages, with their counts. */
export function OperationsLinks(): ReactNode {
  const { t } = useTranslation(['messages', 'issues']);
  const navigation = useNavigation();
  const { data: issues } = useAgentIssues();
  const unreadCount = useUnreadMessageCount();
  // Before the first sync, a count of 0 says nothing about the server.
  const hasSynced = useFirstSyncState() === 'complete';
  const hasUnread = unreadCount > 0;
  return (
    <RowGroup>
      <ListRow
        title={t('issues:title')}
        subtitle={issues && (hasSynced || issues.length > 0) && formatIssueCounts(issues)}
        leading={<IconTile icon={Flag} />}
        onPress={() => navigation.navigate('Issues')}
      />
      <ListRow
        title={t('title')}
        subtitle={hasUnread ? t('unread', { count: unreadCount }) : hasSynced && t('noUnread')}
        leading={
          <IconTile icon={MessageCircle} color={hasUnread ? 'primaryForeground' : undefined} />
        }
        onPress={() => navigation.navigate('AgentTabs', { screen: 'Messages' })}
      />
    </RowGroup>
  );
}
