import { Subject } from 'rxjs';

import { buildFix } from '@dev/testing/builders';
import type { LocationEvent } from '@device/location';
import { HOUR_MS, SECOND_MS } from '@utils/time';
import {
  MAX_FIX_AGE_MS,
  observeLiveLocation,
  observeSampledLocation,
  SAMPLE_INTERVAL_MS,
} from './observeLiveLocation';

function subscribeToReceiver(observeLocation = observeLiveLocation) {
  const events$ = new Subject<LocationEvent>();
  const emittedEvents: LocationEvent[] = [];
  observeLocation({ events$ }).subscribe((event) => emittedEvents.push(event));
  return { events$, emittedEvents };
}

it('drops a fix that was computed before the subscription', () => {
  const { events$, emittedEvents } = subscribeToReceiver();
  const cachedFix = buildFix({ timestamp: Date.now() - SECOND_MS });

  events$.next({ fix: cachedFix });
  events$.next({ fix: cachedFix });

  expect(emittedEvents).toEqual([]);
});

it.each([HOUR_MS, -HOUR_MS])('emits from the second fix when the clock skew is %i ms', (skewMs) => {
  const { events$, emittedEvents } = subscribeToReceiver();
  const liveFix = buildFix({ timestamp: Date.now() + skewMs });

  events$.next({ fix: buildFix({ timestamp: liveFix.timestamp - SECOND_MS }) });
  events$.next({ fix: liveFix });

  expect(emittedEvents).toEqual([{ fix: liveFix }]);
});

it('reports no fix once the latest fix has expired', () => {
  const { events$, emittedEvents } = subscribeToReceiver();
  events$.next({ fix: buildFix() });

  jest.advanceTimersByTime(MAX_FIX_AGE_MS);

  expect(emittedEvents.at(-1)).toEqual({ failure: 'no_fix' });
});

it('keeps the more accurate of two low-accuracy fixes', () => {
  const { events$, emittedEvents } = subscribeToReceiver();

  events$.next({ fix: buildFix({ accuracyM: 120 }) });
  events$.next({ fix: buildFix({ accuracyM: 900 }) });

  expect(emittedEvents.at(-1)).toMatchObject({ fix: { accuracyM: 120 } });
});

describe('observeSampledLocation', () => {
  it('stops the receiver after an accurate fix', () => {
    const { events$ } = subscribeToReceiver(observeSampledLocation);

    events$.next({ fix: buildFix({ accuracyM: 50 }) });

    expect(events$.observed).toBe(false);
  });

  it('keeps the receiver running after an inaccurate fix', () => {
    const { events$ } = subscribeToReceiver(observeSampledLocation);

    events$.next({ fix: buildFix({ accuracyM: 51 }) });

    expect(events$.observed).toBe(true);
  });

  it('restarts the receiver after the sample interval', () => {
    const { events$ } = subscribeToReceiver(observeSampledLocation);
    events$.next({ fix: buildFix({ accuracyM: 50 }) });

    jest.advanceTimersByTime(SAMPLE_INTERVAL_MS);

    expect(events$.observed).toBe(true);
  });
});
