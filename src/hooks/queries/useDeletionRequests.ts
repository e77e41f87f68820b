import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { fetchDeletionRequest, fetchDeletionRequests } from '@api/endpoints/privacy';
import type { Schemas } from '@models/apiTypes';
import { usePagedQuery, useRemoteQuery } from './useRemoteQuery';

export function useDeletionRequests(): UseInfiniteQueryResult<Schemas['DeletionRequestSummary'][]> {
  return usePagedQuery({
    key: ['deletionRequests'],
    loadPage: (api, offset) => fetchDeletionRequests(api, { offset }),
  });
}

/** Undefined until it has loaded. */
export function usePendingDeletionCount(): number | undefined {
  return useRemoteQuery({
    key: ['pendingDeletionCount'],
    load: (api) => fetchDeletionRequests(api, { limit: 1 }),
  }).data?.pendingCount;
}

export function useDeletionRequest(
  requestId: string,
): UseQueryResult<Schemas['DeletionRequestDetails']> {
  return useRemoteQuery({
    key: ['deletionRequest', requestId],
    load: (api) => fetchDeletionRequest(api, requestId),
  });
}
