/** A salted hash of the password, with which the unlock screen works offline. */
import { bytesToHex, hexToBytes } from '@noble/hashes/utils';
import { Mutex } from 'async-mutex';

import type { DeviceAdapters } from '@device/deviceAdapters';
import { findActiveAccountId, storedPasswordVerifier } from './accountSecrets';

// About 1 s of JavaScript without a JIT, as on Hermes.
const PBKDF2_ITERATION_COUNT = 5000;
const SALT_BYTE_COUNT = 16;

// Sign-in does not wait for the verifier, so a check must wait for a save that is in progress.
const verifierMutex = new Mutex();

export function savePasswordVerifier(
  device: DeviceAdapters,
  accountId: string,
  password: string,
): Promise<void> {
  return verifierMutex.runExclusive(async () => {
    const salt = device.crypto.generateRandomBytes(SALT_BYTE_COUNT);
    const verifier = {
      saltHex: bytesToHex(salt),
      iterationCount: PBKDF2_ITERATION_COUNT,
      keyHex: await device.crypto.derivePasswordKey(password, salt, PBKDF2_ITERATION_COUNT),
    };
    const isStillSignedIn = (await findActiveAccountId(device)) === accountId;
    if (isStillSignedIn) {
      await storedPasswordVerifier.write(device, accountId, verifier);
    }
  });
}

/** Resolves `no_verifier` when the process ended between a sign-in and the verifier's save. */
export function verifyPassword(
  device: DeviceAdapters,
  accountId: string,
  password: string,
): Promise<'correct' | 'incorrect' | 'no_verifier'> {
  return verifierMutex.runExclusive(async () => {
    const verifier = await storedPasswordVerifier.read(device, accountId);
    if (!verifier) {
      return 'no_verifier';
    }
    const salt = hexToBytes(verifier.saltHex);
    const keyHex = await device.crypto.derivePasswordKey(password, salt, verifier.iterationCount);
    return keyHex === verifier.keyHex ? 'correct' : 'incorrect';
  });
}
