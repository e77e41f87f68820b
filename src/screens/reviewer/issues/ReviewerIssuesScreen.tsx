import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IssueRow } from '@components/issues/IssueRow';
import { EmptyState } from '@components/ui/EmptyState';
import { PagedCardList } from '@components/ui/PagedCardList';
import { Screen } from '@components/ui/Screen';
import { TabHeader } from '@components/ui/ScreenHeader';
import { StaleDataNotice } from '@components/ui/StaleDataNotice';
import { useReviewerIssues } from '@hooks/queries/useReviewerIssues';
import type { IssueFilter } from '@models/issue';
import { IssueStateFilter, IssueTypeFilter } from './IssueFilters';

export function ReviewerIssuesScreen(): ReactNode {
  const { t } = useTranslation('issues');
  const navigation = useNavigation();
  const [filter, setFilter] = useState<IssueFilter>({});
  const issuesQuery = useReviewerIssues(filter);
  const isFiltered = Boolean(filter.state || filter.type);
  const hasNoIssues =
    !isFiltered && issuesQuery.data?.length === 0 && !issuesQuery.isPlaceholderData;
  const emptyState = isFiltered ? (
    <EmptyState
      icon={SearchX}
      title={t('review.noMatchTitle')}
      message={t('review.noMatchMessage')}
      action={{ label: t('review.clearFilters'), onPress: () => setFilter({}) }}
    />
  ) : (
    <EmptyState icon={Flag} title={t('review.emptyTitle')} message={t('review.emptyMessage')} />
  );
  return (
    <Screen
      header={
        <TabHeader
          title={t('title')}
          subtitle={filter.type ? t(`types.${filter.type}`) : t('review.allTypes')}
          trailing={!hasNoIssues && <IssueTypeFilter filter={filter} onChange={setFilter} />}
        />
      }
      toolbar={
        <>
          {!hasNoIssues && <IssueStateFilter filter={filter} onChange={setFilter} />}
          <StaleDataNotice query={issuesQuery} />
        </>
      }
      isScrollable={false}
    >
      <PagedCardList
        query={issuesQuery}
        renderItem={(issue) => (
          <IssueRow
            issue={issue}
            state={issue.state}
            detail={issue.agentName}
            onPress={() => navigation.navigate('ReviewerIssueDetail', { issueId: issue.id })}
          />
        )}
        empty={emptyState}
      />
    </Screen>
  );
}
