/** Measures and validates a territory's outline. */
import { sumBy } from '@utils/collections';
import {
  type Edge,
  getOrientation,
  isPointOnEdge,
  listEdges,
  METRES_PER_DEGREE,
  type Polygon,
  toCoordinates,
  toRadians,
  type Vertex,
} from './geometry';
import { computeBounds, doBoundsIntersect } from './mapRegion';

export const MIN_VERTEX_COUNT = 3;
export const MAX_VERTEX_COUNT = 500;

const SCANLINE_COUNT = 100;

export type OutlineError = 'too_few_points' | 'no_area' | 'self_crossing';

function isSameVertex(first: Vertex, second: Vertex): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

function doEdgesMeet(first: Edge, second: Edge): boolean {
  const isStraddled = (edge: Edge, [start, end]: Edge) =>
    getOrientation(...edge, start) * getOrientation(...edge, end) < 0;
  return (
    (isStraddled(first, second) && isStraddled(second, first)) ||
    first.some((vertex) => isPointOnEdge(vertex, second)) ||
    second.some((vertex) => isPointOnEdge(vertex, first))
  );
}

/** The server refuses the same outlines, with the same codes. */
export function findOutlineError(polygon: Polygon): OutlineError | null {
  const edges = listEdges(polygon).filter((edge) => !isSameVertex(...edge));
  const [firstEdge] = edges;
  if (!firstEdge || new Set(polygon.map(String)).size < MIN_VERTEX_COUNT) {
    return 'too_few_points';
  }
  if (polygon.every((vertex) => getOrientation(...firstEdge, vertex) === 0)) {
    return 'no_area';
  }
  // Consecutive edges always meet at their shared vertex.
  const isCrossing = edges.some((edge, index) =>
    edges.slice(index + 2, index === 0 ? -1 : undefined).some((other) => doEdgesMeet(edge, other)),
  );
  return isCrossing ? 'self_crossing' : null;
}

function convertToSquareMetres(squareDegrees: number, lat: number): number {
  return squareDegrees * METRES_PER_DEGREE ** 2 * Math.cos(toRadians(lat));
}

/** The shoelace formula, scaled at the outline's middle latitude. */
export function computeAreaM2(polygon: Polygon): number {
  const { south, north } = computeBounds(polygon.map(toCoordinates));
  const doubleArea = sumBy(
    listEdges(polygon),
    ([start, end]) => start[0] * end[1] - end[0] * start[1],
  );
  return convertToSquareMetres(Math.abs(doubleArea) / 2, (south + north) / 2);
}

/** Returns the longitude ranges in which the parallel at lat is inside polygon. */
function listSpans(polygon: Polygon, lat: number): { west: number; east: number }[] {
  const crossings = listEdges(polygon)
    .filter(([start, end]) => start[0] > lat !== end[0] > lat)
    .map(
      ([start, end]) => start[1] + ((lat - start[0]) / (end[0] - start[0])) * (end[1] - start[1]),
    )
    .sort((first, second) => first - second);
  return crossings.flatMap((west, index) =>
    index % 2 === 0 ? [{ west, east: crossings[index + 1] ?? west }] : [],
  );
}

/** Integrates along parallels. Outlines that only share a side or a corner give zero. */
export function estimateOverlapM2(first: Polygon, second: Polygon): number {
  const firstBounds = computeBounds(first.map(toCoordinates));
  const secondBounds = computeBounds(second.map(toCoordinates));
  if (!doBoundsIntersect(firstBounds, secondBounds)) {
    return 0;
  }
  const south = Math.max(firstBounds.south, secondBounds.south);
  const latStep = (Math.min(firstBounds.north, secondBounds.north) - south) / SCANLINE_COUNT;
  const latitudes = Array.from(
    { length: SCANLINE_COUNT },
    (_, index) => south + (index + 0.5) * latStep,
  );
  return sumBy(latitudes, (lat) => {
    const otherSpans = listSpans(second, lat);
    const sharedWidth = sumBy(listSpans(first, lat), ({ west, east }) =>
      sumBy(otherSpans, (other) =>
        Math.max(0, Math.min(east, other.east) - Math.max(west, other.west)),
      ),
    );
    return convertToSquareMetres(sharedWidth * latStep, lat);
  });
}
