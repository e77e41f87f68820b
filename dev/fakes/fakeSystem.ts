import { pbkdf2 } from '@noble/hashes/pbkdf2';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, randomBytes } from '@noble/hashes/utils';
import { AxiosError } from 'axios';
import { EMPTY, filter, map, switchMap, timer } from 'rxjs';

import type { Biometrics } from '@device/biometrics';
import type { Calendar } from '@device/calendar';
import type { LocationEvent, LocationProvider } from '@device/location';
import type { NetworkMonitor, Transport } from '@device/network';
import type { Permissions } from '@device/permissions';
import type { Crypto, Links } from '@device/system';
import { SECOND_MS } from '@utils/time';
import { type DeviceControls, type DeviceState, observeControl } from './deviceControls';

export const fakeCrypto: Crypto = {
  generateUuid: () => crypto.randomUUID(),
  generateRandomBytes: randomBytes,
  computeSha256: async (content) => bytesToHex(sha256(content)),
  // One iteration keeps sign-in fast in tests.
  derivePasswordKey: async (password, salt) => bytesToHex(pbkdf2(sha256, password, salt, { c: 1 })),
};

export function createFakeNetwork(controls: DeviceControls): NetworkMonitor {
  return {
    getConnectionType: async () => controls.getState().connectionType,
    connectionType$: observeControl(controls, (state) => state.connectionType),
  };
}

/** Wraps transport so that it fails while the simulated phone is offline. */
export function createFakeTransport(controls: DeviceControls, transport: Transport): Transport {
  const isOffline = (state: DeviceState) => state.connectionType === 'none';
  return {
    httpAdapter: (config) =>
      isOffline(controls.getState())
        ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK))
        : transport.httpAdapter(config),
    observeServerChanges: (apiUrl, getAccessToken) =>
      observeControl(controls, isOffline).pipe(
        switchMap((hasNoConnection) =>
          hasNoConnection ? EMPTY : transport.observeServerChanges(apiUrl, getAccessToken),
        ),
      ),
  };
}

export function createFakeLinks(controls: DeviceControls): Links {
  return {
    openUrl: async (url) =>
      controls.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] })),
  };
}

/** A request for a `denied` permission succeeds, as when the user accepts the system dialog. */
export function createFakePermissions(controls: DeviceControls): Permissions {
  return {
    check: async (name) => controls.getState().permissions[name],
    async request(name) {
      const { permissions } = controls.getState();
      const status = permissions[name] === 'denied' ? 'granted' : permissions[name];
      controls.setState({ permissions: { ...permissions, [name]: status } });
      return status;
    },
    openSettings: () => createFakeLinks(controls).openUrl('app-settings:'),
  };
}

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

export function createFakeBiometrics(controls: DeviceControls): Biometrics {
  const getOutcome = async () => controls.getState().biometricOutcome;
  return {
    isAvailable: async () => (await getOutcome()) !== 'unavailable',
    enroll: getOutcome,
    authenticate: getOutcome,
    unenroll: () => Promise.resolve(),
  };
}

export function createFakeCalendar(controls: DeviceControls): Calendar {
  function requirePermission(): void {
    const status = controls.getState().permissions.calendar;
    if (status !== 'granted') {
      throw new Error(`calendar permission is ${status}; expected granted`);
    }
  }

  return {
    async saveEvent(event, eventId) {
      requirePermission();
      const isUpdate = eventId !== null && eventId in controls.getState().calendarEvents;
      const id = isUpdate ? eventId : fakeCrypto.generateUuid();
      controls.setState(({ calendarEvents }) => ({
        calendarEvents: { ...calendarEvents, [id]: event },
      }));
      return id;
    },
    async removeEvent(eventId) {
      requirePermission();
      const calendarEvents = { ...controls.getState().calendarEvents };
      delete calendarEvents[eventId];
      controls.setState({ calendarEvents });
    },
  };
}
