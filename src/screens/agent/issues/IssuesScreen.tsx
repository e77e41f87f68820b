import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstSyncGate } from '@components/domain/FirstSyncGate';
import { IssueRow } from '@components/issues/IssueRow';
import { Button } from '@components/ui/Button';
import { CardList } from '@components/ui/CardList';
import { EmptyState } from '@components/ui/EmptyState';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { useAgentIssues } from '@hooks/queries/useAgentIssues';
import type { StackScreenProps } from '@navigation/routes';
import { formatIssueCounts } from './formatIssueCounts';

export function IssuesScreen({ navigation }: StackScreenProps<'Issues'>): ReactNode {
  const { t } = useTranslation('issues');
  const issuesQuery = useAgentIssues();
  const issues = issuesQuery.data ?? [];
  const renderEmptyState = () => (
    <FirstSyncGate>
      <EmptyState icon={Flag} title={t('empty.title')} message={t('empty.message')} />
    </FirstSyncGate>
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          subtitle={issues.length > 0 ? formatIssueCounts(issues) : undefined}
        />
      }
      footer={
        <Button
          label={t('logIssue')}
          icon={Plus}
          onPress={() => navigation.navigate('IssueForm')}
        />
      }
      isScrollable={false}
    >
      <CardList
        items={issues}
        getKey={(issue) => issue.id}
        getGroupKey={(issue) => (issue.state === 'resolved' ? 'resolved' : 'unresolved')}
        renderItem={(issue) => (
          <IssueRow
            issue={issue}
            state={issue.displayState}
            detail={issue.provider?.businessName}
            onPress={() => navigation.navigate('IssueDetail', { issueId: issue.id })}
          />
        )}
        empty={<QueryView query={issuesQuery}>{renderEmptyState}</QueryView>}
      />
    </Screen>
  );
}
