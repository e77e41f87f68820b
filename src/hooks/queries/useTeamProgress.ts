import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import {
  fetchProgressByAgent,
  fetchProgressByTerritory,
  fetchProgressTotals,
  type ProgressScope,
  type TargetCollection,
} from '@api/endpoints/targets';
import type { Schemas } from '@models/apiTypes';
import { usePagedQuery, useRemoteQuery } from './useRemoteQuery';

export type ProgressListItem = Schemas['AgentProgress'] | Schemas['TerritoryProgress'];

export function useProgressTotals(
  month: string,
  territoryId?: string,
): UseQueryResult<Schemas['ProgressTotals']> {
  return useRemoteQuery({
    key: ['progressTotals', month, territoryId],
    load: (api) => fetchProgressTotals(api, { month, territoryId }),
  });
}

/** The lowest target variance comes first. */
export function useProgressList(
  collection: TargetCollection,
  scope: ProgressScope,
): UseInfiniteQueryResult<ProgressListItem[]> {
  return usePagedQuery<ProgressListItem>({
    key: ['progressList', collection, scope],
    loadPage: (api, offset) =>
      collection === 'agents'
        ? fetchProgressByAgent(api, scope, offset)
        : fetchProgressByTerritory(api, scope.month, offset),
  });
}
