/** The packages and photos part of the recovery from a server restore. */
import { and, eq, getTableColumns } from 'drizzle-orm';

import { updateMedia } from '@db/repositories/mediaRepository';
import { updatePackage } from '@db/repositories/packageRepository';
import { issues } from '@db/schema/issues';
import { media, mediaBlobs } from '@db/schema/media';
import { isFinalState, type Package, type PackageRecord } from '@models/package';
import { enqueueUploads } from './enqueue';
import { enqueuePackage } from './packagePayload';
import { detachFromServer } from './removals';
import type { QueueWriter } from './syncContext';

/** restoredRecord is the restored server's older copy, or null when it has none. */
export async function requeuePackage(
  writer: QueueWriter,
  localCopy: Package,
  restoredRecord: PackageRecord | null,
  isQueued: boolean,
): Promise<void> {
  const { transaction } = writer;
  const { id, serverCopy: lostRecord } = localCopy;
  if (!restoredRecord && !isQueued && localCopy.state === 'draft') {
    await detachFromServer(transaction, id);
    return;
  }
  const version = restoredRecord?.version ?? 0;
  await updatePackage(transaction, id, {
    baseVersion: version,
    seenVersion: version,
    serverCopy: restoredRecord,
  });

  const isSubmissionLost =
    lostRecord?.submittedAt && lostRecord.submittedAt !== restoredRecord?.submittedAt;
  const checkIn = lostRecord?.events.filter((event) => event.kind === 'checked_in').at(-1);
  if (isQueued || localCopy.hasUnsentEdits || !isSubmissionLost || !lostRecord.visitId) {
    return;
  }
  if (isFinalState(lostRecord.state)) {
    // The device deleted the photos and the numbers at the decision, so the agent must redo them.
    await detachFromServer(transaction, id);
    await updatePackage(transaction, id, {
      state: 'draft',
      hasUnsentEdits: true,
      baseVersion: version,
      bvn: '',
      nin: '',
    });
    return;
  }
  const photos = await transaction
    .select()
    .from(media)
    .where(eq(media.packageId, id))
    .orderBy(media.sortOrder);
  // The time of the Submit tap is not kept; the check-in's time satisfies the 7-day rule as it did.
  await enqueuePackage(
    writer,
    { ...localCopy, media: photos },
    { visitId: lostRecord.visitId, queuedAt: checkIn?.at ?? lostRecord.consentAt },
  );
  await updatePackage(transaction, id, { state: 'queued' });
}

/** Offers every uploaded photo that is still on the device. The server skips those that it has. */
export async function requeueStoredPhotos(writer: QueueWriter): Promise<void> {
  const photos = await writer.transaction
    .select({ ...getTableColumns(media), issueId: issues.id })
    .from(media)
    .innerJoin(mediaBlobs, and(eq(mediaBlobs.mediaId, media.id), eq(media.uploadState, 'uploaded')))
    .leftJoin(issues, eq(issues.mediaId, media.id));
  for (const photo of photos) {
    const ownerId = photo.packageId ?? photo.issueId;
    if (ownerId) {
      const changes = { uploadState: 'local', receivedBytes: 0 } as const;
      await updateMedia(writer.transaction, photo.id, changes);
      await enqueueUploads(writer, ownerId, [{ ...photo, ...changes }]);
    }
  }
}
