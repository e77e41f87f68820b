import { inArray, sql } from 'drizzle-orm';

import { fetchPullPage } from '@api/endpoints/sync';
import type { Executor } from '@db/database';
import { storedLastSyncAt, storedOperator } from '@db/repositories/profileRepository';
import { issues } from '@db/schema/issues';
import { messages } from '@db/schema/messages';
import { packages } from '@db/schema/packages';
import { providers } from '@db/schema/providers';
import { unconfirmedRows } from '@db/schema/queue';
import { revisits } from '@db/schema/revisits';
import { visits } from '@db/schema/visits';
import type { Schemas } from '@models/apiTypes';
import { applyChanges } from './applyChanges';
import { type PullPosition, storedPullPosition } from './pullPosition';
import { dropUnreferencedProviders } from './removals';
import type { SyncContext } from './syncContext';

type PullPage = Schemas['PullResponse'];

const SYNCED_TABLES = { providers, visits, packages, revisits, issues, messages };

/** Fetches one page, and commits it together with its cursor. Resolves whether more follow. */
export async function pullNextPage({ api, database, sizes }: SyncContext): Promise<boolean> {
  const position = await storedPullPosition.read(database.reader);
  const page = await sizes.pullRows.measure(
    () => fetchPullPage(api, position.cursor, sizes.pullRows.value),
    ({ changes }) => listRowIds(changes).length,
  );
  await database.transact((transaction) => applyPage(transaction, position, page));
  return page.hasMore;
}

async function applyPage(
  transaction: Executor,
  position: PullPosition,
  page: PullPage,
): Promise<void> {
  const restartCause = page.isRestart ? 'scope_changed' : position.restartCause;
  if (page.isRestart) {
    await markRowsUnconfirmed(transaction);
  }
  if (restartCause) {
    await transaction
      .delete(unconfirmedRows)
      .where(inArray(unconfirmedRows.id, listRowIds(page.changes)));
  }
  if (page.operator) {
    await storedOperator.write(transaction, page.operator);
  }
  await applyChanges(transaction, page.changes);
  await storedPullPosition.write(transaction, {
    cursor: page.cursor,
    epoch: page.epoch,
    restartCause: page.hasMore ? restartCause : null,
  });
  if (!page.hasMore) {
    if (restartCause) {
      await dropUnreferencedProviders(transaction, transaction.select().from(unconfirmedRows));
      await transaction.delete(unconfirmedRows);
    }
    await storedLastSyncAt.write(transaction, Date.now());
    await transaction.run(sql`PRAGMA incremental_vacuum`);
  }
}

async function markRowsUnconfirmed(transaction: Executor): Promise<void> {
  await transaction.delete(unconfirmedRows);
  for (const table of Object.values(SYNCED_TABLES)) {
    await transaction
      .insert(unconfirmedRows)
      .select(transaction.select({ id: table.id }).from(table));
  }
}

function listRowIds(changes: Schemas['ChangeSet']): string[] {
  const names = Object.keys(SYNCED_TABLES) as (keyof typeof SYNCED_TABLES)[];
  return names.flatMap((name) => (changes[name] ?? []).map((row) => row.id));
}
