import { buildLabel, estimateLabelWidth } from '@components/map/labels';
import type { MapMarker } from '@device/map';
import type { VectorFeature } from '@models/basemap';
import { type Coordinates, getMidpoint } from '@models/geometry';
import {
  createProjection,
  doBoundsIntersect,
  getRegionBounds,
  isInBounds,
  type MapRegion,
} from '@models/mapRegion';
import type { Town } from '@models/tilePack';
import { getRoadWidth, type MapColors } from '@theme/mapStyle';
import { groupBy } from '@utils/collections';
import type { MapLayer } from './mapLayer';

const LINE_LAYERS = ['waterway', 'street', 'localRoad', 'mainRoad'] as const;
const MIN_STREET_NAME_ZOOM = 15;
const MAX_STREET_NAME_COUNT = 24;
// The shortest segment that is named, as a fraction of the width of its label.
const MIN_SEGMENT_FRACTION = 0.6;

function getExtent({ bounds }: VectorFeature): number {
  return bounds.north - bounds.south + bounds.east - bounds.west;
}

/** Names each street once, along its longest straight stretch in view, if the name fits there. */
function buildStreetNames(features: VectorFeature[], region: MapRegion): MapMarker[] {
  const project = createProjection(region);
  const bounds = getRegionBounds(region);
  const measureSegment = (start: Coordinates, end: Coordinates) => {
    const [first, last] = [project(start), project(end)];
    const [dx, dy] = [last.x - first.x, last.y - first.y];
    return {
      position: getMidpoint(start, end),
      length: Math.hypot(dx, dy),
      angle: Math.atan(dy / dx),
    };
  };
  const segments = features
    .flatMap(({ name, paths: [path = []] }) =>
      name
        ? path.map((end, index) => ({ name, ...measureSegment(path[index - 1] ?? end, end) }))
        : [],
    )
    .filter(
      ({ name, length, position }) =>
        length > MIN_SEGMENT_FRACTION * estimateLabelWidth(name) && isInBounds(position, bounds),
    )
    .sort((first, second) => second.length - first.length);
  return [...groupBy(segments, (segment) => segment.name).values()]
    .flatMap((group) => group.slice(0, 1))
    .slice(0, MAX_STREET_NAME_COUNT)
    .map(({ name, position, angle }) =>
      buildLabel({ id: `street/${name}`, position, text: name, color: 'textTertiary', angle }),
    );
}

export function buildVectorLayer(
  features: VectorFeature[],
  region: MapRegion,
  colors: MapColors,
): MapLayer {
  const bounds = getRegionBounds(region);
  const visibleFeatures = features
    .filter((feature) => doBoundsIntersect(feature.bounds, bounds))
    .sort((first, second) => getExtent(second) - getExtent(first));
  const featuresByLayer = groupBy(visibleFeatures, (feature) => feature.layer);
  return {
    polygons: featuresByLayer.get('water')?.map(({ paths }, index) => ({
      id: `water/${index}`,
      rings: paths,
      fillColor: colors.water,
    })),
    polylines: LINE_LAYERS.map((layer) => ({
      id: layer,
      paths: featuresByLayer.get(layer)?.flatMap((feature) => feature.paths) ?? [],
      stroke: { color: colors[layer], width: getRoadWidth(layer, region.zoom) },
    })),
    labels: region.zoom >= MIN_STREET_NAME_ZOOM ? buildStreetNames(visibleFeatures, region) : [],
  };
}

/** Close up a town is an area, so only an overview marks it with a dot. */
export function buildTownLayer(towns: Town[], isOverview: boolean): MapLayer {
  return {
    labels: towns.map((town) =>
      buildLabel({
        id: `town/${town.lat}/${town.lng}`,
        position: town,
        text: town.name,
        color: 'textSecondary',
        hasDot: isOverview,
      }),
    ),
  };
}
