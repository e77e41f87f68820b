import type { StoreApi } from 'zustand/vanilla';

import { type ApiClient, createApiClient } from '@api/client';
import type { AppConfig } from '@config/appConfig';
import type { DeviceAdapters } from '@device/deviceAdapters';
import { createSessionStore, type SessionState } from '@store/sessionStore';
import { createSettingsStore, type SettingsStore } from '@store/settingsStore';
import { createSyncStore, type SyncState } from '@store/syncStore';
import { createToastStore, type ToastState } from '@store/toastStore';
import { lockAfterBackgroundPeriods } from './session/appLock';
import type { Session } from './session/openSession';

export interface Services {
  config: AppConfig;
  device: DeviceAdapters;
  anonymousApi: ApiClient;
  sessionStore: StoreApi<SessionState>;
  settingsStore: SettingsStore;
  syncStore: StoreApi<SyncState>;
  toastStore: StoreApi<ToastState>;
  /** The resources of the signed-in account. */
  session: Session | null;
  /** Shared by the UI and the background task, so that both use one database connection. */
  pendingRestore: Promise<void> | null;
}

/** Builds the app's services without React, so that the background task can use them too. */
export function createServices(device: DeviceAdapters, config: AppConfig): Services {
  const syncStore = createSyncStore();
  device.network.connectionType$.subscribe((connectionType) =>
    syncStore.setState({ connectionType }),
  );
  const sessionStore = createSessionStore();
  lockAfterBackgroundPeriods(device.lifecycle, sessionStore);
  return {
    config,
    device,
    anonymousApi: createApiClient(config.apiUrl, device.transport.httpAdapter),
    sessionStore,
    settingsStore: createSettingsStore(device.preferences),
    syncStore,
    toastStore: createToastStore(),
    session: null,
    pendingRestore: null,
  };
}
