import { sql } from 'drizzle-orm';

import { fetchPullPage } from '@api/endpoints/sync';
import { storedLastSyncAt, storedOperator } from '@db/repositories/profileRepository';
import { providers } from '@db/schema/providers';
import type { Schemas } from '@models/apiTypes';
import { applyChanges } from './applyChanges';
import { type PullPosition, storedPullPosition } from './pullPosition';
import { dropUnreferencedProviders } from './removals';
import { requeueMissingRows, requeueOutdatedRows } from './restoreRecovery';
import type { QueueWriter, SyncContext } from './syncContext';
import {
  clearUnconfirmedRows,
  confirmRows,
  isUnconfirmed,
  listRowIds,
  markAllRowsUnconfirmed,
} from './unconfirmedRows';

type PullPage = Schemas['PullResponse'];
type RestartCause = PullPosition['restartCause'];

/** Fetches one page, and commits it together with its cursor. Resolves whether more follow. */
export async function pullNextPage({
  accountId,
  api,
  crypto,
  database,
  sizes,
}: SyncContext): Promise<boolean> {
  const position = await storedPullPosition.read(database.reader);
  const page = await sizes.pullRows.measure(
    () => fetchPullPage(api, position.cursor, sizes.pullRows.value),
    ({ changes }) => listRowIds(changes).length,
  );
  return database.transact(async (transaction) => {
    // Discarding a refused item resets the cursor, which this page must not undo.
    if ((await storedPullPosition.read(transaction)).cursor !== position.cursor) {
      return true;
    }
    const restartCause = getRestartCause(position, page);
    await applyPage({ transaction, crypto }, page, restartCause);
    if (!page.hasMore) {
      await completePull({ transaction, crypto }, accountId, restartCause);
    }
    return page.hasMore;
  });
}

function getRestartCause(position: PullPosition, page: PullPage): RestartCause {
  if (position.epoch !== null && position.epoch !== page.epoch) {
    return 'server_restored';
  }
  return position.restartCause ?? (page.isRestart ? 'scope_changed' : null);
}

async function applyPage(
  writer: QueueWriter,
  page: PullPage,
  restartCause: RestartCause,
): Promise<void> {
  const { transaction } = writer;
  if (page.isRestart) {
    await markAllRowsUnconfirmed(transaction);
  }
  if (restartCause) {
    await confirmRows(transaction, page.changes);
  }
  if (restartCause === 'server_restored') {
    await requeueOutdatedRows(writer, page.changes);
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
}

async function completePull(
  writer: QueueWriter,
  accountId: string,
  restartCause: RestartCause,
): Promise<void> {
  const { transaction } = writer;
  if (restartCause === 'server_restored') {
    await requeueMissingRows(writer, accountId);
  } else if (restartCause === 'scope_changed') {
    await dropUnreferencedProviders(transaction, isUnconfirmed(transaction, providers.id));
  }
  await clearUnconfirmedRows(transaction);
  await storedLastSyncAt.write(transaction, Date.now());
  // Returns the pages of deleted photos to the file system.
  await transaction.run(sql`PRAGMA incremental_vacuum`);
}
