import {
  defer,
  filter,
  map,
  type Observable,
  of,
  repeat,
  scan,
  startWith,
  switchMap,
  takeWhile,
  timer,
} from 'rxjs';

import type { LocationEvent, LocationProvider } from '@device/location';
import { MAX_ACCURACY_M } from '@models/visit';
import { SECOND_MS } from '@utils/time';

export const MAX_FIX_AGE_MS = 30 * SECOND_MS;
export const SAMPLE_INTERVAL_MS = 15 * SECOND_MS;
const SAMPLE_ACCURACY_M = 50;
const NO_FIX: LocationEvent = { failure: 'no_fix' };

/** Emits only fixes computed after subscription, and `no_fix` when the latest one expires. */
export function observeLiveLocation({ events$ }: LocationProvider): Observable<LocationEvent> {
  return events$.pipe(dropCachedFix, switchMap(expireFix), scan(selectMoreAccurateEvent));
}

/**
 * Like observeLiveLocation, but stops the receiver for SAMPLE_INTERVAL_MS after each fix within
 * SAMPLE_ACCURACY_M. The systems' low-power modes are no substitute: they need a data connection.
 */
export function observeSampledLocation({ events$ }: LocationProvider): Observable<LocationEvent> {
  return events$.pipe(
    dropCachedFix,
    takeWhile((event) => !('fix' in event) || event.fix.accuracyM > SAMPLE_ACCURACY_M, true),
    repeat({ delay: SAMPLE_INTERVAL_MS }),
    switchMap(expireFix),
    scan(selectMoreAccurateEvent),
  );
}

/**
 * Only the first fix can be cached, so any other timestamp is live. Comparing each fix with the
 * device clock would drop them all on a phone whose clock differs from GPS time.
 */
function dropCachedFix(events$: Observable<LocationEvent>): Observable<LocationEvent> {
  return defer(() => {
    const subscribedAt = Date.now();
    let firstTimestamp: number | undefined;
    return events$.pipe(
      filter((event) => {
        if (!('fix' in event)) {
          return true;
        }
        const { timestamp } = event.fix;
        firstTimestamp ??= timestamp;
        return (
          timestamp !== firstTimestamp || (timestamp >= subscribedAt && timestamp <= Date.now())
        );
      }),
    );
  });
}

function expireFix(event: LocationEvent): Observable<LocationEvent> {
  if (!('fix' in event)) {
    return of(event);
  }
  return timer(MAX_FIX_AGE_MS).pipe(
    map(() => NO_FIX),
    startWith(event),
  );
}

/** A low-accuracy fix does not replace a more accurate one that has not expired. */
function selectMoreAccurateEvent(previous: LocationEvent, next: LocationEvent): LocationEvent {
  const keepsPrevious =
    'fix' in previous &&
    'fix' in next &&
    next.fix.accuracyM > Math.max(MAX_ACCURACY_M, previous.fix.accuracyM) &&
    next.fix.timestamp - previous.fix.timestamp < MAX_FIX_AGE_MS;
  return keepsPrevious ? previous : next;
}
