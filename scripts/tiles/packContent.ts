import type { Town, VectorLayerName } from '@models/tilePack';
import { loadCountryFeatures, loadDefaultTowns } from './defaultData';
import type { Feature } from './features';
import { loadStreetData, MIN_OCEAN_ZOOM } from './streetData';

// The default coast is coarse: closer up it would put some providers in the sea.
const MAX_DEFAULT_ZOOM = 8;
// Images for the next zoom would add 3 MB, where the regional vectors add nothing.
const MAX_STREET_PACK_OVERVIEW_ZOOM = 9;

export interface PackContent {
  attribution: string;
  maxOverviewZoom: number;
  /** The app draws them, so that their names stay sharp and give way to pins. */
  towns: Town[];
  /** Drawn as images up to maxOverviewZoom. */
  overviewFeatures: Feature[];
  /** Stored as vectors, which the app draws above maxOverviewZoom. */
  regionalFeatures: Feature<VectorLayerName>[];
  /** Drawn as images where they are too many to draw live, and stored as vectors for closer up. */
  streetFeatures: Feature<VectorLayerName>[];
}

export function loadDefaultContent(): PackContent {
  return {
    attribution: 'Natural Earth · GeoNames',
    maxOverviewZoom: MAX_DEFAULT_ZOOM,
    towns: loadDefaultTowns(),
    overviewFeatures: loadCountryFeatures(),
    regionalFeatures: [],
    streetFeatures: [],
  };
}

export function loadStreetContent(directory: string): PackContent {
  const { roads, ocean, inlandWater, waterways, towns: places } = loadStreetData(directory);
  const towns = places.length > 0 ? places : loadDefaultTowns();
  const mainRoads = roads.filter((road) => road.layer === 'mainRoad');
  const regionalFeatures = [...ocean, ...inlandWater, ...mainRoads];
  const countryFeatures = loadCountryFeatures(ocean.length > 0 ? MIN_OCEAN_ZOOM - 1 : undefined);
  return {
    attribution: `© OpenStreetMap contributors${places.length > 0 ? '' : ' · GeoNames'}`,
    maxOverviewZoom: MAX_STREET_PACK_OVERVIEW_ZOOM,
    towns,
    overviewFeatures: [...countryFeatures, ...regionalFeatures],
    regionalFeatures,
    streetFeatures: [...waterways, ...roads.filter((road) => road.layer !== 'mainRoad')],
  };
}
