import type { ApiClient } from '@api/client';
import { hasStatus } from '@api/errors';
import type { Schemas } from '@models/apiTypes';
import type { IssueFilter, IssueType } from '@models/issue';

type IssueDetails = Schemas['IssueDetails'];

export function fetchIssuePage(
  api: ApiClient,
  filter: IssueFilter,
  offset: number,
): Promise<Schemas['IssuePage']> {
  return api.request({ url: '/issues', params: { ...filter, offset } });
}

export function fetchIssueCounts(
  api: ApiClient,
  type?: IssueType,
): Promise<Schemas['IssueCounts']> {
  return api.request({ url: '/issues/counts', params: { type } });
}

/** Resolves null when the issue's provider has been hidden or erased. */
export async function fetchIssue(api: ApiClient, issueId: string): Promise<IssueDetails | null> {
  try {
    return await api.request({ url: `/issues/${issueId}` });
  } catch (error) {
    if (hasStatus(error, 404)) {
      return null;
    }
    throw error;
  }
}

export function postIssueAcknowledgement(api: ApiClient, issueId: string): Promise<IssueDetails> {
  return api.request({ method: 'POST', url: `/issues/${issueId}/acknowledgement` });
}

export function postIssueResolution(
  api: ApiClient,
  { issueId, note }: { issueId: string; note: string },
): Promise<IssueDetails> {
  return api.request({ method: 'POST', url: `/issues/${issueId}/resolution`, data: { note } });
}
