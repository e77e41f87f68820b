/** Tracks which local rows a pull from the start has not delivered. */
import { inArray, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Executor } from '@db/database';
import { isInList } from '@db/isInList';
import { issues } from '@db/schema/issues';
import { messages } from '@db/schema/messages';
import { packages } from '@db/schema/packages';
import { providers } from '@db/schema/providers';
import { unconfirmedRows } from '@db/schema/queue';
import { revisits } from '@db/schema/revisits';
import { visits } from '@db/schema/visits';
import type { Schemas } from '@models/apiTypes';

const SYNCED_TABLES = { providers, visits, packages, revisits, issues, messages };

export function listRowIds(changes: Schemas['ChangeSet']): string[] {
  const names = Object.keys(SYNCED_TABLES) as (keyof typeof SYNCED_TABLES)[];
  return names.flatMap((name) => (changes[name] ?? []).map((row) => row.id));
}

export async function clearUnconfirmedRows(transaction: Executor): Promise<void> {
  await transaction.delete(unconfirmedRows);
}

export async function markAllRowsUnconfirmed(transaction: Executor): Promise<void> {
  await clearUnconfirmedRows(transaction);
  for (const table of Object.values(SYNCED_TABLES)) {
    await transaction
      .insert(unconfirmedRows)
      .select(transaction.select({ id: table.id }).from(table));
  }
}

export async function confirmRows(
  transaction: Executor,
  changes: Schemas['ChangeSet'],
): Promise<void> {
  if ((await transaction.$count(unconfirmedRows)) > 0) {
    await transaction
      .delete(unconfirmedRows)
      .where(isInList(unconfirmedRows.id, listRowIds(changes)));
  }
}

export function isUnconfirmed(transaction: Executor, idColumn: SQLiteColumn): SQL {
  return inArray(idColumn, transaction.select().from(unconfirmedRows));
}
