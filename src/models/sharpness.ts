/**
 * Measures the sharpness of print as the ratio of fine detail to coarse detail. The ratio does
 * not depend on contrast, exposure or the amount of text.
 */
import { sumBy } from '@utils/collections';
import type { Point, Size } from './dimensions';

export interface GrayImage extends Size {
  values: Uint8Array;
}

/** Mean squared second differences along one direction. An even gradient of light has none. */
interface DetailEnergy {
  fine: number;
  coarse: number;
}

// Motion blur removes detail along its own direction only.
const DIRECTIONS: Point[] = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];
const TILE_LENGTH_PX = 40;
// At 1 px, JPEG artifacts and the platform's resize filter would dominate the print.
const FINE_DISTANCE_PX = 3;
const COARSE_DISTANCE_PX = 10;
const SAMPLE_STEP_PX = 2;
const TEXTURED_TILE_RATIO = 0.25;
const NOISE_QUANTILE = 0.2;

function computeQuantile(values: number[], quantile: number): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor(quantile * values.length)] ?? 0;
}

function listTileOrigins({ width, height }: Size): Point[] {
  const origins: Point[] = [];
  const margin = COARSE_DISTANCE_PX;
  for (let y = margin; y + TILE_LENGTH_PX + margin <= height; y += TILE_LENGTH_PX) {
    for (let x = margin; x + TILE_LENGTH_PX + margin <= width; x += TILE_LENGTH_PX) {
      origins.push({ x, y });
    }
  }
  return origins;
}

function measureTile({ values, width }: GrayImage, origin: Point, direction: Point): DetailEnergy {
  const unitOffset = direction.y * width + direction.x;
  const fineOffset = unitOffset * FINE_DISTANCE_PX;
  const coarseOffset = unitOffset * COARSE_DISTANCE_PX;
  let fineSum = 0;
  let coarseSum = 0;
  for (let row = 0; row < TILE_LENGTH_PX; row += SAMPLE_STEP_PX) {
    const startIndex = (origin.y + row) * width + origin.x;
    const endIndex = startIndex + TILE_LENGTH_PX;
    for (let index = startIndex; index < endIndex; index += SAMPLE_STEP_PX) {
      const center = 2 * (values[index] ?? 0);
      const fine = center - (values[index - fineOffset] ?? 0) - (values[index + fineOffset] ?? 0);
      const coarse =
        center - (values[index - coarseOffset] ?? 0) - (values[index + coarseOffset] ?? 0);
      fineSum += fine * fine;
      coarseSum += coarse * coarse;
    }
  }
  const sampleCount = (TILE_LENGTH_PX / SAMPLE_STEP_PX) ** 2;
  return { fine: fineSum / sampleCount, coarse: coarseSum / sampleCount };
}

/** energies holds one direction's value for each tile, the most textured tile first. */
function computeDetailRatio(energies: DetailEnergy[]): number {
  // The emptiest tiles are blank paper, so their fine detail is sensor noise.
  const noise = computeQuantile(
    energies.map(({ fine }) => fine),
    NOISE_QUANTILE,
  );
  const ratios = energies
    .slice(0, Math.ceil(energies.length * TEXTURED_TILE_RATIO))
    .map(({ fine, coarse }) => Math.max(0, fine - noise) / Math.max(1, coarse - noise));
  return computeQuantile(ratios, 0.5);
}

/** Returns the ratio of the least sharp direction, which is 0 without any detail. */
export function computeSharpness(image: GrayImage): number {
  const tiles = listTileOrigins(image)
    .map((origin) => {
      const energies = DIRECTIONS.map((direction) => measureTile(image, origin, direction));
      return { energies, texture: sumBy(energies, ({ coarse }) => coarse) };
    })
    .sort((first, second) => second.texture - first.texture);
  return Math.min(
    ...DIRECTIONS.map((_, index) =>
      computeDetailRatio(tiles.flatMap(({ energies }) => energies[index] ?? [])),
    ),
  );
}
