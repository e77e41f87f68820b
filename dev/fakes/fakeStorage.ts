import type { SqlJsStatic } from 'sql.js';

import type { DatabaseFiles, KeyValueStorage, SqlDriver, SqlValue } from '@device/storage';
import type { DeviceControls } from './deviceControls';

/** The simulated phone's persistent storage. It outlives a relaunch. */
export interface FakeDisk {
  get(key: string): Promise<unknown>;
  set(key: string, value: unknown): Promise<void>;
}

export function createMemoryDisk(): FakeDisk {
  const values = new Map<string, unknown>();
  return {
    get: async (key) => values.get(key),
    async set(key, value) {
      values.set(key, value);
    },
  };
}

export function createFakeKeyValueStorage(disk: FakeDisk, namespace: string): KeyValueStorage {
  return {
    getItem: async (key) => ((await disk.get(`${namespace}/${key}`)) as string | undefined) ?? null,
    setItem: (key, value) => disk.set(`${namespace}/${key}`, value),
    removeItem: (key) => disk.set(`${namespace}/${key}`, undefined),
  };
}

interface DatabaseFile {
  keyHex: string;
  content: Uint8Array;
}

/** Runs real SQLite without encryption. A wrong key fails as it does with SQLCipher. */
export function createFakeDatabaseFiles(
  sqlJs: SqlJsStatic,
  disk: FakeDisk,
  controls: DeviceControls,
): DatabaseFiles {
  async function open(name: string, keyHex: string): Promise<SqlDriver> {
    const file = (await disk.get(name)) as DatabaseFile | undefined;
    if (file && file.keyHex !== keyHex) {
      throw new Error('file is not a database');
    }
    const database = new sqlJs.Database(file?.content.slice());
    const query = async (sql: string, parameters?: SqlValue[]) => {
      if (controls.getState().freeBytes === 0 && /^(insert|update)/.test(sql)) {
        throw new Error('database or disk is full');
      }
      return database.exec(sql, parameters)[0]?.values ?? [];
    };
    return {
      query,
      async execute(sql, parameters) {
        await query(sql, parameters);
        if (sql === 'COMMIT') {
          const content = database.export();
          // export reopens the connection, which resets its pragmas.
          database.exec('PRAGMA foreign_keys = ON');
          await disk.set(name, { keyHex, content });
        }
      },
      close: async () => database.close(),
    };
  }

  return {
    open,
    exists: async (name) => (await disk.get(name)) !== undefined,
    delete: (name) => disk.set(name, undefined),
    getFreeBytes: async () => controls.getState().freeBytes,
  };
}
