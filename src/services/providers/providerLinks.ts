import { Platform } from 'react-native';

import type { Coordinates } from '@models/geometry';

/** The maps app is an outside service, so it receives the coordinates and no name or address. */
export function buildDirectionsUrl({ lat, lng }: Coordinates): string {
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return Platform.OS === 'ios'
    ? `maps://?daddr=${destination}`
    : `geo:${destination}?q=${destination}`;
}
