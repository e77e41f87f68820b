export interface Coordinates {
  lat: number;
  lng: number;
}

export type Vertex = [lat: number, lng: number];
/** The first vertex is not repeated at the end. */
export type Polygon = Vertex[];
export type Edge = [start: Vertex, end: Vertex];

const EARTH_RADIUS_M = 6_371_000;
export const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

// Bounds the rounding error of a cross product, relative to the size of its two terms.
const MAX_RELATIVE_ERROR = 4 * Number.EPSILON;
// Multiplying by a power of two is exact, and this one makes a coordinate an integer.
const INTEGER_SCALE = 2 ** 256;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toCoordinates([lat, lng]: Vertex): Coordinates {
  return { lat, lng };
}

export function getMidpoint(start: Coordinates, end: Coordinates): Coordinates {
  return { lat: (start.lat + end.lat) / 2, lng: (start.lng + end.lng) / 2 };
}

export function computeHaversineDistanceM(start: Coordinates, end: Coordinates): number {
  const latTerm = Math.sin(toRadians(end.lat - start.lat) / 2) ** 2;
  const lngTerm = Math.sin(toRadians(end.lng - start.lng) / 2) ** 2;
  const haversine =
    latTerm + Math.cos(toRadians(start.lat)) * Math.cos(toRadians(end.lat)) * lngTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function offsetCoordinates(origin: Coordinates, northM: number, eastM: number): Coordinates {
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lng: origin.lng + eastM / (METRES_PER_DEGREE * Math.cos(toRadians(origin.lat))),
  };
}

/** Returns two opposite corners of the square that encloses a circle. */
export function listSquareCorners(center: Coordinates, radiusM: number): Coordinates[] {
  return [-radiusM, radiusM].map((offsetM) => offsetCoordinates(center, offsetM, offsetM));
}

export function listEdges(polygon: Polygon): Edge[] {
  return polygon.map((vertex, index) => [vertex, polygon[(index + 1) % polygon.length] ?? vertex]);
}

/**
 * Returns 1 if point is left of the line from start to end, -1 if it is right, and 0 if it is on
 * the line. The result is exact, as the server's is: rounding decides nothing near a boundary.
 */
export function getOrientation(start: Vertex, end: Vertex, point: Vertex): number {
  const leftTerm = (end[1] - start[1]) * (point[0] - start[0]);
  const rightTerm = (end[0] - start[0]) * (point[1] - start[1]);
  const maxError = MAX_RELATIVE_ERROR * (Math.abs(leftTerm) + Math.abs(rightTerm));
  if (Math.abs(leftTerm - rightTerm) > maxError) {
    return Math.sign(leftTerm - rightTerm);
  }
  const getExactOffset = (vertex: Vertex, axis: 0 | 1) =>
    BigInt(Math.round(vertex[axis] * INTEGER_SCALE)) -
    BigInt(Math.round(start[axis] * INTEGER_SCALE));
  const crossProduct =
    getExactOffset(end, 1) * getExactOffset(point, 0) -
    getExactOffset(end, 0) * getExactOffset(point, 1);
  return Math.sign(Number(crossProduct));
}

export function isPointOnEdge(point: Vertex, [start, end]: Edge): boolean {
  const isBetweenEnds = (axis: 0 | 1) =>
    point[axis] >= Math.min(start[axis], end[axis]) &&
    point[axis] <= Math.max(start[axis], end[axis]);
  return isBetweenEnds(0) && isBetweenEnds(1) && getOrientation(start, end, point) === 0;
}

/** Counts edge crossings of a ray from the point. A point on the boundary is inside. */
export function isPointInPolygon({ lat, lng }: Coordinates, polygon: Polygon): boolean {
  const point: Vertex = [lat, lng];
  let isInside = false;
  for (const [start, end] of listEdges(polygon)) {
    if (isPointOnEdge(point, [start, end])) {
      return true;
    }
    const spansLatitude = start[0] > lat !== end[0] > lat;
    if (spansLatitude && getOrientation(start, end, point) > 0 === end[0] > start[0]) {
      isInside = !isInside;
    }
  }
  return isInside;
}
