// SCAFFOLD
import type { MapAdapters } from '@device/map';

export function createNativeMap(_hasGoogleMapsKey: boolean): MapAdapters {
  return {};
}
