import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@components/ui/Card';
import { type Stat, StatRow } from '@components/ui/StatRow';
import { useInboxUnreadCount } from '@hooks/queries/useInboxUnreadCount';
import { useOpenIssueCount } from '@hooks/queries/useOpenIssueCount';
import { usePendingDeletionCount } from '@hooks/queries/usePendingDeletionCount';

export function OperationsCounters(): ReactNode {
  const { t } = useTranslation('reviewQueue');
  const navigation = useNavigation();
  const issueCount = useOpenIssueCount();
  const unreadCount = useInboxUnreadCount();
  const deletionCount = usePendingDeletionCount();
  const stats: Stat[] = [
    {
      label: t('counters.issues', { count: issueCount }),
      value: issueCount,
      onPress: () => navigation.navigate('ReviewerTabs', { screen: 'ReviewerIssues' }),
    },
    {
      label: t('counters.unread'),
      value: unreadCount,
      onPress: () => navigation.navigate('ReviewerTabs', { screen: 'Inbox' }),
    },
    {
      label: t('counters.deletions', { count: deletionCount }),
      value: deletionCount,
      color: deletionCount > 0 ? 'warning' : undefined,
      onPress: () => navigation.navigate('DeletionRequests'),
    },
  ];
  return (
    <RowGroup>
      <StatRow stats={stats} />
    </RowGroup>
  );
}
