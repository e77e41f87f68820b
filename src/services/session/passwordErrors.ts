import { ApiError, hasStatus } from '@api/errors';
import type { Schemas } from '@models/apiTypes';
import { ExpectedError } from '@utils/errors';
import { SECOND_MS, toTimestamp } from '@utils/time';

export class WrongPasswordError extends ExpectedError {
  /** Null when the server counts the attempts. */
  readonly remainingAttemptCount: number | null;

  constructor(remainingAttemptCount: number | null) {
    super('password is incorrect');
    this.remainingAttemptCount = remainingAttemptCount;
  }
}

export class LockoutError extends ExpectedError {
  /** Epoch milliseconds on the device's clock. */
  readonly lockedUntil: number;

  constructor(lockedUntil: number) {
    super(`password attempts are locked until ${toTimestamp(lockedUntil)}`);
    this.lockedUntil = lockedUntil;
  }
}

/** Converts the server's refusals to the errors of the offline check; rethrows any other error. */
export function throwPasswordError(error: unknown): never {
  if (error instanceof ApiError && error.body.code === 'invalid_credentials') {
    throw new WrongPasswordError(null);
  }
  if (hasStatus(error, 423)) {
    const { retryAfterSeconds } = error.body as Schemas['LockoutResponse'];
    throw new LockoutError(Date.now() + retryAfterSeconds * SECOND_MS);
  }
  throw error;
}
