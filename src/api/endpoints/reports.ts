import type { ApiClient } from '@api/client';
import type { Schemas } from '@models/apiTypes';
import type { PackageState } from '@models/package';
import type { ProviderStatus } from '@models/provider';

export interface ReviewQueueFilter {
  territoryId?: string;
  hasRiskSignals?: boolean;
}

export function fetchReviewQueue(
  api: ApiClient,
  params: ReviewQueueFilter & { offset: number },
): Promise<Schemas['PackageListPage']> {
  return api.request({ url: '/review-queue', params });
}

export function fetchReviewQueueCounts(api: ApiClient): Promise<Schemas['ReviewQueueCounts']> {
  return api.request({ url: '/review-queue/counts' });
}

export function searchPackages(
  api: ApiClient,
  params: { text: string; state?: PackageState; offset: number },
): Promise<Schemas['PackageListPage']> {
  return api.request({ url: '/search/packages', params });
}

export function searchProviders(
  api: ApiClient,
  params: { text: string; status?: ProviderStatus; offset: number },
): Promise<Schemas['ProviderSearchPage']> {
  return api.request({ url: '/search/providers', params });
}

export function fetchAgentPerformance(
  api: ApiClient,
  agentId: string,
): Promise<Schemas['AgentPerformance']> {
  return api.request({ url: `/agents/${agentId}/performance` });
}
