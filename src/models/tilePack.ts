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
const UNITS_PER_DEGREE = 100_000;
const DIGIT_BASE = 32;
const FIRST_CHARACTER_CODE = 63;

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

function encodeStep(step: number): string {
  let value = step < 0 ? -2 * step - 1 : 2 * step;
  let text = '';
  for (; value >= DIGIT_BASE; value = Math.floor(value / DIGIT_BASE)) {
    text += String.fromCharCode(FIRST_CHARACTER_CODE + DIGIT_BASE + (value % DIGIT_BASE));
  }
  return text + String.fromCharCode(FIRST_CHARACTER_CODE + value);
}

function decodeSteps(text: string): number[] {
  const steps = [];
  let [value, weight] = [0, 1];
  for (let index = 0; index < text.length; index += 1) {
    const digit = text.charCodeAt(index) - FIRST_CHARACTER_CODE;
    value += (digit % DIGIT_BASE) * weight;
    weight *= DIGIT_BASE;
    if (digit < DIGIT_BASE) {
      steps.push(value % 2 === 0 ? value / 2 : -(value + 1) / 2);
      [value, weight] = [0, 1];
    }
  }
  return steps;
}

/** Returns path in the standard encoded polyline format, which is accurate to about 1 m. */
export function encodePath(path: Coordinates[]): string {
  const units = path.flatMap(({ lat, lng }) => [
    Math.round(lat * UNITS_PER_DEGREE),
    Math.round(lng * UNITS_PER_DEGREE),
  ]);
  return units.map((value, index) => encodeStep(value - (units[index - 2] ?? 0))).join('');
}

export function decodePath(text: string): Coordinates[] {
  const steps = decodeSteps(text);
  const path = [];
  let [latUnits, lngUnits] = [0, 0];
  for (let index = 0; index < steps.length; index += 2) {
    latUnits += steps[index] ?? 0;
    lngUnits += steps[index + 1] ?? 0;
    path.push({ lat: latUnits / UNITS_PER_DEGREE, lng: lngUnits / UNITS_PER_DEGREE });
  }
  return path;
}
