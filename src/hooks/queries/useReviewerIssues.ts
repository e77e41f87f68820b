import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { fetchIssue, fetchIssueCounts, fetchIssuePage } from '@api/endpoints/issues';
import type { Schemas } from '@models/apiTypes';
import type { IssueFilter, IssueType } from '@models/issue';
import { usePagedQuery, useRemoteQuery } from './useRemoteQuery';

export function useReviewerIssues(
  filter: IssueFilter,
): UseInfiniteQueryResult<Schemas['IssueDetails'][]> {
  return usePagedQuery({
    key: ['issues', filter],
    loadPage: (api, offset) => fetchIssuePage(api, filter, offset),
  });
}

export function useIssueCounts(type?: IssueType): UseQueryResult<Schemas['IssueCounts']> {
  return useRemoteQuery({
    key: ['issueCounts', type],
    load: (api) => fetchIssueCounts(api, type),
    keepsPreviousData: true,
  });
}

/** The issues that no reviewer has acknowledged or resolved. Undefined until it has loaded. */
export function useOpenIssueCount(): number | undefined {
  return useIssueCounts().data?.open;
}

export function useReviewerIssue(issueId: string): UseQueryResult<Schemas['IssueDetails'] | null> {
  return useRemoteQuery({ key: ['issue', issueId], load: (api) => fetchIssue(api, issueId) });
}
