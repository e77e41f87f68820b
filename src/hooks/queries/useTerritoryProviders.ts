import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import {
  fetchProviderCounts,
  fetchProviderPins,
  fetchTerritoryProviders,
} from '@api/endpoints/territories';
import type { Schemas } from '@models/apiTypes';
import type { ProviderCounts, TerritoryProviderFilter } from '@models/territory';
import { usePagedQuery, useRemoteQuery } from './useRemoteQuery';

export function useTerritoryProviders(
  territoryId: string,
  filter: TerritoryProviderFilter,
): UseInfiniteQueryResult<Schemas['TerritoryProvider'][]> {
  return usePagedQuery({
    key: ['territoryProviders', territoryId, filter],
    loadPage: (api, offset) => fetchTerritoryProviders(api, territoryId, { ...filter, offset }),
  });
}

/** The data's text is the search that produced it, which lags behind filter.text during a load. */
export function useProviderPins(
  territoryId: string,
  filter: TerritoryProviderFilter,
): UseQueryResult<Schemas['ProviderPins'] & { text: string }> {
  return useRemoteQuery({
    key: ['providerPins', territoryId, filter],
    load: async (api) => ({
      ...(await fetchProviderPins(api, territoryId, filter)),
      text: filter.text,
    }),
    keepsPreviousData: true,
  });
}

export function useProviderCounts(
  territoryId: string,
  text: string,
): UseQueryResult<ProviderCounts> {
  return useRemoteQuery({
    key: ['providerCounts', territoryId, text],
    load: (api) => fetchProviderCounts(api, territoryId, text),
    keepsPreviousData: true,
  });
}
