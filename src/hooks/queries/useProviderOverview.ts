import type { UseQueryResult } from '@tanstack/react-query';

import { fetchProviderOverview } from '@api/endpoints/territories';
import type { Schemas } from '@models/apiTypes';
import { useRemoteQuery } from './useRemoteQuery';

export function useProviderOverview(
  providerId: string,
): UseQueryResult<Schemas['ProviderOverview']> {
  return useRemoteQuery({
    key: ['providerOverview', providerId],
    load: (api) => fetchProviderOverview(api, providerId),
  });
}
