import type { Executor } from '@db/database';
import { hasMediaBytes } from '@db/repositories/mediaRepository';
import {
  deleteQueueItems,
  insertQueueItem,
  listEntityItems,
  updateQueueItem,
} from '@db/repositories/queueRepository';
import type { Schemas } from '@models/apiTypes';
import type { Media } from '@models/media';
import type { ProviderUpsert } from '@models/provider';
import { isReplaceable, type QueueItem, type QueuePayload } from '@models/queue';
import { getCurrentTimestamp } from '@utils/time';
import type { QueueWriter } from './syncContext';

interface RecordChange {
  entity: Schemas['PushEntity'];
  entityId: string;
  /** Null queues a delete. */
  payload: QueuePayload | null;
  /** The provider that the row belongs to; the item depends on it. */
  providerId: string | null;
  visitId?: string | null;
}

export async function removeReplaceableItems(
  transaction: Executor,
  entityId: string,
): Promise<QueueItem[]> {
  const items = (await listEntityItems(transaction, entityId)).filter(isReplaceable);
  await deleteQueueItems(transaction, items);
  return items;
}

/** Makes a refused item due again. The server would replay the refusal under the old id. */
export function renewItem({ transaction, crypto }: QueueWriter, item: QueueItem): Promise<void> {
  return updateQueueItem(transaction, item.id, {
    id: crypto.generateUuid(),
    version: null,
    attempts: 0,
    hashMismatchCount: 0,
    isRefused: false,
    lastError: null,
    nextTryAt: 0,
  });
}

function insertRecordItem(
  { transaction, crypto }: QueueWriter,
  { visitId, ...change }: RecordChange,
  replacedItem?: QueueItem,
): Promise<void> {
  const parentIds = [change.providerId, visitId].filter((id) => typeof id === 'string');
  return insertQueueItem(transaction, {
    ...change,
    id: crypto.generateUuid(),
    op: change.payload ? 'upsert' : 'delete',
    dependencyIds: parentIds.filter((id) => id !== change.entityId),
    sizeBytes: JSON.stringify(change).length,
    sequence: replacedItem?.sequence,
    createdAt: replacedItem?.createdAt ?? getCurrentTimestamp(),
  });
}

/** Queues the whole state of a row, after the items of the rows that it refers to. */
export async function enqueueRecord(writer: QueueWriter, change: RecordChange): Promise<void> {
  await removeReplaceableItems(writer.transaction, change.entityId);
  await insertRecordItem(writer, change);
}

/** Queues changed provider fields. A merged item keeps its position, ahead of its dependants. */
export async function enqueueProvider(
  writer: QueueWriter,
  providerId: string,
  upsert: ProviderUpsert,
): Promise<void> {
  const replacedItems = await removeReplaceableItems(writer.transaction, providerId);
  const payload = [...replacedItems.map((item) => item.payload as ProviderUpsert), upsert].reduce(
    (earlier, later) => ({
      ...later,
      ...earlier,
      changes: { ...earlier.changes, ...later.changes },
    }),
  );
  await insertRecordItem(
    writer,
    { entity: 'provider', entityId: providerId, providerId, payload },
    replacedItems[0],
  );
}

/**
 * Queues the photos that this device has and the server lacks. They wait for ownerId, their
 * package or issue.
 */
export async function enqueueUploads(
  { transaction, crypto }: QueueWriter,
  ownerId: string,
  photos: Media[],
): Promise<void> {
  for (const photo of photos.filter((item) => item.uploadState !== 'uploaded')) {
    const existingItems = await listEntityItems(transaction, photo.id);
    const isQueued = existingItems.some((item) => !item.isRefused);
    if (!isQueued && (await hasMediaBytes(transaction, photo.id))) {
      await deleteQueueItems(transaction, existingItems);
      await insertQueueItem(transaction, {
        id: crypto.generateUuid(),
        entity: 'media',
        entityId: photo.id,
        op: 'upload',
        providerId: photo.providerId,
        dependencyIds: [ownerId],
        sizeBytes: photo.bytes,
        createdAt: getCurrentTimestamp(),
      });
    }
  }
}
