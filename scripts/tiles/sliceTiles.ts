import {
  type Bounds,
  computeBounds,
  doBoundsIntersect,
  NIGERIA_BOUNDS,
  TILE_SIZE,
  unprojectFromWorld,
} from '@models/mapRegion';
import type { TileIndex } from '@models/tilePack';
import { clipFeature, type Feature, type LayerName } from './features';

// Keeps strokes and clipped polygon edges continuous across tile edges.
const TILE_BUFFER = 4;
// Half of a tall screen in tiles, which a camera at the edge of Nigeria sees beyond it.
const MARGIN_TILE_COUNTS = { x: 1.5, y: 2.5 };

export interface Tile<Layer extends LayerName = LayerName> extends TileIndex {
  features: Feature<Layer>[];
}

function getTileBounds({ zoom, x, y }: TileIndex, marginX: number, marginY: number): Bounds {
  const northWest = { x: x * TILE_SIZE - marginX, y: y * TILE_SIZE - marginY };
  const southEast = { x: (x + 1) * TILE_SIZE + marginX, y: (y + 1) * TILE_SIZE + marginY };
  return computeBounds([northWest, southEast].map((corner) => unprojectFromWorld(corner, zoom)));
}

function isNearNigeria(tile: TileIndex): boolean {
  const { x, y } = MARGIN_TILE_COUNTS;
  return doBoundsIntersect(getTileBounds(tile, x * TILE_SIZE, y * TILE_SIZE), NIGERIA_BOUNDS);
}

function splitTile<Layer extends LayerName>({ zoom, x, y, features }: Tile<Layer>): Tile<Layer>[] {
  return [0, 1]
    .flatMap((dx) => [0, 1].map((dy) => ({ zoom: zoom + 1, x: 2 * x + dx, y: 2 * y + dy })))
    .filter(isNearNigeria)
    .map((child) => {
      const bounds = getTileBounds(child, TILE_BUFFER, TILE_BUFFER);
      return { ...child, features: features.flatMap((feature) => clipFeature(feature, bounds)) };
    })
    .filter((child) => child.features.length > 0);
}

/** Returns the tiles at zooms that hold part of a feature. Each is clipped from its parent. */
export function sliceTiles<Layer extends LayerName>(
  features: Feature<Layer>[],
  zooms: number[],
): Tile<Layer>[] {
  const collectTiles = (tile: Tile<Layer>): Tile<Layer>[] => [
    ...(zooms.includes(tile.zoom) ? [tile] : []),
    ...(tile.zoom < Math.max(...zooms) ? splitTile(tile).flatMap(collectTiles) : []),
  ];
  return collectTiles({ zoom: 0, x: 0, y: 0, features });
}
