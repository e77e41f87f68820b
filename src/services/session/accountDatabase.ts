import { bytesToHex } from '@noble/hashes/utils';

import { type LocalDatabase, openLocalDatabase } from '@db/database';
import type { DeviceAdapters } from '@device/deviceAdapters';

const KEY_BYTE_COUNT = 32;
// SQLCipher's error for a wrong key.
const WRONG_KEY_PATTERN = /file is not a database/;

const getDatabaseName = (accountId: string) => `${accountId}.db`;
const getKeyName = (accountId: string) => `databaseKey.${accountId}`;

/** The key is missing, cannot be read, or does not decrypt the database. */
export class DatabaseKeyError extends Error {}

/** An unreadable key is an error and never a reason to reset: the database may hold unsent work. */
export async function openAccountDatabase(
  { crypto, databaseFiles, secureStorage }: DeviceAdapters,
  accountId: string,
): Promise<LocalDatabase> {
  const databaseName = getDatabaseName(accountId);
  if (!(await databaseFiles.exists(databaseName))) {
    await secureStorage.setItem(
      getKeyName(accountId),
      bytesToHex(crypto.generateRandomBytes(KEY_BYTE_COUNT)),
    );
  }
  const keyHex = await secureStorage.getItem(getKeyName(accountId)).catch(() => null);
  if (!keyHex) {
    throw new DatabaseKeyError(`secure storage has no readable key for database ${databaseName}`);
  }
  const driver = await databaseFiles.open(databaseName, keyHex).catch((error: unknown) => {
    throw WRONG_KEY_PATTERN.test(String(error))
      ? new DatabaseKeyError(`stored key does not decrypt database ${databaseName}`)
      : error;
  });
  return openLocalDatabase(driver);
}

export async function deleteAccountDatabase(
  device: DeviceAdapters,
  accountId: string,
): Promise<void> {
  await device.databaseFiles.delete(getDatabaseName(accountId));
  await device.secureStorage.removeItem(getKeyName(accountId));
}
