import {
  getTownCount,
  REGIONAL_TILE_ZOOM,
  type Town,
  type VectorLayerName,
} from '@models/tilePack';
import { loadCountryFeatures, loadDefaultTowns } from './defaultData';
import { createFeature, type Feature } from './features';
import { loadStreetData, MIN_OCEAN_ZOOM } from './streetData';

// The default coast is coarse: closer up it would put some providers in the sea.
const MAX_DEFAULT_ZOOM = 8;

export interface PackContent {
  attribution: string;
  maxOverviewZoom: number;
  towns: Town[];
  /** Drawn as images up to maxOverviewZoom. */
  overviewFeatures: Feature[];
  /** Stored as vectors, which the app draws above maxOverviewZoom. */
  regionalFeatures: Feature<VectorLayerName>[];
  /** Drawn as images where they are too many to draw live, and stored as vectors for closer up. */
  streetFeatures: Feature<VectorLayerName>[];
}

/** A dot is a line of zero length. The app adds the names, so that they stay sharp and upright. */
function buildTownDots(towns: Town[]): Feature[] {
  return towns.slice(0, getTownCount(REGIONAL_TILE_ZOOM)).map((town, index) => {
    let minZoom = 0;
    while (getTownCount(minZoom) <= index) {
      minZoom += 1;
    }
    return createFeature({ layer: 'town', minZoom }, [[town, town]]);
  });
}

export function loadDefaultContent(): PackContent {
  const towns = loadDefaultTowns();
  return {
    attribution: 'Natural Earth · GeoNames',
    maxOverviewZoom: MAX_DEFAULT_ZOOM,
    towns,
    overviewFeatures: [...loadCountryFeatures(), ...buildTownDots(towns)],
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
    maxOverviewZoom: REGIONAL_TILE_ZOOM,
    towns,
    overviewFeatures: [...countryFeatures, ...regionalFeatures, ...buildTownDots(towns)],
    regionalFeatures,
    streetFeatures: [...waterways, ...roads.filter((road) => road.layer !== 'mainRoad')],
  };
}
