import type { Schemas } from './apiTypes';
import type { Polygon } from './geometry';
import { estimateOverlapM2 } from './outline';

export type Territory = Schemas['TerritoryRecord'];
export type TerritoryDirectory = Schemas['TerritoryDirectory'];
export type TerritoryDetail = Schemas['TerritoryDetail'];
export type AssignableAgent = Schemas['AssignableAgent'];

export const MAX_TERRITORY_NAME_LENGTH = 120;

// Less than this is too small to hold a provider.
const MIN_OVERLAP_M2 = 10;

export function listOverlappingTerritories(polygon: Polygon, others: Territory[]): Territory[] {
  return others.filter((other) => estimateOverlapM2(polygon, other.polygon) >= MIN_OVERLAP_M2);
}
