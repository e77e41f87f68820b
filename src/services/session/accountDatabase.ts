import { bytesToHex } from '@noble/hashes/utils';

import { type LocalDatabase, openLocalDatabase } from '@db/database';
import type { DeviceAdapters } from '@device/deviceAdapters';

const KEY_BYTE_COUNT = 32;

const getDatabaseName = (accountId: string) => `${accountId}.db`;
const getKeyName = (accountId: string) => `databaseKey.${accountId}`;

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
  const keyHex = await secureStorage.getItem(getKeyName(accountId));
  if (!keyHex) {
    throw new Error(`secure storage has no key for database ${databaseName}`);
  }
  return openLocalDatabase(await databaseFiles.open(databaseName, keyHex));
}

export async function deleteAccountDatabase(
  device: DeviceAdapters,
  accountId: string,
): Promise<void> {
  await device.databaseFiles.delete(getDatabaseName(accountId));
  await device.secureStorage.removeItem(getKeyName(accountId));
}
