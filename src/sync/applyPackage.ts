import type { Executor } from '@db/database';
import { isInList } from '@db/isInList';
import { deleteMedia } from '@db/repositories/mediaRepository';
import { updatePackage } from '@db/repositories/packageRepository';
import { media, mediaBlobs } from '@db/schema/media';
import { packages } from '@db/schema/packages';
import { upsertRows } from '@db/upsertRows';
import type { Media } from '@models/media';
import { isFinalState, type Package, type PackageRecord } from '@models/package';

interface Replacement {
  record: PackageRecord;
  localCopy: Package | undefined;
}

const getId = ({ id }: { id: string }) => id;

/** Stores each record beside the local copy, and replaces that copy unless it has unsent work. */
export async function applyPackageRecords(
  transaction: Executor,
  records: PackageRecord[],
  queuedIds: Set<string>,
): Promise<void> {
  const localRows = await transaction
    .select()
    .from(packages)
    .where(isInList(packages.id, records.map(getId)));
  const localCopies = new Map(localRows.map((row) => [row.id, row]));
  const replacements: Replacement[] = [];
  for (const record of records) {
    const localCopy = localCopies.get(record.id);
    const isQueued = queuedIds.has(record.id);
    if (!isQueued && !localCopy?.hasUnsentEdits) {
      replacements.push({ record, localCopy });
    } else if (localCopy) {
      const hasConflict =
        localCopy.hasConflict || (!isQueued && record.version > localCopy.baseVersion);
      // The record of a decided package holds only the last 4 digits, and so must the device.
      const numbers = isFinalState(record.state) ? { bvn: record.bvn, nin: record.nin } : {};
      await updatePackage(transaction, record.id, { serverCopy: record, hasConflict, ...numbers });
    }
  }
  await replaceLocalCopies(transaction, replacements);
}

export function replaceWithServerCopy(
  transaction: Executor,
  record: PackageRecord,
  localCopy: Package,
): Promise<void> {
  return replaceLocalCopies(transaction, [{ record, localCopy }]);
}

async function replaceLocalCopies(
  transaction: Executor,
  replacements: Replacement[],
): Promise<void> {
  const records = replacements.map(({ record }) => record);
  await upsertRows(transaction, packages, replacements.map(buildPackageRow));
  await replaceMediaLists(transaction, records);
  const finishedPhotos = records
    .filter(({ state }) => isFinalState(state))
    .flatMap((record) => record.media.filter((item) => item.isUploaded));
  await transaction
    .delete(mediaBlobs)
    .where(isInList(mediaBlobs.mediaId, finishedPhotos.map(getId)));
}

function buildPackageRow({ record, localCopy }: Replacement): Package {
  const { id, providerId, state, bvn, nin, fullName, dob, cacNumber, categoryIds } = record;
  // On a new device, earlier approvals and rejections are not marked as unopened.
  const initialSeenVersion = isFinalState(state) ? record.version : 0;
  return {
    id,
    providerId,
    state,
    bvn,
    nin,
    fullName,
    dob,
    cacNumber,
    categoryIds,
    consentAt: record.consentAt,
    consentNoticeVersion: record.consentNoticeVersion,
    noticeReadAt: localCopy?.noticeReadAt ?? record.consentAt,
    baseVersion: record.version,
    hasUnsentEdits: false,
    hasConflict: false,
    serverCopy: record,
    seenVersion: localCopy?.seenVersion ?? initialSeenVersion,
    createdAt: localCopy?.createdAt ?? record.consentAt,
    updatedAt: record.updatedAt,
  };
}

async function replaceMediaLists(transaction: Executor, records: PackageRecord[]): Promise<void> {
  const { id, uploadState, receivedBytes, createdAt } = media;
  const localRows = await transaction
    .select({ id, uploadState, receivedBytes, createdAt })
    .from(media)
    .where(isInList(media.packageId, records.map(getId)));
  const localRowsById = new Map(localRows.map((row) => [row.id, row]));
  const rows = records.flatMap((record) =>
    record.media.map((item, index): Media => ({
      ...item,
      packageId: record.id,
      providerId: record.providerId,
      sortOrder: index,
      remoteKey: item.id,
      uploadState: 'local',
      receivedBytes: 0,
      createdAt: record.consentAt,
      ...localRowsById.get(item.id),
      ...(item.isUploaded && { uploadState: 'uploaded', receivedBytes: item.bytes }),
    })),
  );
  const listedIds = new Set(rows.map(getId));
  await deleteMedia(
    transaction,
    localRows.map(getId).filter((mediaId) => !listedIds.has(mediaId)),
  );
  await upsertRows(transaction, media, rows);
}
