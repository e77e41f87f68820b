import { Subject } from 'rxjs';

import { buildFix } from '@dev/testing/builders';
import type { LocationEvent } from '@device/location';
import { HOUR_MS, SECOND_MS } from '@utils/time';
import { MAX_FIX_AGE_MS, observeLiveLocation } from './observeLiveLocation';

function subscribeToReceiver() {
  const events$ = new Subject<LocationEvent>();
  const emittedEvents: LocationEvent[] = [];
  observeLiveLocation({ events$ }).subscribe((event) => emittedEvents.push(event));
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
