import { ApiError, NetworkError } from '@api/errors';
import { type Executor, isStorageFullError } from '@db/database';
import { updateQueueItem } from '@db/repositories/queueRepository';
import type { Schemas } from '@models/apiTypes';
import { computeBackoffMs, type QueueItem, type SyncFailure } from '@models/queue';
import { logError } from '@utils/errors';

export function convertErrorResponse({ code, fields }: Schemas['ErrorResponse']): SyncFailure {
  return { code, field: fields[0]?.field ?? null, at: Date.now() };
}

export function convertError(error: unknown): SyncFailure {
  if (error instanceof ApiError) {
    return convertErrorResponse(error.body);
  }
  if (error instanceof NetworkError) {
    return { code: error.isTimeout ? 'timeout' : 'unreachable', field: null, at: Date.now() };
  }
  return {
    code: isStorageFullError(error) ? 'storage_full' : 'unexpected',
    field: null,
    at: Date.now(),
  };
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

/** Logs a defect, which the agent sees only as "Something went wrong". */
export function logUnexpectedError(error: unknown): void {
  if (convertError(error).code === 'unexpected') {
    logError('sync', error);
  }
}
