import { Platform } from 'react-native';
import Geolocation, { type GeoPosition } from 'react-native-geolocation-service';

import type { LocationEvent } from '@device/location';
import { createNativeLocation } from './location';

jest.mock('react-native-geolocation-service', () => ({
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
  PositionError: { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, SETTINGS_NOT_SATISFIED: 5 },
}));

const watchPosition = jest.mocked(Geolocation.watchPosition);
const getWatchOptions = () => watchPosition.mock.lastCall?.[2];
const emitError = (code: number, message = '') =>
  watchPosition.mock.lastCall?.[1]?.({ code, message });

function emitPosition(mocked?: boolean) {
  const coords = { latitude: 6.5, longitude: 3.4, accuracy: 12 };
  watchPosition.mock.lastCall?.[0]({ coords, timestamp: 1000, mocked } as GeoPosition);
}

function recordEvents(location = createNativeLocation()) {
  const events: LocationEvent[] = [];
  const subscription = location.events$.subscribe((event) => events.push(event));
  return { events, subscription };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
});

it('requests every high-accuracy fix, also while the phone stands still', () => {
  recordEvents();

  expect(getWatchOptions()).toMatchObject({
    accuracy: { android: 'high', ios: 'best' },
    distanceFilter: 0,
    interval: 1000,
    forceRequestLocation: true,
  });
});

it.each([
  [true, true],
  [undefined, null],
])('converts a position with mocked=%s to a fix with isMocked=%s', (mocked, isMocked) => {
  const { events } = recordEvents();

  emitPosition(mocked);

  expect(events).toEqual([
    { fix: { lat: 6.5, lng: 3.4, accuracyM: 12, timestamp: 1000, isMocked } },
  ]);
});

it.each([
  ['android', 1, '', 'permission_denied'],
  ['android', 2, '', 'location_off'],
  ['android', 5, '', 'location_off'],
  ['android', -1, '', 'no_fix'],
  ['ios', 2, 'Location service is turned off', 'location_off'],
  ['ios', 2, '', 'no_fix'],
] as const)('reports the %s error %d "%s" as %s', (platform, code, message, failure) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const { events } = recordEvents();

  emitError(code, message);

  expect(events).toEqual([{ failure }]);
});

it('restarts the watch without a second dialog while location is off', () => {
  recordEvents();

  emitError(2);
  jest.advanceTimersByTime(2000);

  const options = watchPosition.mock.calls.map((call) => call[2]);
  expect(options).toMatchObject([{ showLocationDialog: true }, { showLocationDialog: false }]);
});

it('runs one watch for two subscribers', () => {
  const location = createNativeLocation();

  recordEvents(location);
  recordEvents(location);

  expect(watchPosition).toHaveBeenCalledTimes(1);
});

it('stops the receiver when the last subscriber leaves', () => {
  recordEvents().subscription.unsubscribe();

  expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
});
