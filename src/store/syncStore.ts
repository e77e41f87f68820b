import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConnectionType } from '@device/network';
import type { SyncFailure } from '@models/queue';

export interface SyncState {
  connectionType: ConnectionType;
  isSyncing: boolean;
  /** The failure that ended the latest sync. */
  lastError: SyncFailure | null;
}

export function createSyncStore(): StoreApi<SyncState> {
  return createStore<SyncState>(() => ({
    connectionType: 'cellular',
    isSyncing: false,
    lastError: null,
  }));
}
