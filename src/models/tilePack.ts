/** The format of the offline map pack, which scripts/buildTiles.ts writes and the app reads. */
import type { Coordinates } from './geometry';
import { type Bounds, projectToWorld, TILE_SIZE } from './mapRegion';

export const MANIFEST_PATH = 'manifest.json';
/** An image tile has this many pixels for each density-independent pixel. */
export const TILE_PIXEL_RATIO = 2;
/** The zoom of the vector tiles that hold water and main roads. */
export const REGIONAL_TILE_ZOOM = 10;
/** The zoom of the vector tiles that hold streets, and the last at which streets are images. */
export const STREET_TILE_ZOOM = 14;
export const MIN_STREET_ZOOM = 12;

// An image is enlarged by at most 2 ** 0.25, or 19%, so that it never looks blurred.
const MAX_OVERZOOM = 0.25;
export interface TileIndex {
  zoom: number;
  x: number;
  y: number;
}

export interface Town extends Coordinates {
  name: string;
}

export interface TilePackManifest {
  attribution: string;
  /** Up to this zoom, images show the whole map. Above it they show only streets. */
  maxOverviewZoom: number;
  /** A tile that is not listed would be plain land. */
  imageTileKeys: string[];
  vectorTileKeys: string[];
  /** The most important first. */
  townNames: string[];
  /** An encoded path with one point for each of townNames. */
  townPositions: string;
}

export type VectorLayerName = 'water' | 'waterway' | 'street' | 'localRoad' | 'mainRoad';

export interface EncodedFeature {
  layer: VectorLayerName;
  name?: string;
  /** Encoded lines that share layer and name, or the encoded rings of one water polygon. */
  paths: string[];
}

export function getTileKey({ zoom, x, y }: TileIndex): string {
  return `${zoom}/${x}/${y}`;
}

export function getImageTilePath(themeName: string, tileKey: string): string {
  return `${themeName}/${tileKey}.png`;
}

export function getVectorTilePath(tileKey: string): string {
  return `vector/${tileKey}.json`;
}

export function getTileZoom(cameraZoom: number): number {
  return Math.ceil(cameraZoom - MAX_OVERZOOM);
}

/** Returns how many of the manifest's towns are shown at tileZoom. */
export function getTownCount(tileZoom: number): number {
  return Math.round(7 * 3 ** (tileZoom - 5));
}

export function listTiles({ south, west, north, east }: Bounds, zoom: number): TileIndex[] {
  const first = projectToWorld({ lat: north, lng: west }, zoom);
  const last = projectToWorld({ lat: south, lng: east }, zoom);
  const tiles = [];
  for (let x = Math.floor(first.x / TILE_SIZE); x <= last.x / TILE_SIZE; x += 1) {
    for (let y = Math.floor(first.y / TILE_SIZE); y <= last.y / TILE_SIZE; y += 1) {
      tiles.push({ zoom, x, y });
    }
  }
  return tiles;
}
