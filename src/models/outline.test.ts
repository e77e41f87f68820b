import outlineCases from '@dev/rule-cases/territoryOutline.json';
import { offsetCoordinates, type Polygon } from './geometry';
import { computeAreaM2, estimateOverlapM2, findOutlineError } from './outline';

/** Each corner is given in kilometres north and east of a point in Lagos. */
function buildOutline(...corners: [northKm: number, eastKm: number][]): Polygon {
  return corners.map(([northKm, eastKm]) => {
    const { lat, lng } = offsetCoordinates({ lat: 6.5, lng: 3.4 }, northKm * 1000, eastKm * 1000);
    return [lat, lng];
  });
}

const SQUARE = buildOutline([0, 0], [2, 0], [2, 2], [0, 2]);
const L_SHAPE = buildOutline([0, 0], [2, 0], [2, 1], [1, 1], [1, 2], [0, 2]);

it.each(outlineCases)('validates $name', ({ polygon, expectedError }) => {
  expect(findOutlineError(polygon as Polygon)).toBe(expectedError);
});

it('measures the area of a concave outline', () => {
  expect(computeAreaM2(L_SHAPE) / 1e6).toBeCloseTo(3);
});

it('measures the overlap of an outline that lies inside another', () => {
  expect(estimateOverlapM2(L_SHAPE, SQUARE) / 1e6).toBeCloseTo(3);
});

it('finds no overlap between outlines that share a diagonal side', () => {
  const northWestHalf = buildOutline([0, 0], [2, 0], [2, 2]);
  const southEastHalf = buildOutline([0, 0], [2, 2], [0, 2]);

  expect(estimateOverlapM2(northWestHalf, southEastHalf)).toBeCloseTo(0);
});

it('finds no overlap with an outline in the notch of a concave one', () => {
  expect(estimateOverlapM2(L_SHAPE, buildOutline([1, 1], [2, 1], [2, 2], [1, 2]))).toBeCloseTo(0);
});
