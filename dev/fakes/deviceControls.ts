import { distinctUntilChanged, Observable } from 'rxjs';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BiometricOutcome } from '@device/biometrics';
import type { CalendarEvent } from '@device/calendar';
import type { ConnectionType } from '@device/network';
import type { PermissionName, PermissionStatus } from '@device/permissions';
import type { LifecycleState } from '@device/system';
import type { Coordinates } from '@models/geometry';

/** The simulated phone. The preview's controls and the tests set it; the fakes follow it. */
export interface DeviceState {
  connectionType: ConnectionType;
  lifecycle: LifecycleState;
  position: Coordinates;
  accuracyM: number;
  receiver: 'on' | 'mocked' | 'no_fix' | 'location_off';
  permissions: Record<PermissionName, PermissionStatus>;
  biometricOutcome: BiometricOutcome;
  cameraScene: 'sharp' | 'blurry' | 'dark';
  cameraHardware: 'working' | 'faulty';
  freeBytes: number;
  calendarEvents: Record<string, CalendarEvent>;
  openedUrls: string[];
}

export type DeviceControls = StoreApi<DeviceState>;

export function createDeviceControls(overrides: Partial<DeviceState> = {}): DeviceControls {
  return createStore<DeviceState>(() => ({
    connectionType: 'wifi',
    position: { lat: 6.5095, lng: 3.3792 },
    accuracyM: 8,
    receiver: 'on',
    permissions: { camera: 'granted', location: 'granted', calendar: 'granted' },
    biometricOutcome: 'unavailable',
    cameraScene: 'sharp',
    cameraHardware: 'working',
    freeBytes: 4_000_000_000,
    calendarEvents: {},
    openedUrls: [],
    lifecycle: { isForeground: true, changedAt: Date.now() },
    ...overrides,
  }));
}

export function observeControl<Value>(
  controls: DeviceControls,
  select: (state: DeviceState) => Value,
): Observable<Value> {
  return new Observable<Value>((subscriber) => {
    subscriber.next(select(controls.getState()));
    return controls.subscribe((state) => subscriber.next(select(state)));
  }).pipe(distinctUntilChanged());
}

/** Returns to the foreground as if the app had been in the background for durationMs. */
export function simulateBackgroundPeriod(controls: DeviceControls, durationMs: number): void {
  controls.setState({ lifecycle: { isForeground: false, changedAt: Date.now() - durationMs } });
  controls.setState({ lifecycle: { isForeground: true, changedAt: Date.now() } });
}
