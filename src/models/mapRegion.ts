/** The Web Mercator projection. Pixels are density-independent. */
import type { Point, Size } from './dimensions';
import { type Coordinates, METRES_PER_DEGREE, toRadians } from './geometry';

export const TILE_SIZE = 256;
export const MIN_ZOOM = 5;
export const MAX_ZOOM = 19;

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export type MapRegion = MapCamera & Size;

export interface EdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const NIGERIA_BOUNDS: Bounds = { south: 4, west: 2.5, north: 14, east: 14.8 };

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns the position in a picture of the whole world at zoom. */
export function projectToWorld({ lat, lng }: Coordinates, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan(toRadians(lat)));
  return { x: (lng / 360 + 0.5) * worldSize, y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize };
}

export function unprojectFromWorld({ x, y }: Point, zoom: number): Coordinates {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = (0.5 - y / worldSize) * 2 * Math.PI;
  return {
    lat: (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI,
    lng: (x / worldSize - 0.5) * 360,
  };
}

/** Returns a function from coordinates to pixels measured from the region's top left corner. */
export function createProjection(region: MapRegion): (position: Coordinates) => Point {
  const center = projectToWorld(region.center, region.zoom);
  return (position) => {
    const { x, y } = projectToWorld(position, region.zoom);
    return { x: x - center.x + region.width / 2, y: y - center.y + region.height / 2 };
  };
}

export function unprojectPixel({ x, y }: Point, region: MapRegion): Coordinates {
  const center = projectToWorld(region.center, region.zoom);
  return unprojectFromWorld(
    { x: center.x + x - region.width / 2, y: center.y + y - region.height / 2 },
    region.zoom,
  );
}

export function getMetresPerPixel({ center, zoom }: MapCamera): number {
  return (360 * METRES_PER_DEGREE * Math.cos(toRadians(center.lat))) / (TILE_SIZE * 2 ** zoom);
}

export function expandRegion(region: MapRegion, margin: number): MapRegion {
  return { ...region, width: region.width + 2 * margin, height: region.height + 2 * margin };
}

export function getRegionBounds(region: MapRegion): Bounds {
  const northWest = unprojectPixel({ x: 0, y: 0 }, region);
  const southEast = unprojectPixel({ x: region.width, y: region.height }, region);
  return { south: southEast.lat, west: northWest.lng, north: northWest.lat, east: southEast.lng };
}

export function isInBounds({ lat, lng }: Coordinates, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

export function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  return (
    first.south <= second.north &&
    first.north >= second.south &&
    first.west <= second.east &&
    first.east >= second.west
  );
}

export function getBoundsCenter({ south, west, north, east }: Bounds): Coordinates {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** Without points, returns the bounds of Nigeria. */
export function computeBounds(points: Coordinates[]): Bounds {
  if (points.length === 0) {
    return NIGERIA_BOUNDS;
  }
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lng } of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lng);
  }
  return bounds;
}

/** Returns the closest camera that shows bounds inside the padded part of a view. */
export function fitCamera(
  bounds: Bounds,
  size: Size,
  padding: EdgePadding,
  maxZoom = MAX_ZOOM,
): MapCamera {
  const northWest = projectToWorld({ lat: bounds.north, lng: bounds.west }, 0);
  const southEast = projectToWorld({ lat: bounds.south, lng: bounds.east }, 0);
  const widthScale =
    Math.max(1, size.width - padding.left - padding.right) / (southEast.x - northWest.x);
  const heightScale =
    Math.max(1, size.height - padding.top - padding.bottom) / (southEast.y - northWest.y);
  const zoom = clamp(Math.log2(Math.min(widthScale, heightScale)), 0, maxZoom);
  const center = {
    x: ((northWest.x + southEast.x) * 2 ** zoom + padding.right - padding.left) / 2,
    y: ((northWest.y + southEast.y) * 2 ** zoom + padding.bottom - padding.top) / 2,
  };
  return { center: unprojectFromWorld(center, zoom), zoom };
}

/** Returns the camera after the picture is scaled about its centre and then translated. */
export function transformCamera(region: MapRegion, scale: number, translation: Point): MapCamera {
  const centerPixel = {
    x: region.width / 2 - translation.x / scale,
    y: region.height / 2 - translation.y / scale,
  };
  return { center: unprojectPixel(centerPixel, region), zoom: region.zoom + Math.log2(scale) };
}

/** Keeps the camera over Nigeria, which is what the tile pack covers. */
export function constrainCamera({ center, zoom }: MapCamera): MapCamera {
  return {
    center: {
      lat: clamp(center.lat, NIGERIA_BOUNDS.south, NIGERIA_BOUNDS.north),
      lng: clamp(center.lng, NIGERIA_BOUNDS.west, NIGERIA_BOUNDS.east),
    },
    zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM),
  };
}

/** Returns the longest distance of 1, 2 or 5 times a power of ten that fits maxLength pixels. */
export function getRoundDistanceM(camera: MapCamera, maxLength: number): number {
  const maxDistanceM = maxLength * getMetresPerPixel(camera);
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= maxDistanceM) ?? 1);
}
