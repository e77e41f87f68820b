import type { ApiClient } from '@api/client';
import type { Schemas } from '@models/apiTypes';
import type { AssignableAgent, TerritoryDetail, TerritoryDirectory } from '@models/territory';

export function fetchTerritoryDirectory(api: ApiClient): Promise<TerritoryDirectory> {
  return api.request({ url: '/territories' });
}

export function fetchTerritoryDetail(
  api: ApiClient,
  territoryId: string,
): Promise<TerritoryDetail> {
  return api.request({ url: `/territories/${territoryId}` });
}

/** Creates a territory when territoryId is undefined. */
export function saveTerritory(
  api: ApiClient,
  territoryId: string | undefined,
  data: Schemas['TerritoryUpsert'],
): Promise<TerritoryDetail> {
  return territoryId
    ? api.request({ method: 'PUT', url: `/territories/${territoryId}`, data })
    : api.request({ method: 'POST', url: '/territories', data });
}

export function moveProviders(
  api: ApiClient,
  territoryId: string,
): Promise<Schemas['ProviderMoveResult']> {
  return api.request({ method: 'POST', url: `/territories/${territoryId}/provider-moves` });
}

export function assignAgent(
  api: ApiClient,
  agentId: string,
  data: Schemas['AssignmentUpdate'],
): Promise<AssignableAgent> {
  return api.request({ method: 'PUT', url: `/agents/${agentId}/territory`, data });
}

export function fetchProviderOverview(
  api: ApiClient,
  providerId: string,
): Promise<Schemas['ProviderOverview']> {
  return api.request({ url: `/providers/${providerId}` });
}
