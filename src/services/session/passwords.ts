import { putPassword } from '@api/endpoints/auth';
import type { Schemas } from '@models/apiTypes';
import {
  addFailure,
  countRemainingAttempts,
  EMPTY_FAILURE_COUNTER,
  findLockoutEnd,
} from '@models/appLock';
import type { Services } from '@services/createServices';
import { storedFailureCounter } from './accountSecrets';
import type { Session } from './openSession';
import { LockoutError, throwPasswordError, WrongPasswordError } from './passwordErrors';
import { savePasswordVerifier, verifyPassword } from './passwordVerifier';
import { endSession } from './sessionLifecycle';

/** Uses no network. Rejects with WrongPasswordError or LockoutError. */
export async function unlockWithPassword(
  services: Services,
  accountId: string,
  password: string,
): Promise<void> {
  const { device, sessionStore } = services;
  const counter = (await storedFailureCounter.read(device, accountId)) ?? EMPTY_FAILURE_COUNTER;
  const lockedUntil = findLockoutEnd(counter, Date.now());
  if (lockedUntil !== null) {
    await storedFailureCounter.write(device, accountId, { ...counter, lockedUntil });
    throw new LockoutError(lockedUntil);
  }

  // Stored before the check, so that ending the process during it grants no extra attempt.
  const failedCounter = addFailure(counter, Date.now());
  await storedFailureCounter.write(device, accountId, failedCounter);
  const result = await verifyPassword(device, accountId, password);
  if (result === 'correct') {
    await storedFailureCounter.remove(device, accountId);
    sessionStore.setState({ isLocked: false });
  } else if (result === 'no_verifier') {
    await endSession(services, 'expired');
  } else if (failedCounter.lockedUntil === null) {
    throw new WrongPasswordError(countRemainingAttempts(failedCounter));
  } else {
    throw new LockoutError(failedCounter.lockedUntil);
  }
}

export async function changePassword(
  { device }: Services,
  { account, api }: Session,
  change: Schemas['PasswordChange'],
): Promise<void> {
  await putPassword(api, change).catch(throwPasswordError);
  await savePasswordVerifier(device, account.id, change.newPassword);
}
