import { buildLabel } from '@components/map/labels';
import { formatRoundDistance } from '@i18n/format';
import {
  type Coordinates,
  METRES_PER_DEGREE,
  offsetCoordinates,
  toRadians,
} from '@models/geometry';
import { getRegionBounds, getRoundDistanceM, type MapRegion } from '@models/mapRegion';
import type { MapColors } from '@theme/mapStyle';
import type { MapLayer } from './mapLayer';

/** The scale bar has the same limit, so it is as long as one cell. */
export const MAX_CELL_SIZE = 90;
const MAX_RING_SPACING = 180;
const RING_MULTIPLES = [1, 2, 3];

function listMultiples(step: number, minimum: number, maximum: number): number[] {
  const firstIndex = Math.ceil(minimum / step);
  const count = Math.floor(maximum / step) - firstIndex + 1;
  return Array.from({ length: count }, (_, index) => (firstIndex + index) * step);
}

export function buildGridLayer(region: MapRegion, colors: MapColors): MapLayer {
  const { south, west, north, east } = getRegionBounds(region);
  const latStep = getRoundDistanceM(region, MAX_CELL_SIZE) / METRES_PER_DEGREE;
  // Rounding the latitude keeps the meridians still while the map pans.
  const lngStep = latStep / Math.cos(toRadians(Math.round(region.center.lat)));
  const parallels = listMultiples(latStep, south, north).map((lat) =>
    [west, east].map((lng) => ({ lat, lng })),
  );
  const meridians = listMultiples(lngStep, west, east).map((lng) =>
    [south, north].map((lat) => ({ lat, lng })),
  );
  const stroke = { color: colors.grid, width: 1 };
  return { polylines: [{ id: 'grid', paths: [...parallels, ...meridians], stroke }] };
}

export function buildDistanceRingLayer(
  center: Coordinates,
  region: MapRegion,
  colors: MapColors,
): MapLayer {
  const spacingM = getRoundDistanceM(region, MAX_RING_SPACING);
  const circles = RING_MULTIPLES.map((multiple) => ({
    id: `distanceRing/${multiple}`,
    center,
    radiusM: multiple * spacingM,
    stroke: { color: colors.ring, width: 1 },
  }));
  const labels = circles.map(({ id, radiusM }) =>
    buildLabel({
      id,
      position: offsetCoordinates(center, radiusM, 0),
      text: formatRoundDistance(radiusM),
      color: 'textTertiary',
      isBelowPosition: true,
    }),
  );
  return { circles, labels };
}
