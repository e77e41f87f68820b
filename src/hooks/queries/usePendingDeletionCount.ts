import { fetchDeletionRequests } from '@api/endpoints/privacy';
import { useRemoteQuery } from './useRemoteQuery';

export function usePendingDeletionCount(): number {
  const { data } = useRemoteQuery({
    key: ['pendingDeletionCount'],
    load: (api) => fetchDeletionRequests(api, { limit: 1 }),
  });
  return data?.pendingCount ?? 0;
}
