import type { Geometry, Position } from 'geojson';

import type { Coordinates } from '@models/geometry';

export function convertPosition([lng = 0, lat = 0]: Position): Coordinates {
  return { lat, lng };
}

export function listLines(geometry: Geometry | null): Coordinates[][] {
  switch (geometry?.type) {
    case 'LineString':
      return [geometry.coordinates.map(convertPosition)];
    case 'MultiLineString':
      return geometry.coordinates.map((line) => line.map(convertPosition));
    default:
      return [];
  }
}

/** Returns each polygon as its rings. */
export function listPolygons(geometry: Geometry | null): Coordinates[][][] {
  const convertRings = (rings: Position[][]) => rings.map((ring) => ring.map(convertPosition));
  switch (geometry?.type) {
    case 'Polygon':
      return [convertRings(geometry.coordinates)];
    case 'MultiPolygon':
      return geometry.coordinates.map(convertRings);
    default:
      return [];
  }
}
