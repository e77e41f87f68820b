import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Account } from '@models/account';

export interface SessionState {
  status: 'restoring' | 'restore_failed' | 'signed_out' | 'expired' | 'signed_in';
  account: Account | null;
  /** True while the unlock screen covers the app. */
  isLocked: boolean;
}

export function createSessionStore(): StoreApi<SessionState> {
  return createStore<SessionState>(() => ({ status: 'restoring', account: null, isLocked: false }));
}
