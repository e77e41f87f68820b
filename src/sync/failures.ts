import { ApiError, NetworkError } from '@api/errors';
import type { Executor } from '@db/database';
import { updateQueueItem } from '@db/repositories/queueRepository';
import { computeBackoffMs, type QueueItem, type SyncFailure } from '@models/queue';
import { isStorageFullError } from '@utils/errors';

function getErrorCode(error: unknown): string {
  if (error instanceof ApiError) {
    return error.body.code;
  }
  if (error instanceof NetworkError) {
    return error.isTimeout ? 'timeout' : 'unreachable';
  }
  return isStorageFullError(error) ? 'storage_full' : 'unexpected';
}

export function convertError(error: unknown): SyncFailure {
  return { code: getErrorCode(error), at: Date.now() };
}

/** item.attempts must include the attempt that failed. */
export function scheduleRetry(
  transaction: Executor,
  item: QueueItem,
  error: unknown,
): Promise<void> {
  return updateQueueItem(transaction, item.id, {
    attempts: item.attempts,
    lastError: convertError(error),
    nextTryAt: Date.now() + computeBackoffMs(item.attempts),
  });
}
