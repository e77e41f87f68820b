import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

import type { Schemas } from './apiTypes';

export type NearbyPlace = Schemas['NearbyPlace'];
export type NearbyPlaceList = Schemas['NearbyPlaceList'];

export const NEARBY_RADII_M = [500, 1000, 3000];

export interface NearbyFilter {
  radiusM: number;
  /** Null matches every category. */
  categoryId: string | null;
}

/** Returns a name-based UUID (version 8), so that two agents who save a place create one provider. */
export function deriveProviderId(territoryId: string, placeId: string): string {
  const digest = bytesToHex(sha256(`${territoryId}/${placeId}`));
  return [
    digest.slice(0, 8),
    digest.slice(8, 12),
    `8${digest.slice(13, 16)}`,
    `8${digest.slice(17, 20)}`,
    digest.slice(20, 32),
  ].join('-');
}
