/** Decides which queue items can be sent now. Both functions take the queue oldest first. */
import { isDue, type QueueItem } from '@models/queue';

const MAX_BATCH_ITEM_COUNT = 50;

/** A dependant may share a batch with its parent; two items of one row may not. */
export function selectPushBatch(queue: QueueItem[], now: number, maxBytes: number): QueueItem[] {
  const batch: QueueItem[] = [];
  const blockedIds = new Set<string>();
  let isMessageWaiting = false;
  let batchBytes = 0;
  for (const item of queue.filter(({ op }) => op !== 'upload')) {
    const isBlocked =
      !isDue(item, now) ||
      // The server orders a thread by arrival, so no message may overtake an earlier one.
      (item.entity === 'message' && isMessageWaiting) ||
      [item.entityId, ...item.dependencyIds].some((id) => blockedIds.has(id)) ||
      batch.some(({ entityId }) => entityId === item.entityId);
    if (isBlocked) {
      blockedIds.add(item.entityId);
      isMessageWaiting ||= item.entity === 'message' && !item.isRefused;
      continue;
    }
    batchBytes += item.sizeBytes;
    if (batch.length === MAX_BATCH_ITEM_COUNT || (batch.length > 0 && batchBytes > maxBytes)) {
      break;
    }
    batch.push(item);
  }
  return batch;
}

export function selectDueUploads(queue: QueueItem[], now: number): QueueItem[] {
  const queuedIds = new Set(queue.map((item) => item.entityId));
  return queue.filter(
    (item) =>
      item.op === 'upload' &&
      isDue(item, now) &&
      !item.dependencyIds.some((id) => queuedIds.has(id)),
  );
}
