import axios from 'axios';

import { type ApiClient, createApiClient } from '@api/client';
import type { Schemas } from '@models/apiTypes';

/** Signs a reviewer in without a phone, to prepare data through the API. */
export async function connectReviewerApi({
  agentCode,
  password,
}: Schemas['LoginRequest']): Promise<ApiClient> {
  const api = createApiClient(process.env.API_URL ?? '', axios.getAdapter('http'));
  const { accessToken } = await api.request<Schemas['TokenPair']>({
    method: 'POST',
    url: '/auth/login',
    data: { agentCode, password },
  });
  const headers = { Authorization: `Bearer ${accessToken}` };
  return { request: (config) => api.request({ ...config, headers }) };
}

export async function decidePackage(
  api: ApiClient,
  packageId: string,
  decision: Schemas['PackageDecision']['decision'],
  reason = 'NIN blurred',
): Promise<void> {
  await api.request({ method: 'POST', url: `/packages/${packageId}/open` });
  await api.request({
    method: 'POST',
    url: `/packages/${packageId}/decision`,
    data: { decision, reason, steps: ['documents', 'portfolio'] },
  });
}
