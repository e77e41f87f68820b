/** Decides what the tile pack contributes to a region. */
import type { Coordinates } from './geometry';
import {
  type Bounds,
  computeBounds,
  getRegionBounds,
  isInBounds,
  type MapRegion,
} from './mapRegion';
import { decodePath } from './polyline';
import {
  type EncodedFeature,
  getTileKey,
  getTileZoom,
  getTownCount,
  listTiles,
  MIN_STREET_ZOOM,
  REGIONAL_TILE_ZOOM,
  STREET_TILE_ZOOM,
  type TileIndex,
  type TilePackManifest,
  type Town,
} from './tilePack';

const MAX_TOWN_LABEL_COUNT = 60;

export interface TilePack extends Pick<TilePackManifest, 'attribution' | 'maxOverviewZoom'> {
  imageTileKeys: Set<string>;
  vectorTileKeys: Set<string>;
  towns: Town[];
}

/** One line, or one water polygon. */
export interface VectorFeature extends Omit<EncodedFeature, 'paths'> {
  paths: Coordinates[][];
  bounds: Bounds;
}

interface BasemapPlan {
  imageTiles: TileIndex[];
  vectorTileKeys: string[];
  towns: Town[];
  isOverview: boolean;
  /** Whether streets are shown at the centre of the region. */
  hasStreets: boolean;
}

export function decodeManifest(manifest: TilePackManifest): TilePack {
  return {
    attribution: manifest.attribution,
    maxOverviewZoom: manifest.maxOverviewZoom,
    imageTileKeys: new Set(manifest.imageTileKeys),
    vectorTileKeys: new Set(manifest.vectorTileKeys),
    towns: decodePath(manifest.townPositions).map((position, index) => ({
      ...position,
      name: manifest.townNames[index] ?? '',
    })),
  };
}

export function decodeVectorTile(features: EncodedFeature[]): VectorFeature[] {
  return features.flatMap(({ layer, name, paths: encodedPaths }) => {
    const allPaths = encodedPaths.map(decodePath);
    const pathGroups = layer === 'water' ? [allPaths] : allPaths.map((path) => [path]);
    return pathGroups.map((paths) => ({
      layer,
      name,
      paths,
      bounds: computeBounds(paths[0] ?? []),
    }));
  });
}

export function planBasemap(pack: TilePack, region: MapRegion): BasemapPlan {
  const bounds = getRegionBounds(region);
  const tileZoom = getTileZoom(region.zoom);
  const isOverview = tileZoom <= pack.maxOverviewZoom;
  const listVectorTileKeys = (area: Bounds, zoom: number) =>
    listTiles(area, zoom)
      .map(getTileKey)
      .filter((key) => pack.vectorTileKeys.has(key));
  return {
    imageTiles: listTiles(bounds, tileZoom).filter((tile) =>
      pack.imageTileKeys.has(getTileKey(tile)),
    ),
    vectorTileKeys: [
      ...(isOverview ? [] : listVectorTileKeys(bounds, REGIONAL_TILE_ZOOM)),
      ...(tileZoom > STREET_TILE_ZOOM ? listVectorTileKeys(bounds, STREET_TILE_ZOOM) : []),
    ],
    towns: pack.towns
      .slice(0, getTownCount(tileZoom))
      .filter((town) => isInBounds(town, bounds))
      .slice(0, MAX_TOWN_LABEL_COUNT),
    isOverview,
    hasStreets:
      tileZoom >= MIN_STREET_ZOOM &&
      listVectorTileKeys(computeBounds([region.center]), STREET_TILE_ZOOM).length > 0,
  };
}
