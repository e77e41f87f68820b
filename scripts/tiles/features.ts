import type { Coordinates } from '@models/geometry';
import { type Bounds, computeBounds, doBoundsIntersect, isInBounds } from '@models/mapRegion';
import type { VectorLayerName } from '@models/tilePack';

export type LayerName = VectorLayerName | 'foreignLand' | 'border';

/** One line or one polygon. */
export interface Feature<Layer extends LayerName = LayerName> {
  layer: Layer;
  name?: string;
  paths: Coordinates[][];
  bounds: Bounds;
  /** The zooms at which images show the feature. */
  minZoom?: number;
  maxZoom?: number;
}

/** The points whose coordinate on axis, times sign, is at least limit times sign. */
interface HalfPlane {
  axis: keyof Coordinates;
  limit: number;
  sign: 1 | -1;
}

export function isAreaLayer(layer: LayerName): boolean {
  return layer === 'water' || layer === 'foreignLand';
}

export function createFeature<Layer extends LayerName>(
  properties: Omit<Feature<Layer>, 'paths' | 'bounds'>,
  paths: Coordinates[][],
): Feature<Layer> {
  return { ...properties, paths, bounds: computeBounds(paths.flat()) };
}

/** Returns the runs of path that lie inside the half-plane. */
function cutPath(path: Coordinates[], { axis, limit, sign }: HalfPlane): Coordinates[][] {
  const isInside = (point: Coordinates) => (point[axis] - limit) * sign >= 0;
  if (path.every(isInside)) {
    return [path];
  }
  const runs: Coordinates[][] = [[]];
  path.forEach((point, index) => {
    const previous = path[index - 1] ?? point;
    if (isInside(previous) !== isInside(point)) {
      const fraction = (limit - previous[axis]) / (point[axis] - previous[axis]);
      if (isInside(point)) {
        runs.push([]);
      }
      runs.at(-1)?.push({
        lat: previous.lat + fraction * (point.lat - previous.lat),
        lng: previous.lng + fraction * (point.lng - previous.lng),
      });
    }
    if (isInside(point)) {
      runs.at(-1)?.push(point);
    }
  });
  return runs.filter((run) => run.length > 1);
}

/** Sutherland-Hodgman: joins the runs of a closed ring along the half-plane's edge. */
function cutRing(ring: Coordinates[], halfPlane: HalfPlane): Coordinates[][] {
  const runs = cutPath(ring, halfPlane);
  if (runs[0] === ring) {
    return runs;
  }
  const points = runs.flat();
  return points[0] ? [[...points, points[0]]] : [];
}

export function clipFeature<Layer extends LayerName>(
  feature: Feature<Layer>,
  bounds: Bounds,
): Feature<Layer>[] {
  if (!doBoundsIntersect(feature.bounds, bounds)) {
    return [];
  }
  const { south, west, north, east } = feature.bounds;
  if (
    isInBounds({ lat: south, lng: west }, bounds) &&
    isInBounds({ lat: north, lng: east }, bounds)
  ) {
    return [feature];
  }
  const halfPlanes: HalfPlane[] = [
    { axis: 'lat', limit: bounds.south, sign: 1 },
    { axis: 'lat', limit: bounds.north, sign: -1 },
    { axis: 'lng', limit: bounds.west, sign: 1 },
    { axis: 'lng', limit: bounds.east, sign: -1 },
  ];
  const cut = isAreaLayer(feature.layer) ? cutRing : cutPath;
  const paths = halfPlanes.reduce(
    (remainingPaths, halfPlane) => remainingPaths.flatMap((path) => cut(path, halfPlane)),
    feature.paths,
  );
  return isAreaLayer(feature.layer) && paths.length > 0
    ? [createFeature(feature, paths)]
    : paths.map((path) => createFeature(feature, [path]));
}
