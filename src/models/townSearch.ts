import { foldText } from '@utils/text';
import { computeHaversineDistanceM, type Coordinates } from './geometry';
import type { Town } from './tilePack';

const MAX_RESULT_COUNT = 6;
const CITY_COUNT = 80;
const COORDINATES_PATTERN = /(-?\d+(?:\.\d+)?)°?\s*N?(?:\s*,\s*|\s+)(-?\d+(?:\.\d+)?)/;

/** Finds a latitude and longitude in text such as "6.51, 3.38", "6.51° N 3.38° E" or a map link. */
export function parseCoordinates(text: string): Coordinates | null {
  const match = COORDINATES_PATTERN.exec(text);
  return match && { lat: Number(match[1]), lng: Number(match[2]) };
}

/** Returns a search that ranks whole names, then prefixes, then other matches, each by importance. */
export function createTownSearch(towns: Town[]): (searchText: string) => Town[] {
  const entries = towns.map((town) => ({ town, foldedName: foldText(town.name) }));
  return (searchText) => {
    const term = foldText(searchText.trim());
    const getRank = (name: string) => Number(name !== term) + Number(!name.startsWith(term));
    return entries
      .filter(({ foldedName }) => foldedName.includes(term))
      .sort((first, second) => getRank(first.foldedName) - getRank(second.foldedName))
      .slice(0, MAX_RESULT_COUNT)
      .map(({ town }) => town);
  };
}

/** Tells towns of the same name apart. Returns undefined for a town that is itself a city. */
export function findNearestCity(
  town: Town,
  towns: Town[],
): { name: string; distanceM: number } | undefined {
  const cities = towns.slice(0, CITY_COUNT);
  if (cities.includes(town)) {
    return undefined;
  }
  return cities
    .map((city) => ({ name: city.name, distanceM: computeHaversineDistanceM(town, city) }))
    .sort((first, second) => first.distanceM - second.distanceM)[0];
}
