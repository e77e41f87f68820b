import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { decodeManifest, decodeVectorTile, planBasemap } from '@models/basemap';
import { getImageTilePath, getVectorTilePath, MANIFEST_PATH } from '@models/tilePack';
import { loadStreetData } from './streetData';
import { writePack } from './writePack';

const STREET_PATH = [
  { lat: 6.505, lng: 3.37 },
  { lat: 6.505, lng: 3.38 },
];

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'tiles-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

/** Builds a pack from one street with OpenStreetMap's own tags. */
function writeStreetPack(maxBytesPerTheme = Infinity): Promise<number> {
  const street = {
    type: 'Feature',
    properties: { highway: 'residential', name: 'Commercial Avenue' },
    geometry: { type: 'LineString', coordinates: STREET_PATH.map(({ lat, lng }) => [lng, lat]) },
  };
  writeFileSync(
    join(directory, 'streets.geojson'),
    JSON.stringify({ type: 'FeatureCollection', features: [street] }),
  );
  const content = {
    attribution: '',
    maxOverviewZoom: 4,
    towns: [],
    overviewFeatures: [],
    regionalFeatures: [],
    streetFeatures: loadStreetData(directory).roads,
  };
  return writePack(content, join(directory, 'pack'), maxBytesPerTheme);
}

function readPackFile(path: string) {
  return JSON.parse(readFileSync(join(directory, 'pack', path), 'utf8'));
}

it('stores a street where the app looks for it', async () => {
  await writeStreetPack();

  const region = { center: { lat: 6.505, lng: 3.375 }, zoom: 17, width: 100, height: 100 };
  const features = planBasemap(
    decodeManifest(readPackFile(MANIFEST_PATH)),
    region,
  ).vectorTileKeys.flatMap((key) => decodeVectorTile(readPackFile(getVectorTilePath(key))));

  expect(features).toMatchObject([{ name: 'Commercial Avenue', paths: [STREET_PATH] }]);
});

it.each(['light', 'dark'])(
  'writes a %s image for every tile in the manifest',
  async (themeName) => {
    await writeStreetPack();

    const paths = [...decodeManifest(readPackFile(MANIFEST_PATH)).imageTileKeys].map((key) =>
      join(directory, 'pack', getImageTilePath(themeName, key)),
    );

    expect(new Set(paths.map(existsSync))).toEqual(new Set([true]));
  },
);

it('refuses a pack above the size limit', async () => {
  await expect(writeStreetPack(100)).rejects.toThrow('expected at most 100');
});

it('refuses a data directory without roads', () => {
  expect(() => loadStreetData(directory)).toThrow('has no roads*.geojson');
});
