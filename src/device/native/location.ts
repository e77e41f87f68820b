import { Platform } from 'react-native';
import Geolocation, {
  type GeoError,
  type GeoPosition,
  type GeoWatchOptions,
  PositionError,
} from 'react-native-geolocation-service';
import { Observable, repeat, shareReplay } from 'rxjs';

import type { LocationEvent, LocationFailure, LocationProvider } from '@device/location';
import type { LocationFix } from '@models/visit';
import { SECOND_MS } from '@utils/time';

const RESTART_DELAY_MS = 2 * SECOND_MS;
const IOS_LOCATION_OFF_MESSAGE = 'Location service is turned off';

const WATCH_OPTIONS: GeoWatchOptions = {
  accuracy: { android: 'high', ios: 'best' },
  distanceFilter: 0,
  interval: SECOND_MS,
  fastestInterval: SECOND_MS,
  // Uses GPS alone when the user has declined Google's location accuracy service.
  forceRequestLocation: true,
};

export function createNativeLocation(): LocationProvider {
  // Android's "turn on location" dialog pauses the app, and resuming starts a new watch.
  // Offering the dialog once between fixes keeps a refusal from reopening it.
  let canShowDialog = true;

  const watch$ = new Observable<LocationEvent>((subscriber) => {
    const watchId = Geolocation.watchPosition(
      (position) => {
        canShowDialog = true;
        subscriber.next({ fix: convertPosition(position) });
      },
      (error) => {
        const failure = convertGeoError(error);
        subscriber.next({ failure });
        // A watch that failed to start stays idle after the user turns location on.
        if (failure !== 'no_fix') {
          subscriber.complete();
        }
      },
      { ...WATCH_OPTIONS, showLocationDialog: canShowDialog },
    );
    canShowDialog = false;
    return () => Geolocation.clearWatch(watchId);
  });

  return {
    events$: watch$.pipe(
      repeat({ delay: RESTART_DELAY_MS }),
      // The library runs one native watch, which restarts only after every watcher has stopped.
      shareReplay({ bufferSize: 1, refCount: true }),
    ),
  };
}

function convertPosition({ coords, mocked, timestamp }: GeoPosition): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timestamp,
    isMocked: mocked ?? null,
  };
}

function convertGeoError({ code, message }: GeoError): LocationFailure {
  switch (code) {
    case PositionError.PERMISSION_DENIED:
      return 'permission_denied';
    case PositionError.SETTINGS_NOT_SATISFIED:
      return 'location_off';
    case PositionError.POSITION_UNAVAILABLE:
      // iOS also sends this code while the receiver is still searching.
      return Platform.OS === 'android' || message === IOS_LOCATION_OFF_MESSAGE
        ? 'location_off'
        : 'no_fix';
    default:
      return 'no_fix';
  }
}
