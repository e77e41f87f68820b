import type { ComponentType } from 'react';

import type { Biometrics } from './biometrics';
import type { Calendar, DateTimePickerProps } from './calendar';
import type { CaptureAdapters } from './capture';
import type { ImageProps } from './image';
import type { LocationProvider } from './location';
import type { MapAdapters } from './map';
import type { NetworkMonitor, Transport } from './network';
import type { Permissions } from './permissions';
import type { DatabaseFiles, KeyValueStorage } from './storage';
import type { AppLifecycle, Crypto, Haptics, Links } from './system';

/** Phone hardware and OS services. The entry point passes them to createServices. */
export interface DeviceAdapters {
  databaseFiles: DatabaseFiles;
  secureStorage: KeyValueStorage;
  preferences: KeyValueStorage;
  network: NetworkMonitor;
  transport: Transport;
  lifecycle: AppLifecycle;
  crypto: Crypto;
  haptics: Haptics;
  links: Links;
  permissions: Permissions;
  location: LocationProvider;
  biometrics: Biometrics;
  calendar: Calendar;
}

/** Native views. The entry point passes them to App. */
export interface ViewAdapters {
  Image: ComponentType<ImageProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  capture: CaptureAdapters;
  map: MapAdapters;
}
