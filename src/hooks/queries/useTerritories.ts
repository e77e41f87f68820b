import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import {
  fetchCandidateAgents,
  fetchTerritoryCounts,
  fetchTerritoryDetail,
  fetchTerritoryOutlines,
  fetchTerritoryPage,
} from '@api/endpoints/territories';
import type { Schemas } from '@models/apiTypes';
import type { TerritoryDetail } from '@models/territory';
import { usePagedQuery, useRemoteQuery } from './useRemoteQuery';

export function useTerritories(
  text: string,
): UseInfiniteQueryResult<Schemas['TerritorySummary'][]> {
  return usePagedQuery({
    key: ['territories', text],
    loadPage: (api, offset) => fetchTerritoryPage(api, { text, offset }),
  });
}

export function useTerritoryCounts(): UseQueryResult<Schemas['TerritoryCounts']> {
  return useRemoteQuery({ key: ['territoryCounts'], load: fetchTerritoryCounts });
}

export function useTerritoryOutlines(): UseQueryResult<Schemas['TerritoryOutlines']> {
  return useRemoteQuery({ key: ['territoryOutlines'], load: fetchTerritoryOutlines });
}

/** The first page of the territories that match text, without excludedId. */
export function useOtherTerritories(
  excludedId: string | null,
  text: string,
): UseQueryResult<Schemas['TerritoryPage']> {
  return useRemoteQuery({
    key: ['otherTerritories', excludedId, text],
    load: async (api) => {
      const page = await fetchTerritoryPage(api, { text, offset: 0 });
      return { ...page, items: page.items.filter(({ id }) => id !== excludedId) };
    },
    keepsPreviousData: true,
  });
}

export function useCandidateAgents(
  territoryId: string,
  text: string,
): UseQueryResult<Schemas['CandidateAgentPage']> {
  return useRemoteQuery({
    key: ['candidateAgents', territoryId, text],
    load: (api) => fetchCandidateAgents(api, territoryId, text),
    keepsPreviousData: true,
  });
}

/** Loads nothing without a territoryId. */
export function useTerritoryDetail(territoryId = ''): UseQueryResult<TerritoryDetail> {
  return useRemoteQuery({
    key: ['territoryDetail', territoryId],
    load: (api) => fetchTerritoryDetail(api, territoryId),
    isEnabled: territoryId !== '',
  });
}
