import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@components/ui/Card';
import { type Stat, StatRow } from '@components/ui/StatRow';
import { usePendingDeletionCount } from '@hooks/queries/useDeletionRequests';
import { useInboxUnreadCount } from '@hooks/queries/useInboxUnreadCount';
import { useOpenIssueCount } from '@hooks/queries/useReviewerIssues';

// A count that has not loaded must not read as 0.
const UNKNOWN_COUNT = '–';

export function OperationsCounters(): ReactNode {
  const { t } = useTranslation('reviewQueue');
  const navigation = useNavigation();
  const issueCount = useOpenIssueCount();
  const unreadCount = useInboxUnreadCount();
  const deletionCount = usePendingDeletionCount();
  const stats: Stat[] = [
    {
      label: t('counters.issues', { count: issueCount ?? 0 }),
      value: issueCount ?? UNKNOWN_COUNT,
      onPress: () => navigation.navigate('ReviewerTabs', { screen: 'ReviewerIssues' }),
    },
    {
      label: t('counters.unread'),
      value: unreadCount ?? UNKNOWN_COUNT,
      onPress: () => navigation.navigate('ReviewerTabs', { screen: 'Inbox' }),
    },
    {
      label: t('counters.deletions', { count: deletionCount ?? 0 }),
      value: deletionCount ?? UNKNOWN_COUNT,
      color: deletionCount ? 'warning' : undefined,
      onPress: () => navigation.navigate('DeletionRequests'),
    },
  ];
  return (
    <RowGroup>
      <StatRow stats={stats} />
    </RowGroup>
  );
}
