import { pairwise } from 'rxjs';
import type { StoreApi } from 'zustand/vanilla';

import type { AppLifecycle } from '@device/system';
import { exceedsBackgroundLimit, isAppLockEnabled } from '@models/appLock';
import type { SessionState } from '@store/sessionStore';

/** Compares timestamps, because timers do not run in the background. */
export function lockAfterBackgroundPeriods(
  lifecycle: AppLifecycle,
  sessionStore: StoreApi<SessionState>,
): void {
  lifecycle.state$.pipe(pairwise()).subscribe(([previous, current]) => {
    const { account, isBiometricEnabled } = sessionStore.getState();
    if (
      !previous.isForeground &&
      exceedsBackgroundLimit(current.changedAt - previous.changedAt) &&
      isAppLockEnabled(account, isBiometricEnabled)
    ) {
      sessionStore.setState({ isLocked: true });
    }
  });
}
