import { and, eq, inArray, ne, notExists, type SQL } from 'drizzle-orm';

import type { Executor } from '@db/database';
import { isInList } from '@db/isInList';
import { media, mediaBlobs } from '@db/schema/media';
import { queueItems } from '@db/schema/queue';
import type { EncodedPhoto, Media } from '@models/media';

export async function findMedia(executor: Executor, mediaId: string): Promise<Media | null> {
  const [row] = await executor.select().from(media).where(eq(media.id, mediaId));
  return row ?? null;
}

/** Resolves null when the photo is only on the server. */
export async function findMediaBytes(
  executor: Executor,
  mediaId: string,
  variant: keyof EncodedPhoto,
): Promise<Uint8Array | null> {
  const [row] = await executor
    .select({ bytes: mediaBlobs[variant] })
    .from(mediaBlobs)
    .where(eq(mediaBlobs.mediaId, mediaId));
  return row?.bytes ?? null;
}

export async function hasMediaBytes(executor: Executor, mediaId: string): Promise<boolean> {
  return (await executor.$count(mediaBlobs, eq(mediaBlobs.mediaId, mediaId))) > 0;
}

/** Resolves the media ids of the profile photos whose bytes are stored, by provider id. */
export async function listStoredProfilePhotoIds(
  executor: Executor,
): Promise<Record<string, string>> {
  const rows = await executor
    .select({ providerId: media.providerId, id: media.id })
    .from(mediaBlobs)
    .innerJoin(media, eq(media.id, mediaBlobs.mediaId))
    .where(eq(media.kind, 'profile'));
  return Object.fromEntries(rows.map((row) => [row.providerId, row.id]));
}

/** photo is null when its bytes are only on the server. */
export async function insertMedia(
  transaction: Executor,
  row: Media,
  photo: EncodedPhoto | null,
): Promise<void> {
  await transaction.insert(media).values(row);
  if (photo) {
    const { content, thumbnail } = photo;
    await transaction.insert(mediaBlobs).values({ mediaId: row.id, content, thumbnail });
  }
}

export async function updateMedia(
  transaction: Executor,
  mediaId: string,
  changes: Partial<Media>,
): Promise<void> {
  await transaction.update(media).set(changes).where(eq(media.id, mediaId));
}

/** Deletes the matching rows with their bytes and their queued uploads. */
export async function deleteMediaWhere(
  transaction: Executor,
  condition: SQL | undefined,
): Promise<void> {
  const mediaIds = transaction.select({ id: media.id }).from(media).where(condition);
  await transaction.delete(queueItems).where(inArray(queueItems.entityId, mediaIds));
  await transaction.delete(media).where(condition);
}

export function deleteMedia(transaction: Executor, mediaIds: string[]): Promise<void> {
  return deleteMediaWhere(transaction, isInList(media.id, mediaIds));
}

/** Deletes the package's photos whose bytes are neither on this device nor on the server. */
export function deleteUnavailableMedia(transaction: Executor, packageId: string): Promise<void> {
  const blob = transaction
    .select({ mediaId: mediaBlobs.mediaId })
    .from(mediaBlobs)
    .where(eq(mediaBlobs.mediaId, media.id));
  return deleteMediaWhere(
    transaction,
    and(eq(media.packageId, packageId), ne(media.uploadState, 'uploaded'), notExists(blob)),
  );
}
