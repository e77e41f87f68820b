import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import {
  fetchReviewQueue,
  fetchReviewQueueCounts,
  type ReviewQueueFilter,
} from '@api/endpoints/reports';
import type { Schemas } from '@models/apiTypes';
import { usePagedQuery, useRemoteQuery } from './useRemoteQuery';

export function useReviewQueue(
  filter: ReviewQueueFilter,
): UseInfiniteQueryResult<Schemas['PackageListItem'][]> {
  return usePagedQuery({
    key: ['reviewQueue', filter],
    loadPage: (api, offset) => fetchReviewQueue(api, { ...filter, offset }),
  });
}

export function useReviewQueueCounts(): UseQueryResult<Schemas['ReviewQueueCounts']> {
  return useRemoteQuery({ key: ['reviewQueueCounts'], load: fetchReviewQueueCounts });
}
