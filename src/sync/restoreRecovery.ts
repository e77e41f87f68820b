/** After the server was restored from a backup, queues again whatever the backup lacks. */
import { and, eq, not } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { isInList } from '@db/isInList';
import { findMedia } from '@db/repositories/mediaRepository';
import { findPackage } from '@db/repositories/packageRepository';
import { findProvider } from '@db/repositories/providerRepository';
import {
  deleteQueueItems,
  insertQueueItem,
  listEntityItems,
  listQueueItems,
} from '@db/repositories/queueRepository';
import { issues } from '@db/schema/issues';
import { messages } from '@db/schema/messages';
import { packages } from '@db/schema/packages';
import { providers } from '@db/schema/providers';
import { revisits } from '@db/schema/revisits';
import { visits } from '@db/schema/visits';
import type { Schemas } from '@models/apiTypes';
import { enqueueIssue, enqueueMessage, enqueueRevisit, enqueueVisit } from './recordPayloads';
import { requeueRowDeletion } from './restoreDeletions';
import { requeuePackage, requeueStoredPhotos } from './restorePackages';
import {
  requeueDeletionRequest,
  requeueMissingProvider,
  requeueOutdatedProvider,
} from './restoreProviders';
import type { QueueWriter } from './syncContext';
import { isUnconfirmed } from './unconfirmedRows';

/** Queues the local edits and deletions that the rows in changes lack, before those are applied. */
export async function requeueOutdatedRows(
  writer: QueueWriter,
  changes: Schemas['ChangeSet'],
): Promise<void> {
  const { transaction } = writer;
  for (const record of changes.providers ?? []) {
    const provider = await findProvider(transaction, record.id);
    if (provider && provider.updatedAt > record.updatedAt) {
      await requeueOutdatedProvider(writer, provider, record);
      await requeueDeletionRequest(writer, provider);
    }
  }
  for (const record of changes.revisits ?? []) {
    const [revisit] = await transaction.select().from(revisits).where(eq(revisits.id, record.id));
    if (!revisit) {
      await requeueRowDeletion(writer, 'revisit', record);
    } else if (
      revisit.dueAt !== record.dueAt ||
      revisit.reason !== record.reason ||
      revisit.done !== record.done
    ) {
      await enqueueRevisit(writer, revisit);
    }
  }
  for (const record of changes.packages ?? []) {
    const localCopy = await findPackage(transaction, record.id);
    if (!localCopy) {
      await requeueRowDeletion(writer, 'package', record);
    } else if (localCopy.baseVersion > record.version) {
      const isQueued = (await listEntityItems(transaction, record.id)).length > 0;
      await requeuePackage(writer, localCopy, record, isQueued);
    }
  }
}

/** Queues the rows that the pull did not deliver, ahead of the unsent work that depends on them. */
export async function requeueMissingRows(writer: QueueWriter, accountId: string): Promise<void> {
  const { transaction } = writer;
  // An upload waits for its owner wherever it is in the queue, so only records move to the end.
  const unsentItems = (await listQueueItems(transaction)).filter(({ op }) => op !== 'upload');
  const queuedIds = unsentItems.map((item) => item.entityId);
  await deleteQueueItems(transaction, unsentItems);

  const isMissingProvider = isUnconfirmed(transaction, providers.id);
  const missingProviders = await transaction.select().from(providers).where(isMissingProvider);
  for (const provider of missingProviders) {
    await requeueMissingProvider(writer, provider);
  }
  await requeueMissingRecords(writer, accountId, queuedIds);
  const isMissingPackage = isUnconfirmed(transaction, packages.id);
  for (const localCopy of await transaction.select().from(packages).where(isMissingPackage)) {
    await requeuePackage(writer, localCopy, null, queuedIds.includes(localCopy.id));
  }

  for (const item of unsentItems) {
    await insertQueueItem(transaction, { ...item, sequence: undefined });
  }
  // These go last, so that a request that is still queued, with its note, arrives first.
  for (const provider of missingProviders) {
    await requeueDeletionRequest(writer, provider);
  }
  await requeueStoredPhotos(writer);
}

/** Skips the rows in queuedIds, because an item of these entities holds the whole row. */
async function requeueMissingRecords(
  writer: QueueWriter,
  accountId: string,
  queuedIds: string[],
): Promise<void> {
  const { transaction } = writer;
  const isMissing = (idColumn: SQLiteColumn) =>
    and(isUnconfirmed(transaction, idColumn), not(isInList(idColumn, queuedIds)));

  const isMissingVisit = and(isMissing(visits.id), eq(visits.agentId, accountId));
  for (const visit of await transaction.select().from(visits).where(isMissingVisit)) {
    await enqueueVisit(writer, visit);
  }
  for (const revisit of await transaction.select().from(revisits).where(isMissing(revisits.id))) {
    await enqueueRevisit(writer, revisit);
  }
  for (const issue of await transaction.select().from(issues).where(isMissing(issues.id))) {
    const photo = issue.mediaId ? await findMedia(transaction, issue.mediaId) : null;
    await enqueueIssue(writer, issue, photo);
  }
  const missingMessages = await transaction
    .select()
    .from(messages)
    .where(and(isMissing(messages.id), eq(messages.senderId, accountId)))
    .orderBy(messages.sequence);
  for (const message of missingMessages) {
    await enqueueMessage(writer, message);
  }
}
