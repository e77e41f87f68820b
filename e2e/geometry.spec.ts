/** Runs the app's and the server's geometry on the same seeded cases. */
import { writeFile } from 'node:fs/promises';
import fc from 'fast-check';

import { runPython } from '@dev/testing/serverStack';
import {
  computeHaversineDistanceM,
  type Coordinates,
  isPointInPolygon,
  listEdges,
  type Polygon,
  type Vertex,
} from '@models/geometry';
import { findOutlineError } from '@models/outline';
import { expect, getServerEnvironment, test } from './support/fixtures';

const SAMPLING = { seed: 2027, numRuns: 300, unbiased: true };
const EDGE_FRACTIONS = [0, 1 / 3, 0.5];

function createRange(minimum: number, maximum: number): fc.Arbitrary<number> {
  return fc.integer({ min: minimum * 1e6, max: maximum * 1e6 }).map((value) => value / 1e6);
}

const positions = fc.record({ lat: createRange(4, 14), lng: createRange(3, 14) });

/** Corners at even angles and random distances from a centre: simple, and nearly always concave. */
const starOutlines = fc
  .tuple(positions, fc.array(createRange(1, 10), { minLength: 4, maxLength: 14 }))
  .map(([{ lat, lng }, radii]) =>
    radii.map((radius, index): Vertex => {
      const angle = (2 * Math.PI * index) / radii.length;
      return [lat + (radius / 100) * Math.sin(angle), lng + (radius / 100) * Math.cos(angle)];
    }),
  );

/** Corners on a coarse grid, which gives level sides, repeated points and near-collinear points. */
const gridOutlines = fc.array(
  fc
    .tuple(fc.nat(5), fc.nat(5))
    .map(([row, column]): Vertex => [6.5 + row / 100, 3.3 + column / 100]),
  { minLength: 3, maxLength: 6 },
);

/** Points on the boundary, one rounding step to either side of it, and across the outline. */
function listProbePoints(polygon: Polygon): Coordinates[] {
  const boundaryPoints = listEdges(polygon).flatMap(([start, end]) =>
    EDGE_FRACTIONS.map((fraction) => ({
      lat: start[0] + fraction * (end[0] - start[0]),
      lng: start[1] + fraction * (end[1] - start[1]),
    })),
  );
  return [
    ...boundaryPoints.flatMap(({ lat, lng }) =>
      [-1, 0, 1].map((step) => ({ lat: lat * (1 + step * Number.EPSILON), lng })),
    ),
    ...polygon.flatMap(([lat]) => polygon.map(([, lng]) => ({ lat, lng }))),
  ];
}

async function evaluateOnServer<Result>(functionName: string, cases: unknown[]): Promise<Result[]> {
  const casesPath = test.info().outputPath('cases.json');
  await writeFile(casesPath, JSON.stringify(cases));
  return JSON.parse(
    await runPython(getServerEnvironment(), ['evaluate_geometry.py', functionName, casesPath]),
  );
}

test('the app and the server agree on whether a point is in an outline', async () => {
  const cases = fc
    .sample(fc.oneof(starOutlines, gridOutlines), SAMPLING)
    .filter((polygon) => findOutlineError(polygon) === null)
    .flatMap((polygon) => listProbePoints(polygon).map((point) => ({ point, polygon })));

  const results = await evaluateOnServer<boolean>('containment', cases);

  const mismatches = cases.filter(
    ({ point, polygon }, index) => isPointInPolygon(point, polygon) !== results[index],
  );
  expect(new Set(results)).toEqual(new Set([true, false]));
  expect(mismatches.slice(0, 3)).toEqual([]);
});

test('the app and the server agree on distances to a micrometre', async () => {
  const cases = fc
    .sample(fc.tuple(positions, positions, fc.constantFrom(0, 0.0001, 1)), SAMPLING)
    .map(([start, { lat, lng }, fraction]): [Coordinates, Coordinates] => [
      start,
      {
        lat: start.lat + fraction * (lat - start.lat),
        lng: start.lng + fraction * (lng - start.lng),
      },
    ]);

  const results = await evaluateOnServer<number>('distance', cases);

  expect(results).toEqual(
    cases.map((ends) => expect.closeTo(computeHaversineDistanceM(...ends), 6)),
  );
});

test('the app and the server refuse the same outlines for the same reasons', async () => {
  const polygons = fc.sample(gridOutlines, { ...SAMPLING, numRuns: 3000 });

  const results = await evaluateOnServer<string | null>('validity', polygons);

  expect(results).toEqual(polygons.map(findOutlineError));
});
