import { PIN } from '@dev/testing/builders';
import { computeBearingDegrees } from './bearing';
import { offsetCoordinates } from './geometry';

it.each([
  [100, 0, 0],
  [100, 100, 45],
  [-100, 0, 180],
  [0, -100, 270],
])('gives %i m north and %i m east a bearing of %i degrees', (northM, eastM, expectedDegrees) => {
  expect(computeBearingDegrees(PIN, offsetCoordinates(PIN, northM, eastM))).toBeCloseTo(
    expectedDegrees,
  );
});
