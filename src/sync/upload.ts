import { eq, ne } from 'drizzle-orm';

import { postMedia, putMediaPart } from '@api/endpoints/media';
import { hasStatus, NetworkError } from '@api/errors';
import type { Executor } from '@db/database';
import { findMedia, findMediaBytes, updateMedia } from '@db/repositories/mediaRepository';
import {
  deleteQueueItems,
  listQueueItems,
  updateQueueItem,
} from '@db/repositories/queueRepository';
import { media } from '@db/schema/media';
import { queueItems } from '@db/schema/queue';
import type { Schemas } from '@models/apiTypes';
import type { Media } from '@models/media';
import type { QueueItem } from '@models/queue';
import { logUnexpectedError } from '@utils/errors';
import { scheduleRetry } from './failures';
import { eraseProvider } from './removals';
import { selectDueUploads } from './selectItems';
import type { SyncContext } from './syncContext';

type UploadStatus = Schemas['UploadStatus'];

/** Shared by the concurrent uploads of one sync. */
export interface UploadTracker {
  /** The server's latest answer for each media id. */
  statuses: Map<string, UploadStatus>;
  activeMediaIds: Set<string>;
}

type UploadOutcome = 'idle' | 'sent' | 'failed';

const MAX_HASH_MISMATCH_COUNT = 3;

/** Sends one part of the next photo. A failure is recorded on the item and blocks no other. */
export async function uploadNextPart(
  context: SyncContext,
  { statuses, activeMediaIds }: UploadTracker,
): Promise<UploadOutcome> {
  const { database } = context;
  const uploads = await listDueUploads(database.reader);
  const upload = uploads.find(({ photo }) => !activeMediaIds.has(photo.id));
  if (!upload) {
    return 'idle';
  }
  const { item, photo } = upload;
  activeMediaIds.add(photo.id);
  try {
    const status = await sendPart(
      context,
      photo,
      statuses.get(photo.id) ?? (await registerPhoto(context, photo)),
    );
    statuses.set(photo.id, status);
    await database.transact((transaction) => recordProgress(transaction, item, status));
    return 'sent';
  } catch (error) {
    statuses.delete(photo.id);
    await database.transact((transaction) => recordFailure(transaction, item, error));
    return 'failed';
  } finally {
    activeMediaIds.delete(photo.id);
  }
}

/** Signatures go first: verification waits for them while the agent stands with the provider. */
async function listDueUploads(executor: Executor): Promise<{ item: QueueItem; photo: Media }[]> {
  const dueIds = new Set(
    selectDueUploads(await listQueueItems(executor), Date.now()).map((item) => item.id),
  );
  const uploads = await executor
    .select({ item: queueItems, photo: media })
    .from(queueItems)
    .innerJoin(media, eq(media.id, queueItems.entityId))
    .orderBy(ne(media.kind, 'signature'), queueItems.sequence);
  return uploads.filter(({ item }) => dueIds.has(item.id));
}

function registerPhoto(
  { api }: SyncContext,
  { id, kind, sha256, bytes, providerId }: Media,
): Promise<UploadStatus> {
  return postMedia(api, { id, kind, sha256, bytes, providerId });
}

async function sendPart(
  context: SyncContext,
  photo: Media,
  status: UploadStatus,
): Promise<UploadStatus> {
  if (status.receivedBytes === photo.bytes) {
    return status;
  }
  const content = await findMediaBytes(context.database.reader, photo.id, 'content');
  if (!content) {
    throw new Error(`media ${photo.id} has no content on this device`);
  }
  const { uploadBytes } = context.sizes;
  try {
    return await uploadBytes.measure(
      () => putMediaPart(context.api, status, content, uploadBytes.value),
      ({ receivedBytes }) => receivedBytes - status.receivedBytes,
    );
  } catch (error) {
    // The server keeps the bytes of an interrupted request, and progress needs no backoff.
    const latestStatus =
      error instanceof NetworkError ? await registerPhoto(context, photo) : status;
    if (latestStatus.receivedBytes > status.receivedBytes) {
      return latestStatus;
    }
    throw error;
  }
}

async function recordProgress(
  transaction: Executor,
  item: QueueItem,
  { receivedBytes, remoteKey }: UploadStatus,
): Promise<void> {
  const isComplete = receivedBytes === item.sizeBytes;
  await updateMedia(transaction, item.entityId, {
    receivedBytes,
    remoteKey,
    uploadState: isComplete ? 'uploaded' : 'uploading',
  });
  if (isComplete) {
    await deleteQueueItems(transaction, [item]);
  } else if (item.lastError) {
    await updateQueueItem(transaction, item.id, { attempts: 0, lastError: null });
  }
}

async function recordFailure(
  transaction: Executor,
  item: QueueItem,
  error: unknown,
): Promise<void> {
  if (item.providerId && hasStatus(error, 410)) {
    await eraseProvider(transaction, item.providerId);
    return;
  }
  // A retake or a withdrawal of consent can delete the photo during its upload.
  if (!(await findMedia(transaction, item.entityId))) {
    return;
  }
  logUnexpectedError('sync', error);
  await scheduleRetry(transaction, { ...item, attempts: item.attempts + 1 }, error);
  if (hasStatus(error, 403, 413, 422)) {
    const isHashMismatch = error.body.code === 'hash_mismatch';
    const hashMismatchCount = item.hashMismatchCount + Number(isHashMismatch);
    const isRefused = !isHashMismatch || hashMismatchCount >= MAX_HASH_MISMATCH_COUNT;
    await updateQueueItem(transaction, item.id, { hashMismatchCount, isRefused });
    await updateMedia(transaction, item.entityId, {
      receivedBytes: 0,
      uploadState: isRefused ? 'failed' : 'local',
    });
  }
}
