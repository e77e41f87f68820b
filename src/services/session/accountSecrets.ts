/** The values that the keychain holds for an account while it is signed in. */
import type { DeviceAdapters } from '@device/deviceAdapters';
import type { Account, TokenPair } from '@models/account';
import type { FailureCounter } from '@models/appLock';

export interface Credentials {
  account: Account;
  tokens: TokenPair;
}

interface PasswordVerifier {
  saltHex: string;
  iterationCount: number;
  keyHex: string;
}

interface AccountSecret<Value> {
  read(device: DeviceAdapters, accountId: string): Promise<Value | null>;
  write(device: DeviceAdapters, accountId: string, value: Value): Promise<void>;
  remove(device: DeviceAdapters, accountId: string): Promise<void>;
}

// Stored in preferences because, unlike the iOS keychain, they do not survive an uninstall.
const ACTIVE_ACCOUNT_KEY = 'activeAccountId';

function defineAccountSecret<Value>(name: string): AccountSecret<Value> {
  return {
    async read({ secureStorage }, accountId) {
      return JSON.parse((await secureStorage.getItem(`${name}.${accountId}`)) ?? 'null');
    },
    write: ({ secureStorage }, accountId, value) =>
      secureStorage.setItem(`${name}.${accountId}`, JSON.stringify(value)),
    remove: ({ secureStorage }, accountId) => secureStorage.removeItem(`${name}.${accountId}`),
  };
}

export const storedCredentials = defineAccountSecret<Credentials>('credentials');
export const storedPasswordVerifier = defineAccountSecret<PasswordVerifier>('passwordVerifier');
export const storedFailureCounter = defineAccountSecret<FailureCounter>('failureCounter');
export const storedBiometricSetting = defineAccountSecret<boolean>('isBiometricEnabled');

export function findActiveAccountId({ preferences }: DeviceAdapters): Promise<string | null> {
  return preferences.getItem(ACTIVE_ACCOUNT_KEY);
}

/** Replaces any secrets that an earlier installation left in the keychain. */
export async function activateAccount(
  device: DeviceAdapters,
  credentials: Credentials,
): Promise<void> {
  const accountId = credentials.account.id;
  await deleteAccountSecrets(device, accountId);
  await storedCredentials.write(device, accountId, credentials);
  await device.preferences.setItem(ACTIVE_ACCOUNT_KEY, accountId);
}

/** Keeps the database key. */
export async function deleteAccountSecrets(
  device: DeviceAdapters,
  accountId: string,
): Promise<void> {
  await device.preferences.removeItem(ACTIVE_ACCOUNT_KEY);
  await Promise.all([
    storedCredentials.remove(device, accountId),
    storedPasswordVerifier.remove(device, accountId),
    storedFailureCounter.remove(device, accountId),
    storedBiometricSetting.remove(device, accountId),
    device.biometrics.unenroll(accountId),
  ]);
}
