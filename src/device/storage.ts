export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection. The caller serializes access to it. */
export interface SqlDriver {
  execute(sql: string, parameters?: SqlValue[]): Promise<void>;
  /** Returns each row as an array of column values. */
  query(sql: string, parameters?: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface DatabaseFiles {
  exists(name: string): Promise<boolean>;
  /** Opens or creates the database, encrypted with the 32-byte key in keyHex. */
  open(name: string, keyHex: string): Promise<SqlDriver>;
  /** Deletes a closed database. */
  delete(name: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}

export interface KeyValueStorage {
  /** Resolves null for a missing key, and rejects when the storage cannot be read. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
