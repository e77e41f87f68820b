import ruleCases from '@dev/rule-cases/geofence.json';
import { buildFix, buildVisit, PIN, TERRITORY } from '@dev/testing/builders';
import { toTimestamp } from '@utils/time';
import { offsetCoordinates, type Polygon } from './geometry';
import {
  canMovePin,
  deriveCheckInState,
  evaluateCheckIn,
  isVisitValid,
  type LocatedCheckInState,
  MAX_VISIT_AGE_MS,
} from './visit';

const DISTANT_POSITION = offsetCoordinates(PIN, 400, 0);

it.each(ruleCases.cases)('evaluates a check-in $name', ({ device, pin, expected }) => {
  const result = evaluateCheckIn(device, pin, ruleCases.polygon as Polygon);

  expect(result).toEqual({ ...expected, distanceM: expect.closeTo(expected.distanceM, 1) });
});

it.each([
  ['accepted', { accuracyM: 100 }, false],
  ['low_accuracy', { accuracyM: 101 }, false],
  ['accepted', { accuracyM: 101 }, true],
  ['too_far', { accuracyM: 101, ...DISTANT_POSITION }, true],
])('derives %s from the fix %j when hasWaitEnded is %s', (expectedStatus, fix, hasWaitEnded) => {
  const state = deriveCheckInState(buildFix(fix), PIN, TERRITORY.polygon, hasWaitEnded);

  expect(state.status).toBe(expectedStatus);
});

it.each([{ isMocked: true }, { accuracyM: 101 }, { lat: 7 }])(
  'refuses to move a pin to the fix %j',
  (overrides) => {
    const fix = buildFix({ ...DISTANT_POSITION, ...overrides });

    const state = deriveCheckInState(fix, PIN, TERRITORY.polygon, true) as LocatedCheckInState;

    expect(canMovePin(state)).toBe(false);
  },
);

it('counts "low accuracy" as a reason for Submit', () => {
  expect(isVisitValid(buildVisit({ flagged: true, flagReason: 'low accuracy' }), Date.now())).toBe(
    true,
  );
});

it('expires a visit after 7 days', () => {
  const visit = buildVisit({ at: toTimestamp(Date.now() - MAX_VISIT_AGE_MS - 1) });

  expect(isVisitValid(visit, Date.now())).toBe(false);
});
