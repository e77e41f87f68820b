import type { UseQueryResult } from '@tanstack/react-query';

import {
  fetchProviderOverview,
  fetchTerritoryDetail,
  fetchTerritoryDirectory,
} from '@api/endpoints/territories';
import type { Schemas } from '@models/apiTypes';
import type { TerritoryDetail, TerritoryDirectory } from '@models/territory';
import { useRemoteQuery } from './useRemoteQuery';

export function useTerritoryDirectory(): UseQueryResult<TerritoryDirectory> {
  return useRemoteQuery({ key: ['territoryDirectory'], load: fetchTerritoryDirectory });
}

/** Loads nothing without a territoryId. */
export function useTerritoryDetail(territoryId = ''): UseQueryResult<TerritoryDetail> {
  return useRemoteQuery({
    key: ['territoryDetail', territoryId],
    load: (api) => fetchTerritoryDetail(api, territoryId),
    isEnabled: territoryId !== '',
  });
}

export function useProviderOverview(
  providerId: string,
): UseQueryResult<Schemas['ProviderOverview']> {
  return useRemoteQuery({
    key: ['providerOverview', providerId],
    load: (api) => fetchProviderOverview(api, providerId),
  });
}
