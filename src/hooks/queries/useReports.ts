import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import {
  fetchAgentPerformance,
  fetchReviewQueue,
  fetchReviewQueueCounts,
  type ReviewQueueFilter,
  searchPackages,
  searchProviders,
} from '@api/endpoints/reports';
import type { Schemas } from '@models/apiTypes';
import type { PackageState } from '@models/package';
import type { ProviderStatus } from '@models/provider';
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

export function usePackageSearch(
  text: string,
  state: PackageState | undefined,
): UseInfiniteQueryResult<Schemas['PackageListItem'][]> {
  return usePagedQuery({
    key: ['packageSearch', text, state],
    loadPage: (api, offset) => searchPackages(api, { text, state, offset }),
  });
}

export function useProviderSearch(
  text: string,
  status: ProviderStatus | undefined,
): UseInfiniteQueryResult<Schemas['ProviderSearchItem'][]> {
  return usePagedQuery({
    key: ['providerSearch', text, status],
    loadPage: (api, offset) => searchProviders(api, { text, status, offset }),
  });
}

export function useAgentPerformance(agentId: string): UseQueryResult<Schemas['AgentPerformance']> {
  return useRemoteQuery({
    key: ['agentPerformance', agentId],
    load: (api) => fetchAgentPerformance(api, agentId),
  });
}
