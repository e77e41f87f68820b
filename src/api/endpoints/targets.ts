import type { ApiClient } from '@api/client';
import type { Schemas } from '@models/apiTypes';

/** One month of one territory, or of all territories. */
export interface ProgressScope {
  month: string;
  territoryId?: string;
}

export type TargetCollection = 'agents' | 'territories';

type TargetUpdate = Schemas['TargetUpdate'] & {
  month: string;
  collection: TargetCollection;
  id: string;
};

export function fetchProgressTotals(
  api: ApiClient,
  { month, territoryId }: ProgressScope,
): Promise<Schemas['ProgressTotals']> {
  return api.request({ url: `/progress/${month}`, params: { territoryId } });
}

export function fetchProgressByAgent(
  api: ApiClient,
  { month, territoryId }: ProgressScope,
  offset: number,
): Promise<Schemas['AgentProgressPage']> {
  return api.request({ url: `/progress/${month}/agents`, params: { territoryId, offset } });
}

export function fetchProgressByTerritory(
  api: ApiClient,
  month: string,
  offset: number,
): Promise<Schemas['TerritoryProgressPage']> {
  return api.request({ url: `/progress/${month}/territories`, params: { offset } });
}

export function putTarget(
  api: ApiClient,
  { month, collection, id, ...data }: TargetUpdate,
): Promise<Schemas['SavedTargets']> {
  return api.request({ method: 'PUT', url: `/targets/${month}/${collection}/${id}`, data });
}

export function copyPreviousTargets(
  api: ApiClient,
  { month, territoryId }: ProgressScope,
): Promise<Schemas['SavedTargets']> {
  return api.request({ method: 'POST', url: `/targets/${month}/copy`, data: { territoryId } });
}
