import fc from 'fast-check';

import { buildProvider, PIN } from '@dev/testing/builders';
import { buildRevisit, TUESDAY_MORNING } from '@dev/testing/operationsBuilders';
import { MINUTE_MS, toTimestamp } from '@utils/time';
import { planDayRoute, type RouteStop } from './dayRoute';
import { type Coordinates, offsetCoordinates } from './geometry';

function buildPickedStop(id: string, northM: number, eastM = 0): RouteStop {
  const provider = buildProvider(offsetCoordinates(PIN, northM, eastM));
  return { id, provider, revisit: null, isDone: false, checkedInAt: null };
}

function buildRevisitStop(id: string, northM: number, dueInMinutes: number): RouteStop {
  const dueAt = toTimestamp(TUESDAY_MORNING + dueInMinutes * MINUTE_MS);
  const revisit = { ...buildRevisit({ dueAt }), isInCalendar: false };
  return { ...buildPickedStop(id, northM), revisit };
}

function completeStop(stop: RouteStop): RouteStop {
  return { ...stop, isDone: true, checkedInAt: toTimestamp(TUESDAY_MORNING) };
}

function listOrderedIds(stops: RouteStop[], position: Coordinates | null = PIN): string[] {
  return planDayRoute(stops, position, TUESDAY_MORNING).stops.map((stop) => stop.id);
}

it('orders picked stops by distance', () => {
  const stops = [
    buildPickedStop('far', 900),
    buildPickedStop('near', 100),
    buildPickedStop('middle', 500),
  ];

  expect(listOrderedIds(stops)).toEqual(['near', 'middle', 'far']);
});

it('keeps revisits in time order when the later one is nearer', () => {
  const stops = [buildRevisitStop('later', 100, 180), buildRevisitStop('earlier', 900, 60)];

  expect(listOrderedIds(stops)).toEqual(['earlier', 'later']);
});

it('puts a picked stop on the way to a revisit when there is time', () => {
  const stops = [buildRevisitStop('revisit', 900, 60), buildPickedStop('picked', 400)];

  expect(listOrderedIds(stops)).toEqual(['picked', 'revisit']);
});

it('postpones a picked stop that would make a revisit late', () => {
  const stops = [buildRevisitStop('revisit', 900, 10), buildPickedStop('picked', 400)];

  expect(listOrderedIds(stops)).toEqual(['revisit', 'picked']);
});

it('totals the legs from the position through the remaining stops', () => {
  const stops = [
    buildPickedStop('first', 300),
    buildPickedStop('second', 300, 400),
    completeStop(buildPickedStop('done', -5000)),
  ];

  expect(planDayRoute(stops, PIN, TUESDAY_MORNING).remainingDistanceM).toBeCloseTo(700, 0);
});

it('continues from the last completed stop without a position', () => {
  const stops = [
    buildPickedStop('far', 100),
    buildPickedStop('near', 800),
    completeStop(buildPickedStop('done', 900)),
  ];

  expect(listOrderedIds(stops, null)).toEqual(['done', 'near', 'far']);
});

it('lists every stop exactly once', () => {
  const offsetsM = fc.array(fc.integer({ min: -3000, max: 3000 }), { maxLength: 10 });

  fc.assert(
    fc.property(offsetsM, offsetsM, (pickedOffsetsM, revisitOffsetsM) => {
      const stops = [
        ...pickedOffsetsM.map((northM, index) => buildPickedStop(`picked-${index}`, northM)),
        ...revisitOffsetsM.map((northM, index) =>
          buildRevisitStop(`revisit-${index}`, northM, index * 40),
        ),
      ];
      expect(listOrderedIds(stops).sort()).toEqual(stops.map((stop) => stop.id).sort());
    }),
    { seed: 1, numRuns: 25 },
  );
});
