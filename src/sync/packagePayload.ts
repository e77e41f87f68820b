import { deleteDependentItems, listEntityItems } from '@db/repositories/queueRepository';
import type { Schemas } from '@models/apiTypes';
import { findPhoto } from '@models/media';
import type { PackageDetails } from '@models/package';
import { enqueueRecord, enqueueUploads } from './enqueue';
import type { QueueWriter } from './syncContext';

interface Submission {
  visitId: string;
  /** The time of the Submit tap. */
  queuedAt: string;
}

/**
 * Queues a submission with all its photos. With submission null, it queues a verification
 * request with only the signature.
 */
export async function enqueuePackage(
  writer: QueueWriter,
  details: Omit<PackageDetails, 'provider' | 'latestVisit'>,
  submission: Submission | null,
): Promise<void> {
  const { id, providerId, consentAt, consentNoticeVersion } = details;
  const signature = findPhoto(details.media, 'signature');
  if (!signature || !consentAt || !consentNoticeVersion) {
    throw new Error(`package ${id} cannot be queued without signed consent`);
  }
  const photos = submission ? details.media : [signature];
  const payload: Schemas['PackageUpsert'] = {
    providerId,
    visitId: submission?.visitId ?? null,
    queuedAt: submission?.queuedAt ?? null,
    bvn: details.bvn,
    nin: details.nin,
    fullName: details.fullName,
    dob: details.dob,
    cacNumber: details.cacNumber,
    categoryIds: details.categoryIds,
    consentAt,
    consentNoticeVersion,
    signatureMediaId: signature.id,
    media: photos.map((photo) => ({
      id: photo.id,
      kind: photo.kind,
      sha256: photo.sha256,
      bytes: photo.bytes,
      caption: photo.caption,
      source: photo.source,
      qualityDefect: photo.qualityDefect,
    })),
  };
  if ((await listEntityItems(writer.transaction, id)).some((item) => item.isRefused)) {
    // The photos of a refused submission must not follow a Verify now that replaces it.
    await deleteDependentItems(writer.transaction, id);
  }
  await enqueueRecord(writer, {
    entity: 'package',
    entityId: id,
    providerId,
    visitId: payload.visitId,
    payload,
  });
  await enqueueUploads(writer, id, photos);
}
