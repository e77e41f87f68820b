import type { ApiClient } from '@api/client';
import type { Schemas } from '@models/apiTypes';
import type {
  AssignableAgent,
  ProviderCounts,
  TerritoryDetail,
  TerritoryProviderFilter,
} from '@models/territory';

export function fetchTerritoryPage(
  api: ApiClient,
  params: { text: string; offset: number },
): Promise<Schemas['TerritoryPage']> {
  return api.request({ url: '/territories', params });
}

export function fetchTerritoryCounts(api: ApiClient): Promise<Schemas['TerritoryCounts']> {
  return api.request({ url: '/territories/counts' });
}

export function fetchTerritoryOutlines(api: ApiClient): Promise<Schemas['TerritoryOutlines']> {
  return api.request({ url: '/territories/outlines' });
}

export function fetchTerritoryDetail(
  api: ApiClient,
  territoryId: string,
): Promise<TerritoryDetail> {
  return api.request({ url: `/territories/${territoryId}` });
}

export function fetchTerritoryProviders(
  api: ApiClient,
  territoryId: string,
  params: TerritoryProviderFilter & { offset: number },
): Promise<Schemas['TerritoryProviderPage']> {
  return api.request({ url: `/territories/${territoryId}/providers`, params });
}

export function fetchProviderPins(
  api: ApiClient,
  territoryId: string,
  params: TerritoryProviderFilter,
): Promise<Schemas['ProviderPins']> {
  return api.request({ url: `/territories/${territoryId}/provider-pins`, params });
}

export function fetchProviderCounts(
  api: ApiClient,
  territoryId: string,
  text: string,
): Promise<ProviderCounts> {
  return api.request({ url: `/territories/${territoryId}/provider-counts`, params: { text } });
}

export function fetchCandidateAgents(
  api: ApiClient,
  territoryId: string,
  text: string,
): Promise<Schemas['CandidateAgentPage']> {
  return api.request({ url: `/territories/${territoryId}/candidate-agents`, params: { text } });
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
