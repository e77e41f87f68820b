import { filter, map, switchMap, timer } from 'rxjs';

import type { LocationEvent, LocationProvider } from '@device/location';
import { SECOND_MS } from '@utils/time';
import { type DeviceControls, type DeviceState, observeControl } from './deviceControls';

function readReceiver({ accuracyM, permissions, position, receiver }: DeviceState): LocationEvent {
  if (permissions.location !== 'granted' && permissions.location !== 'approximate') {
    return { failure: 'permission_denied' };
  }
  if (receiver === 'no_fix' || receiver === 'location_off') {
    return { failure: receiver };
  }
  return {
    fix: {
      lat: position.lat,
      lng: position.lng,
      accuracyM,
      timestamp: Date.now(),
      isMocked: receiver === 'mocked',
    },
  };
}

/** Like Android, it emits nothing while the receiver has no fix. */
export function createFakeLocation(controls: DeviceControls): LocationProvider {
  return {
    events$: observeControl(controls, (state) => state).pipe(
      switchMap((state) => timer(0, SECOND_MS).pipe(map(() => readReceiver(state)))),
      filter((event) => 'fix' in event || event.failure !== 'no_fix'),
    ),
  };
}
