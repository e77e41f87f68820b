import { MINUTE_MS } from '@utils/time';
import type { Account } from './account';

const MAX_BACKGROUND_MS = 10 * MINUTE_MS;
const MAX_PASSWORD_FAILURES = 5;
const LOCKOUT_MS = 15 * MINUTE_MS;

export const MAX_BIOMETRIC_FAILURES = 3;

/** The consecutive wrong passwords on the unlock screen. */
export interface FailureCounter {
  failureCount: number;
  /** Epoch milliseconds. */
  lockedUntil: number | null;
}

export const EMPTY_FAILURE_COUNTER: FailureCounter = { failureCount: 0, lockedUntil: null };

/** A reviewer sees unmasked identity numbers, so a reviewer's app locks without biometrics too. */
export function isAppLockEnabled(account: Account | null, isBiometricEnabled: boolean): boolean {
  return account?.role === 'reviewer' || isBiometricEnabled;
}

/** A negative duration means that the clock was set back, so the true duration is unknown. */
export function exceedsBackgroundLimit(durationMs: number): boolean {
  return durationMs < 0 || durationMs >= MAX_BACKGROUND_MS;
}

export function addFailure({ failureCount }: FailureCounter, now: number): FailureCounter {
  return failureCount + 1 < MAX_PASSWORD_FAILURES
    ? { failureCount: failureCount + 1, lockedUntil: null }
    : { failureCount: 0, lockedUntil: now + LOCKOUT_MS };
}

export function countRemainingAttempts({ failureCount }: FailureCounter): number {
  return MAX_PASSWORD_FAILURES - failureCount;
}

/** A clock that was set back restarts the lockout instead of extending it by the difference. */
export function findLockoutEnd({ lockedUntil }: FailureCounter, now: number): number | null {
  return lockedUntil !== null && lockedUntil > now ? Math.min(lockedUntil, now + LOCKOUT_MS) : null;
}
