import { buildLabel } from '@components/map/labels';
import type { MapLayer } from '@components/map/layers/mapLayer';
import { buildOutlineLayer } from '@components/map/layers/overlayLayers';
import { type Coordinates, METRES_PER_DEGREE, type Polygon, toCoordinates } from '@models/geometry';
import {
  computeBounds,
  doBoundsIntersect,
  getBoundsCenter,
  getMetresPerPixel,
  getRegionBounds,
  isInBounds,
  type MapRegion,
} from '@models/mapRegion';
import type { Territory } from '@models/territory';
import { type Colors, getTint } from '@theme/colors';

const MIN_LABELLED_WIDTH = 60;
const PROVIDER_DOT_RADIUS = 2.5;
const MAX_PROVIDER_DOT_COUNT = 200;

export function buildNeighborLayers(
  neighbors: Territory[],
  region: MapRegion,
  colors: Colors,
): MapLayer[] {
  const regionBounds = getRegionBounds(region);
  const stroke = { color: colors.info, width: 1.5 };
  return neighbors.flatMap(({ id, name, polygon }) => {
    const bounds = computeBounds(polygon.map(toCoordinates));
    if (!doBoundsIntersect(bounds, regionBounds)) {
      return [];
    }
    const width = ((bounds.east - bounds.west) * METRES_PER_DEGREE) / getMetresPerPixel(region);
    const label = buildLabel({
      id,
      position: getBoundsCenter(bounds),
      text: name,
      color: 'info',
      isPill: true,
    });
    return {
      ...buildOutlineLayer(id, polygon, getTint(colors.info), stroke),
      labels: width >= MIN_LABELLED_WIDTH ? [label] : [],
    };
  });
}

/** Shows where the territory's providers are. An even sample stands for a large number of them. */
export function buildProviderDotLayer(
  providers: (Coordinates & { id: string })[],
  region: MapRegion,
  colors: Colors,
): MapLayer {
  const bounds = getRegionBounds(region);
  const visibleProviders = providers.filter((provider) => isInBounds(provider, bounds));
  const stride = Math.ceil(visibleProviders.length / MAX_PROVIDER_DOT_COUNT);
  const radiusM = PROVIDER_DOT_RADIUS * getMetresPerPixel(region);
  return {
    circles: visibleProviders
      .filter((_, index) => index % stride === 0)
      .map((center) => ({ id: center.id, center, radiusM, fillColor: colors.textSecondary })),
  };
}

export function buildDraftLayer(polygon: Polygon, isCrossing: boolean, colors: Colors): MapLayer {
  const stroke = { color: isCrossing ? colors.error : colors.primaryForeground, width: 2.5 };
  return buildOutlineLayer(
    'draft',
    polygon,
    `${isCrossing ? colors.error : colors.primary}2E`,
    stroke,
  );
}
