import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';

import type { DeviceAdapters, ViewAdapters } from '@device/deviceAdapters';
import { observeSocketChanges } from '@device/socketChanges';
import { nativeBiometrics } from './biometrics';
import { nativeCalendar } from './calendar';
import { nativeCapture } from './capture';
import { createNativeDatabaseFiles } from './databaseFiles';
import { createNativeLifecycle } from './lifecycle';
import { createNativeLocation } from './location';
import { createNativeMap } from './map';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeImage } from './NativeImage';
import { createNativeNetwork } from './network';
import { nativePermissions } from './permissions';
import { nativeSecureStorage } from './secureStorage';
import { nativeCrypto, nativeHaptics, nativeLinks } from './system';

export function createNativeDeviceAdapters(): DeviceAdapters {
  return {
    databaseFiles: createNativeDatabaseFiles(),
    secureStorage: nativeSecureStorage,
    preferences: createAsyncStorage('preferences'),
    network: createNativeNetwork(),
    transport: { httpAdapter: axios.getAdapter('xhr'), observeServerChanges: observeSocketChanges },
    lifecycle: createNativeLifecycle(),
    crypto: nativeCrypto,
    haptics: nativeHaptics,
    links: nativeLinks,
    permissions: nativePermissions,
    location: createNativeLocation(),
    biometrics: nativeBiometrics,
    calendar: nativeCalendar,
  };
}

export function createNativeViews(hasGoogleMapsKey: boolean): ViewAdapters {
  return {
    Image: NativeImage,
    DateTimePicker: NativeDateTimePicker,
    capture: nativeCapture,
    map: createNativeMap(hasGoogleMapsKey),
  };
}
