import { sumBy } from '@utils/collections';
import type { Schemas } from './apiTypes';
import type { Polygon } from './geometry';
import { estimateOverlapM2 } from './outline';
import type { ProviderStatus } from './provider';

export type Territory = Schemas['TerritoryRecord'];
export type TerritoryDetail = Schemas['TerritoryDetail'];
export type AssignableAgent = Schemas['AssignableAgent'];
export type ProviderCounts = Schemas['ProviderCounts'];

export interface TerritoryProviderFilter {
  text: string;
  status?: ProviderStatus;
}

export const MAX_TERRITORY_NAME_LENGTH = 120;

// Less than this is too small to hold a provider.
const MIN_OVERLAP_M2 = 10;

/** Counts every status if status is undefined. */
export function countProviders(counts: ProviderCounts, status?: ProviderStatus): number {
  if (status === undefined) {
    return sumBy(Object.values(counts), (count) => count);
  }
  return counts[status === 'in_progress' ? 'inProgress' : status];
}

export function listOverlappingTerritories(polygon: Polygon, others: Territory[]): Territory[] {
  return others.filter((other) => estimateOverlapM2(polygon, other.polygon) >= MIN_OVERLAP_M2);
}
