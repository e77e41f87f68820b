import { useIssueCounts } from './useReviewerIssues';

/** For a reviewer: the issues that no reviewer has acknowledged or resolved. */
export function useOpenIssueCount(): number {
  return useIssueCounts().data?.open ?? 0;
}
