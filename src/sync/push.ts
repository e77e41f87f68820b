import { postPushBatch } from '@api/endpoints/sync';
import type { Executor } from '@db/database';
import { findPackage } from '@db/repositories/packageRepository';
import { listQueueItems, updateQueueItem } from '@db/repositories/queueRepository';
import type { Schemas } from '@models/apiTypes';
import type { QueueItem } from '@models/queue';
import { sumBy } from '@utils/collections';
import { getCurrentTimestamp } from '@utils/time';
import { scheduleRetry } from './failures';
import { storedPullPosition } from './pullPosition';
import { applyPushResults } from './pushResults';
import { selectPushBatch } from './selectItems';
import type { SyncContext } from './syncContext';

/** Sends one batch. Resolves false when no item was due, or when a pull must come first. */
export async function pushNextBatch({
  api,
  crypto,
  database,
  sizes,
}: SyncContext): Promise<boolean> {
  const { epoch, restartCause } = await storedPullPosition.read(database.reader);
  if (restartCause === 'server_restored') {
    return false;
  }
  const batch = await database.transact((transaction) =>
    startAttempt(transaction, sizes.pushBytes.value),
  );
  if (batch.length === 0) {
    return false;
  }
  try {
    const request = { epoch, deviceTime: getCurrentTimestamp(), items: batch.map(toPushItem) };
    const { results } = await sizes.pushBytes.measure(
      () => postPushBatch(api, request),
      () => sumBy(batch, (item) => item.sizeBytes),
    );
    await database.transact((transaction) => applyPushResults({ transaction, crypto }, results));
    return results.length > 0;
  } catch (error) {
    await database.transact(async (transaction) => {
      for (const item of batch) {
        await scheduleRetry(transaction, item, error);
      }
    });
    throw error;
  }
}

/** Commits the attempt before the request, so that no edit can change an item that is in flight. */
async function startAttempt(transaction: Executor, maxBytes: number): Promise<QueueItem[]> {
  const batch: QueueItem[] = [];
  for (const item of selectPushBatch(await listQueueItems(transaction), Date.now(), maxBytes)) {
    const changes = {
      attempts: item.attempts + 1,
      version: item.version ?? (await getNextVersion(transaction, item)),
    };
    await updateQueueItem(transaction, item.id, changes);
    batch.push({ ...item, ...changes });
  }
  return batch;
}

async function getNextVersion(transaction: Executor, item: QueueItem): Promise<number | null> {
  const localPackage =
    item.entity === 'package' ? await findPackage(transaction, item.entityId) : null;
  return localPackage && localPackage.baseVersion + 1;
}

function toPushItem({
  id,
  entity,
  entityId,
  op,
  version,
  payload,
}: QueueItem): Schemas['PushItem'] {
  if (entity === 'media' || op === 'upload') {
    throw new Error(`queue item ${id} is an upload; expected a record`);
  }
  return { id, entity, entityId, op, version, payload };
}
