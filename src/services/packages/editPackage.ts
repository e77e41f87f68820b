/** Edits to a draft. They stay on the device until Verify now or Submit. */
import type { Executor } from '@db/database';
import {
  deleteMedia,
  deleteUnavailableMedia,
  findMediaBytes,
  insertMedia,
  updateMedia,
} from '@db/repositories/mediaRepository';
import { findPackageDetails, updatePackage } from '@db/repositories/packageRepository';
import { MAX_PORTFOLIO_COUNT } from '@models/checklist';
import type { EncodedPhoto, Media, NewPhoto } from '@models/media';
import { isEditableState, type PackageDetails, type PackageFields } from '@models/package';
import type { AgentContext } from '@services/agentContext';
import { buildMediaRow } from '@services/media/photos';
import { getCurrentTimestamp } from '@utils/time';

export async function getEditablePackage(
  transaction: Executor,
  agentId: string,
  packageId: string,
): Promise<PackageDetails> {
  const details = await findPackageDetails(transaction, agentId, packageId);
  if (!details || details.hasConflict || !isEditableState(details.state)) {
    throw new Error(
      `package ${packageId} is not editable: state=${details?.state}, hasConflict=${details?.hasConflict}`,
    );
  }
  return details;
}

/** Runs edit in a transaction that also marks the package as a draft with unsent edits. */
export function commitPackageEdit<Result>(
  { account, database }: AgentContext,
  packageId: string,
  edit: (transaction: Executor, details: PackageDetails) => Promise<Result>,
): Promise<Result> {
  return database.transact(async (transaction) => {
    const details = await getEditablePackage(transaction, account.id, packageId);
    const result = await edit(transaction, details);
    if (!details.hasUnsentEdits) {
      // Another phone may have sent this copy and never uploaded a photo, which must be retaken.
      await deleteUnavailableMedia(transaction, packageId);
    }
    await updatePackage(transaction, packageId, {
      state: 'draft',
      hasUnsentEdits: true,
      updatedAt: getCurrentTimestamp(),
    });
    return result;
  });
}

export interface PackageEdits extends Partial<PackageFields> {
  /** Portfolio captions by media id. */
  captions?: Record<string, string>;
}

export function updatePackageFields(
  context: AgentContext,
  packageId: string,
  { captions = {}, ...fields }: PackageEdits,
): Promise<void> {
  return commitPackageEdit(context, packageId, async (transaction, { media }) => {
    if (Object.keys(fields).length > 0) {
      await updatePackage(transaction, packageId, fields);
    }
    for (const { id, caption } of media) {
      if (id in captions && captions[id] !== caption) {
        await updateMedia(transaction, id, { caption: captions[id] });
      }
    }
  });
}

/**
 * Inserts row at index in the package's photo list; by default at its end. A photo of any kind
 * but `portfolio` replaces the earlier one.
 */
export async function writePackagePhoto(
  transaction: Executor,
  { id: packageId, providerId, media }: PackageDetails,
  row: Media,
  photo: EncodedPhoto | null,
  index = media.length,
): Promise<void> {
  const sameKindIds = media.filter(({ kind }) => kind === row.kind).map(({ id }) => id);
  if (row.kind !== 'portfolio') {
    await deleteMedia(transaction, sameKindIds);
  } else if (sameKindIds.length >= MAX_PORTFOLIO_COUNT) {
    throw new Error(`package ${packageId} already has ${MAX_PORTFOLIO_COUNT} portfolio photos`);
  }
  for (const { id, sortOrder } of media.slice(index)) {
    await updateMedia(transaction, id, { sortOrder: sortOrder + 1 });
  }
  const sortOrder = media[index]?.sortOrder ?? (media.at(-1)?.sortOrder ?? -1) + 1;
  await insertMedia(transaction, { ...row, packageId, providerId, sortOrder }, photo);
}

/** Resolves the media id. */
export async function addPackagePhoto(
  context: AgentContext,
  packageId: string,
  photo: NewPhoto,
): Promise<string> {
  const row = await buildMediaRow(context.device.crypto, photo);
  await commitPackageEdit(context, packageId, (transaction, details) =>
    writePackagePhoto(transaction, details, row, photo),
  );
  return row.id;
}

/** Resolves a function that restores the photo at its position; null if it is already gone. */
export function removePackagePhoto(
  context: AgentContext,
  packageId: string,
  mediaId: string,
): Promise<(() => Promise<void>) | null> {
  return commitPackageEdit(context, packageId, async (transaction, { media }) => {
    const row = media.find(({ id }) => id === mediaId);
    if (!row) {
      return null;
    }
    const content = await findMediaBytes(transaction, mediaId, 'content');
    const thumbnail = await findMediaBytes(transaction, mediaId, 'thumbnail');
    const photo = content && thumbnail && { content, thumbnail };
    await deleteMedia(transaction, [mediaId]);
    return () =>
      commitPackageEdit(context, packageId, (undoTransaction, details) =>
        writePackagePhoto(undoTransaction, details, row, photo, media.indexOf(row)),
      );
  });
}
