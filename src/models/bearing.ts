import { type Coordinates, toRadians } from './geometry';

/** Returns degrees clockwise from north, on a flat projection that suits short distances. */
export function computeBearingDegrees(start: Coordinates, end: Coordinates): number {
  const eastOffset = (end.lng - start.lng) * Math.cos(toRadians(start.lat));
  return ((Math.atan2(eastOffset, end.lat - start.lat) * 180) / Math.PI + 360) % 360;
}
