import type { SqlJsStatic } from 'sql.js';

import type { DeviceAdapters } from '@device/deviceAdapters';
import type { Transport } from '@device/network';
import { type DeviceControls, observeControl } from './deviceControls';
import { createFakeCalendar } from './fakeCalendar';
import { createFakeLocation } from './fakeLocation';
import { createFakeNetwork, createFakeTransport } from './fakeNetwork';
import { createFakeDatabaseFiles, createFakeKeyValueStorage, type FakeDisk } from './fakeStorage';
import {
  createFakeBiometrics,
  createFakeLinks,
  createFakePermissions,
  fakeCrypto,
} from './fakeSystem';

interface FakeHardware {
  controls: DeviceControls;
  disk: FakeDisk;
  sqlJs: SqlJsStatic;
  transport: Transport;
}

/** Imports nothing from React Native, so it also runs in plain Node. */
export function createFakeDeviceAdapters({
  controls,
  disk,
  sqlJs,
  transport,
}: FakeHardware): DeviceAdapters {
  return {
    databaseFiles: createFakeDatabaseFiles(sqlJs, disk, controls),
    secureStorage: createFakeKeyValueStorage(disk, 'keychain'),
    preferences: createFakeKeyValueStorage(disk, 'preferences'),
    network: createFakeNetwork(controls),
    transport: createFakeTransport(controls, transport),
    lifecycle: { state$: observeControl(controls, (state) => state.lifecycle) },
    crypto: fakeCrypto,
    haptics: { trigger: () => undefined },
    links: createFakeLinks(controls),
    permissions: createFakePermissions(controls),
    location: createFakeLocation(controls),
    biometrics: createFakeBiometrics(controls),
    calendar: createFakeCalendar(controls),
  };
}
