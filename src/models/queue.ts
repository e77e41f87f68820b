import { MINUTE_MS, SECOND_MS } from '@utils/time';
import type { Schemas } from './apiTypes';

export type QueueEntity = Schemas['PushEntity'] | 'media';
export type QueuePayload = NonNullable<Schemas['PushItem']['payload']>;

export interface SyncFailure {
  /** The API's error code, or `timeout`, `unreachable`, `storage_full` or `unexpected`. */
  code: string;
  /** Epoch milliseconds. */
  at: number;
}

export interface QueueItem {
  sequence: number;
  /** The idempotency key. */
  id: string;
  entity: QueueEntity;
  entityId: string;
  op: 'upsert' | 'delete' | 'upload';
  payload: QueuePayload | null;
  /** The package version, assigned at the first attempt. */
  version: number | null;
  providerId: string | null;
  /** The ids of the rows that the server must have before this item. */
  dependencyIds: string[];
  sizeBytes: number;
  attempts: number;
  hashMismatchCount: number;
  isRefused: boolean;
  lastError: SyncFailure | null;
  /** Epoch milliseconds; 0 when the item is due at once. */
  nextTryAt: number;
  createdAt: string;
}

export const MIN_BACKOFF_MS = 30 * SECOND_MS;
const MAX_BACKOFF_MS = 30 * MINUTE_MS;
const BACKOFF_SCHEDULE_MS = [MIN_BACKOFF_MS, 2 * MINUTE_MS, 10 * MINUTE_MS];

export function computeBackoffMs(attemptCount: number): number {
  return BACKOFF_SCHEDULE_MS[attemptCount - 1] ?? MAX_BACKOFF_MS;
}

/** A remaining delay above the maximum means that the clock was set back, so the item is due. */
export function isDue(item: QueueItem, now: number): boolean {
  const remainingMs = item.nextTryAt - now;
  return !item.isRefused && (remainingMs <= 0 || remainingMs > MAX_BACKOFF_MS);
}

/** The server cannot have applied an item that was never attempted or was refused. */
export function isReplaceable(item: QueueItem): boolean {
  return item.attempts === 0 || item.isRefused;
}

/** A cancelled upsert is replayed without its payload, only to settle its outcome. */
export function isCancelled(item: QueueItem): boolean {
  return item.op === 'upsert' && item.payload === null;
}
