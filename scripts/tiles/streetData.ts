/** Roads, water and places from the GeoJSON files of MAP_DATA_DIRECTORY; see docs/maps.md. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { FeatureCollection, Geometry } from 'geojson';

import type { Coordinates } from '@models/geometry';
import { computeBounds, TILE_SIZE } from '@models/mapRegion';
import { STREET_TILE_ZOOM, type Town, type VectorLayerName } from '@models/tilePack';
import { createFeature, type Feature } from './features';
import { convertPosition, listLines, listPolygons } from './geoJson';

/** Below this zoom the coast comes from the default data, which extends far beyond Nigeria. */
export const MIN_OCEAN_ZOOM = 8;

const VECTOR_ONLY_ZOOM = STREET_TILE_ZOOM + 1;

type VectorFeature = Feature<VectorLayerName>;

const ROAD_CLASSES: Record<string, Pick<VectorFeature, 'layer' | 'minZoom'>> = {
  motorway: { layer: 'mainRoad', minZoom: 6 },
  trunk: { layer: 'mainRoad', minZoom: 6 },
  primary: { layer: 'mainRoad', minZoom: 8 },
  secondary: { layer: 'mainRoad', minZoom: 10 },
  tertiary: { layer: 'localRoad' },
  service: { layer: 'street', minZoom: VECTOR_ONLY_ZOOM },
};
// An image leaves out a street that would be shorter than this many pixels.
const MIN_STREET_LENGTH = 10;
const PLACE_CLASSES = ['city', 'town', 'suburb', 'quarter', 'neighbourhood', 'village'];

type Properties = Partial<Record<'name' | 'class' | 'highway' | 'place' | 'population', string>>;
type Collection = FeatureCollection<Geometry | null, Properties | null>;

interface StreetData {
  roads: VectorFeature[];
  ocean: VectorFeature[];
  inlandWater: VectorFeature[];
  waterways: VectorFeature[];
  towns: Town[];
}

function readFeatures(directory: string, namePattern: RegExp): Collection['features'] {
  return readdirSync(directory)
    .filter((fileName) => namePattern.test(fileName) && fileName.endsWith('.geojson'))
    .flatMap((fileName) => {
      const collection: Collection = JSON.parse(readFileSync(join(directory, fileName), 'utf8'));
      if (collection.type !== 'FeatureCollection') {
        throw new Error(`${fileName} has type=${collection.type}; expected FeatureCollection`);
      }
      return collection.features;
    });
}

function getStreetMinZoom(line: Coordinates[]): number {
  const { south, west, north, east } = computeBounds(line);
  const lengthAtZoom0 = (Math.hypot(north - south, east - west) / 360) * TILE_SIZE;
  return Math.log2(MIN_STREET_LENGTH / lengthAtZoom0);
}

function readRoads(directory: string): VectorFeature[] {
  return readFeatures(directory, /^(roads|streets)\b/).flatMap(({ geometry, properties }) => {
    const style = ROAD_CLASSES[properties?.class ?? properties?.highway ?? ''];
    return listLines(geometry).map((line) =>
      createFeature(
        {
          layer: 'street',
          minZoom: getStreetMinZoom(line),
          ...style,
          name: properties?.name ?? undefined,
        },
        [line],
      ),
    );
  });
}

function readWater(directory: string, namePattern: RegExp, minZoom?: number): VectorFeature[] {
  return readFeatures(directory, namePattern)
    .flatMap(({ geometry }) => listPolygons(geometry))
    .map((rings) => createFeature({ layer: 'water', minZoom }, rings));
}

function readTowns(directory: string): Town[] {
  const getRank = (properties: Properties | null) =>
    PLACE_CLASSES.indexOf(properties?.class ?? properties?.place ?? '');
  const getPopulation = (properties: Properties | null) => Number(properties?.population) || 0;
  return readFeatures(directory, /^places\b/)
    .filter(({ properties }) => getRank(properties) >= 0)
    .sort(
      ({ properties: first }, { properties: second }) =>
        getRank(first) - getRank(second) || getPopulation(second) - getPopulation(first),
    )
    .flatMap(({ geometry, properties }) =>
      geometry?.type === 'Point' && properties?.name
        ? [{ name: properties.name, ...convertPosition(geometry.coordinates) }]
        : [],
    );
}

export function loadStreetData(directory: string): StreetData {
  const roads = readRoads(directory);
  if (roads.length === 0) {
    throw new Error(`MAP_DATA_DIRECTORY=${directory} has no roads*.geojson or streets*.geojson`);
  }
  return {
    roads,
    ocean: readWater(directory, /^ocean\b/, MIN_OCEAN_ZOOM),
    inlandWater: readWater(directory, /^water\b/),
    waterways: readFeatures(directory, /^waterways\b/)
      .flatMap(({ geometry }) => listLines(geometry))
      .map((line) => createFeature({ layer: 'waterway', minZoom: VECTOR_ONLY_ZOOM }, [line])),
    towns: readTowns(directory),
  };
}
