export interface Coordinates {
  lat: number;
  lng: number;
}

export type Vertex = [lat: number, lng: number];
/** The first vertex is not repeated at the end. */
export type Polygon = Vertex[];

export const EARTH_RADIUS_M = 6_371_000;
export const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toCoordinates([lat, lng]: Vertex): Coordinates {
  return { lat, lng };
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

export function listEdges(polygon: Polygon): [Vertex, Vertex][] {
  return polygon.map((vertex, index) => [vertex, polygon[(index + 1) % polygon.length] ?? vertex]);
}

/** Counts edge crossings of a ray from point. A point on the boundary is inside. */
export function isPointInPolygon({ lat, lng }: Coordinates, polygon: Polygon): boolean {
  let isInside = false;
  for (const [[startLat, startLng], [endLat, endLng]] of listEdges(polygon)) {
    const crossProduct =
      (endLng - startLng) * (lat - startLat) - (endLat - startLat) * (lng - startLng);
    const isWithinEdgeBounds =
      (lat - startLat) * (lat - endLat) <= 0 && (lng - startLng) * (lng - endLng) <= 0;
    if (crossProduct === 0 && isWithinEdgeBounds) {
      return true;
    }
    const spansLatitude = startLat > lat !== endLat > lat;
    if (spansLatitude && crossProduct > 0 === endLat > startLat) {
      isInside = !isInside;
    }
  }
  return isInside;
}
