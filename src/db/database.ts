import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { type Observable, Subject } from 'rxjs';

import type { SqlDriver, SqlValue } from '@device/storage';
import migrations from './migrations/statements.json';

/** What a repository runs its statements on: `LocalDatabase.reader` or a transaction. */
export type Executor = SqliteRemoteDatabase;

export interface LocalDatabase {
  reader: Executor;
  /** Runs every write. Inside operation, using `reader` or `transact` deadlocks. */
  transact<Result>(operation: (transaction: Executor) => Promise<Result>): Promise<Result>;
  /** Emits, after each commit, the names of the tables that the transaction wrote. */
  changedTables$: Observable<Set<string>>;
  close(): Promise<void>;
}

const WRITTEN_TABLE_PATTERN = /^(?:insert into|update|delete from) "(\w+)"/;

export async function openLocalDatabase(driver: SqlDriver): Promise<LocalDatabase> {
  await driver.execute('PRAGMA foreign_keys = ON');
  await applyMigrations(driver);

  // A statement outside the mutex would join the open transaction and roll back with it.
  const mutex = new Mutex();
  const changedTables$ = new Subject<Set<string>>();
  let writtenTables = new Set<string>();
  const writer = createExecutor((sql, parameters) => {
    const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
    if (tableName) {
      writtenTables.add(tableName);
    }
    return driver.query(sql, parameters);
  });

  return {
    reader: createExecutor((sql, parameters) =>
      mutex.runExclusive(() => driver.query(sql, parameters)),
    ),
    transact: (operation) =>
      mutex.runExclusive(async () => {
        writtenTables = new Set();
        const result = await runTransaction(driver, () => operation(writer));
        changedTables$.next(writtenTables);
        return result;
      }),
    changedTables$,
    close: () => mutex.runExclusive(() => driver.close()),
  };
}

function createExecutor(
  query: (sql: string, parameters: SqlValue[]) => Promise<unknown[][]>,
): Executor {
  return drizzle(
    async (sql, parameters, method) => {
      const rows = await query(sql, parameters);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // Drizzle reads the casing option only from the third argument.
    undefined,
    { casing: 'snake_case' },
  );
}

async function runTransaction<Result>(
  driver: SqlDriver,
  operation: () => Promise<Result>,
): Promise<Result> {
  await driver.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await driver.execute('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK fails; error is the cause.
    await Promise.allSettled([driver.execute('ROLLBACK')]);
    throw error;
  }
}

async function applyMigrations(driver: SqlDriver): Promise<void> {
  const [versionRow] = await driver.query('PRAGMA user_version');
  const appliedCount = Number(versionRow?.[0]);
  for (const [index, statements] of migrations.slice(appliedCount).entries()) {
    await runTransaction(driver, async () => {
      for (const statement of statements) {
        await driver.execute(statement);
      }
      await driver.execute(`PRAGMA user_version = ${appliedCount + index + 1}`);
    });
  }
}
