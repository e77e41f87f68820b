import type { ApiClient } from '@api/client';
import type { Schemas } from '@models/apiTypes';

export function fetchPullPage(
  api: ApiClient,
  since: string,
  limit: number,
): Promise<Schemas['PullResponse']> {
  return api.request({ url: '/sync/pull', params: { since, limit } });
}

export function postPushBatch(
  api: ApiClient,
  data: Schemas['PushRequest'],
): Promise<Schemas['PushResponse']> {
  return api.request({ method: 'POST', url: '/sync/push', data });
}
