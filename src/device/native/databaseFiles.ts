import {
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { type DB, isSQLCipher, open } from '@op-engineering/op-sqlite';

import type { DatabaseFiles, SqlDriver } from '@device/storage';

const DATABASE_DIRECTORY = `${DocumentDirectoryPath}/databases`;
const MAX_IDLE_WAL_BYTES = 1_000_000;

const CONNECTION_PRAGMAS = [
  // auto_vacuum takes effect only before the first write, which the journal_mode pragma is.
  'auto_vacuum = INCREMENTAL',
  'journal_mode = WAL',
  `journal_size_limit = ${MAX_IDLE_WAL_BYTES}`,
  // With NORMAL, a power loss can undo a commit that the app has shown as saved.
  'synchronous = FULL',
];

export function createNativeDatabaseFiles(): DatabaseFiles {
  // A build without SQLCipher ignores the key and writes plaintext.
  if (!isSQLCipher()) {
    throw new Error('op-sqlite was built without SQLCipher; expected op-sqlite.sqlcipher=true');
  }
  return {
    exists: (name) => exists(`${DATABASE_DIRECTORY}/${name}`),
    open: openDatabase,
    delete: deleteDatabase,
    getFreeBytes: async () => (await getFSInfo()).freeSpace,
  };
}

async function openDatabase(name: string, keyHex: string): Promise<SqlDriver> {
  await mkdir(DATABASE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  // The x'...' form is a raw key, which skips key derivation on each open.
  const driver = createDriver(
    open({ name, location: DATABASE_DIRECTORY, encryptionKey: `x'${keyHex}'` }),
  );
  try {
    await checkEncryption(driver);
    for (const pragma of CONNECTION_PRAGMAS) {
      await driver.execute(`PRAGMA ${pragma}`);
    }
    return driver;
  } catch (error) {
    await driver.close();
    throw error;
  }
}

function createDriver(database: DB): SqlDriver {
  return {
    async execute(sql, parameters = []) {
      await database.executeRaw(sql, parameters);
    },
    query: async (sql, parameters = []) => (await database.executeRaw(sql, parameters)).rawRows,
    close: () => database.closeAsync(),
  };
}

async function checkEncryption(driver: SqlDriver): Promise<void> {
  // A wrong key passes open() and fails the first read.
  await driver.query('SELECT count(*) FROM sqlite_master');
  const [statusRow] = await driver.query('PRAGMA cipher_status');
  if (Number(statusRow?.[0]) !== 1) {
    throw new Error(`cipher_status is ${statusRow?.[0]}; expected 1`);
  }
}

async function deleteDatabase(name: string): Promise<void> {
  // The main file goes last, so that a new database never finds the log of an old one.
  for (const suffix of ['-wal', '-shm', '']) {
    const path = `${DATABASE_DIRECTORY}/${name}${suffix}`;
    if (await exists(path)) {
      await unlink(path);
    }
  }
}
