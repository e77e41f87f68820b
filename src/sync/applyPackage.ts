import { and, eq, inArray, notInArray } from 'drizzle-orm';

import type { Executor } from '@db/database';
import { deleteMediaWhere } from '@db/repositories/mediaRepository';
import { findPackage, updatePackage } from '@db/repositories/packageRepository';
import { media, mediaBlobs } from '@db/schema/media';
import { packages } from '@db/schema/packages';
import { upsertRows } from '@db/upsertRows';
import type { Media } from '@models/media';
import { isFinalState, type Package, type PackageRecord } from '@models/package';

/** Stores record beside the local copy, and replaces that copy unless it has unsent work. */
export async function applyPackageRecord(
  transaction: Executor,
  record: PackageRecord,
  isQueued: boolean,
): Promise<void> {
  const localCopy = await findPackage(transaction, record.id);
  if (!isQueued && !localCopy?.hasUnsentEdits) {
    await replaceWithServerCopy(transaction, record, localCopy);
  } else if (localCopy) {
    const hasConflict =
      localCopy.hasConflict || (!isQueued && record.version > localCopy.baseVersion);
    // The record of a decided package holds only the last 4 digits, and so must the device.
    const numbers = isFinalState(record.state) ? { bvn: record.bvn, nin: record.nin } : {};
    await updatePackage(transaction, record.id, { serverCopy: record, hasConflict, ...numbers });
  }
}

export async function replaceWithServerCopy(
  transaction: Executor,
  record: PackageRecord,
  localCopy: Package | null,
): Promise<void> {
  // On a new device, earlier approvals and rejections are not marked as unopened.
  const initialSeenVersion = isFinalState(record.state) ? record.version : 0;
  const row: Package = {
    ...record,
    noticeReadAt: localCopy?.noticeReadAt ?? record.consentAt,
    baseVersion: record.version,
    hasUnsentEdits: false,
    hasConflict: false,
    serverCopy: record,
    seenVersion: localCopy?.seenVersion ?? initialSeenVersion,
    createdAt: localCopy?.createdAt ?? record.consentAt,
  };
  await upsertRows(transaction, packages, [row]);
  await replaceMediaList(transaction, record);
  if (isFinalState(record.state)) {
    const uploadedIds = record.media.filter((item) => item.isUploaded).map((item) => item.id);
    await transaction.delete(mediaBlobs).where(inArray(mediaBlobs.mediaId, uploadedIds));
  }
}

async function replaceMediaList(transaction: Executor, record: PackageRecord): Promise<void> {
  const belongsToPackage = eq(media.packageId, record.id);
  const listedIds = record.media.map((item) => item.id);
  await deleteMediaWhere(transaction, and(belongsToPackage, notInArray(media.id, listedIds)));

  const localRows = await transaction.select().from(media).where(belongsToPackage);
  const rows = record.media.map(({ isUploaded, ...item }, index): Media => {
    const localRow = localRows.find(({ id }) => id === item.id);
    return {
      ...item,
      packageId: record.id,
      providerId: record.providerId,
      sortOrder: index,
      remoteKey: item.id,
      uploadState: isUploaded ? 'uploaded' : (localRow?.uploadState ?? 'local'),
      receivedBytes: isUploaded ? item.bytes : (localRow?.receivedBytes ?? 0),
      createdAt: localRow?.createdAt ?? record.consentAt,
    };
  });
  await upsertRows(transaction, media, rows);
}
