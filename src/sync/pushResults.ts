import type { Executor } from '@db/database';
import { updatePackage } from '@db/repositories/packageRepository';
import {
  deleteDependentItems,
  deleteEntityItems,
  deleteQueueItems,
  listEntityItems,
  listQueueItems,
  updateQueueItem,
} from '@db/repositories/queueRepository';
import type { Schemas } from '@models/apiTypes';
import type { ProviderUpsert } from '@models/provider';
import { isCancelled, type QueueItem } from '@models/queue';
import { applyChanges } from './applyChanges';
import { enqueueProvider, renewItem } from './enqueue';
import { eraseProvider } from './removals';
import { recordDeletion } from './restoreDeletions';
import type { QueueWriter } from './syncContext';

type PushResult = Schemas['PushResult'];

export async function applyPushResults(writer: QueueWriter, results: PushResult[]): Promise<void> {
  const { transaction } = writer;
  const itemsById = new Map((await listQueueItems(transaction)).map((item) => [item.id, item]));
  const refusedIds = new Set<string>();
  for (const result of results) {
    // The agent may have discarded the item while it was in flight.
    const item = itemsById.get(result.id);
    if (!item) {
      continue;
    }
    if (result.status === 'applied') {
      await completeItem(transaction, item);
    } else if (result.status === 'erased') {
      await eraseProvider(transaction, item.providerId ?? item.entityId);
    } else if (isCancelled(item)) {
      await deleteQueueItems(transaction, [item]);
    } else if (result.status === 'stale') {
      await markConflict(transaction, item.entityId);
    } else {
      const isParentRefused = item.dependencyIds.some((id) => refusedIds.has(id));
      await (isParentRefused ? renewItem(writer, item) : refuseItem(writer, item, result));
      refusedIds.add(item.entityId);
    }
    await applyChanges(transaction, result.current);
  }
}

async function completeItem(transaction: Executor, item: QueueItem): Promise<void> {
  await deleteQueueItems(transaction, [item]);
  if (item.op === 'delete') {
    await recordDeletion(transaction, item.entityId);
  } else if (item.version !== null) {
    await updatePackage(transaction, item.entityId, { baseVersion: item.version });
  }
}

/** Keeps the local copy and its photos, unsent, until the agent dismisses the conflict. */
async function markConflict(transaction: Executor, packageId: string): Promise<void> {
  await deleteEntityItems(transaction, packageId);
  await deleteDependentItems(transaction, packageId);
  await updatePackage(transaction, packageId, {
    state: 'draft',
    hasConflict: true,
    hasUnsentEdits: true,
  });
}

/** A later edit of the row replaces the refused item, as if it had been made after the refusal. */
async function supersedeItem(writer: QueueWriter, item: QueueItem): Promise<void> {
  if (item.entity === 'provider') {
    // A provider item holds only some fields, so the two items are merged.
    const { territoryId } = item.payload as ProviderUpsert;
    await enqueueProvider(writer, item.entityId, { territoryId, changes: {} });
  } else {
    await deleteQueueItems(writer.transaction, [item]);
  }
}

async function refuseItem(
  writer: QueueWriter,
  item: QueueItem,
  { error }: PushResult,
): Promise<void> {
  const { transaction } = writer;
  await updateQueueItem(transaction, item.id, {
    isRefused: true,
    lastError: error && { code: error.code, at: Date.now() },
  });
  const hasLaterItem = (await listEntityItems(transaction, item.entityId)).length > 1;
  if (hasLaterItem) {
    await supersedeItem(writer, item);
  } else if (item.entity === 'package') {
    await updatePackage(transaction, item.entityId, { state: 'draft', hasUnsentEdits: true });
  }
}
