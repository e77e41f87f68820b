import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Account } from '@models/account';

export interface SessionState {
  status:
    'restoring' | 'restore_failed' | 'key_unreadable' | 'signed_out' | 'expired' | 'signed_in';
  account: Account | null;
  /** True while the unlock screen covers the app. */
  isLocked: boolean;
  isBiometricEnabled: boolean;
  /** True from a sign-in until the user accepts or declines biometric unlock. */
  isBiometricOfferOpen: boolean;
}

export function createSessionStore(): StoreApi<SessionState> {
  return createStore<SessionState>(() => ({
    status: 'restoring',
    account: null,
    isLocked: false,
    isBiometricEnabled: false,
    isBiometricOfferOpen: false,
  }));
}
