import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { encodePath } from '@models/polyline';
import {
  type EncodedFeature,
  getImageTilePath,
  getTileKey,
  getVectorTilePath,
  MANIFEST_PATH,
  MIN_STREET_ZOOM,
  REGIONAL_TILE_ZOOM,
  STREET_TILE_ZOOM,
  type TilePackManifest,
  type VectorLayerName,
} from '@models/tilePack';
import { type MapColors, mapColors } from '@theme/mapStyle';
import { groupBy, splitIntoChunks, sumBy } from '@utils/collections';
import { isAreaLayer } from './features';
import type { PackContent } from './packContent';
import { buildTileSvg, renderPng } from './renderTile';
import { sliceTiles, type Tile } from './sliceTiles';

const MIN_TILE_ZOOM = 4;
const CONCURRENT_RENDER_COUNT = 16;

interface PackFile {
  path: string;
  content: Buffer;
}

function listZooms(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function removeHiddenFeatures(tile: Tile): Tile {
  const features = tile.features.filter(
    ({ minZoom = 0, maxZoom = Infinity }) => minZoom <= tile.zoom && tile.zoom <= maxZoom,
  );
  return { ...tile, features };
}

async function renderImages(
  tiles: Tile[],
  themeName: string,
  colors: MapColors,
): Promise<PackFile[]> {
  // Many tiles are plain sea or plain foreign land.
  const pngBySvg = new Map<string, Promise<Buffer>>();
  const renderImage = async (tile: Tile) => {
    const svg = buildTileSvg(tile.features, tile, colors);
    const png = pngBySvg.get(svg) ?? renderPng(svg, tile.zoom);
    pngBySvg.set(svg, png);
    return { path: getImageTilePath(themeName, getTileKey(tile)), content: await png };
  };
  const files = [];
  for (const chunk of splitIntoChunks(tiles, CONCURRENT_RENDER_COUNT)) {
    files.push(...(await Promise.all(chunk.map(renderImage))));
  }
  return files;
}

function buildJsonFile(path: string, value: EncodedFeature[] | TilePackManifest): PackFile {
  return { path, content: Buffer.from(JSON.stringify(value)) };
}

function encodeVectorTile(tile: Tile<VectorLayerName>): PackFile {
  const groups = groupBy(tile.features, (feature) =>
    isAreaLayer(feature.layer) ? feature : `${feature.layer}/${feature.name}`,
  );
  const features = [...groups.values()].flatMap((group) => {
    const paths = group.flatMap((feature) => feature.paths).map(encodePath);
    return group.slice(0, 1).map(({ layer, name }) => ({ layer, name, paths }));
  });
  return buildJsonFile(getVectorTilePath(getTileKey(tile)), features);
}

/** Resolves the size of the pack for one theme: its larger set of images, and the shared files. */
export async function writePack(
  { overviewFeatures, regionalFeatures, streetFeatures, towns, ...metadata }: PackContent,
  outputDirectory: string,
  maxBytesPerTheme: number,
): Promise<number> {
  const streetTiles = sliceTiles(streetFeatures, listZooms(MIN_STREET_ZOOM, STREET_TILE_ZOOM));
  const overviewTiles = sliceTiles(
    overviewFeatures,
    listZooms(MIN_TILE_ZOOM, metadata.maxOverviewZoom),
  );
  const imageTiles = [...overviewTiles, ...streetTiles]
    .map(removeHiddenFeatures)
    .filter((tile) => tile.features.length > 0);
  const vectorTiles = [
    ...sliceTiles(regionalFeatures, [REGIONAL_TILE_ZOOM]),
    ...streetTiles.filter((tile) => tile.zoom === STREET_TILE_ZOOM),
  ];
  const sharedFiles = [
    ...vectorTiles.map(encodeVectorTile),
    // Written last: its presence marks a complete pack.
    buildJsonFile(MANIFEST_PATH, {
      ...metadata,
      townNames: towns.map((town) => town.name),
      townPositions: encodePath(towns),
      imageTileKeys: imageTiles.map(getTileKey),
      vectorTileKeys: vectorTiles.map(getTileKey),
    }),
  ];
  const imageSets = await Promise.all(
    Object.entries(mapColors).map(([name, colors]) => renderImages(imageTiles, name, colors)),
  );

  const countBytes = (files: PackFile[]) => sumBy(files, (file) => file.content.length);
  const bytesPerTheme = countBytes(sharedFiles) + Math.max(...imageSets.map(countBytes));
  if (bytesPerTheme > maxBytesPerTheme) {
    throw new Error(
      `the pack has ${bytesPerTheme} bytes per theme; expected at most ${maxBytesPerTheme}`,
    );
  }
  await rm(outputDirectory, { recursive: true, force: true });
  for (const { path, content } of [...imageSets.flat(), ...sharedFiles]) {
    await mkdir(dirname(join(outputDirectory, path)), { recursive: true });
    await writeFile(join(outputDirectory, path), content);
  }
  return bytesPerTheme;
}
