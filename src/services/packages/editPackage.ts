/** Edits to a draft. They stay on the device until Verify now or Submit. */
import type { Executor } from '@db/database';
import { deleteMedia, insertMedia } from '@db/repositories/mediaRepository';
import { findPackageDetails, updatePackage } from '@db/repositories/packageRepository';
import type { NewPhoto } from '@models/media';
import { isDraftState, type PackageDetails, type PackageFields } from '@models/package';
import type { AgentContext } from '@services/agentContext';
import { buildMediaRow } from '@services/media/photos';
import { getCurrentTimestamp } from '@utils/time';

export async function getEditablePackage(
  transaction: Executor,
  agentId: string,
  packageId: string,
): Promise<PackageDetails> {
  const details = await findPackageDetails(transaction, agentId, packageId);
  if (
    !details ||
    details.hasConflict ||
    !(isDraftState(details.state) || details.state === 'returned')
  ) {
    throw new Error(
      `package ${packageId} is not editable: state=${details?.state}, hasConflict=${details?.hasConflict}`,
    );
  }
  return details;
}

/** Runs edit in a transaction that also marks the package as a draft with unsent edits. */
export function commitPackageEdit(
  { account, database }: AgentContext,
  packageId: string,
  edit: (transaction: Executor, details: PackageDetails) => Promise<void>,
): Promise<void> {
  return database.transact(async (transaction) => {
    await edit(transaction, await getEditablePackage(transaction, account.id, packageId));
    await updatePackage(transaction, packageId, {
      state: 'draft',
      hasUnsentEdits: true,
      updatedAt: getCurrentTimestamp(),
    });
  });
}

export function updatePackageFields(
  context: AgentContext,
  packageId: string,
  fields: Partial<PackageFields>,
): Promise<void> {
  return commitPackageEdit(context, packageId, (transaction) =>
    updatePackage(transaction, packageId, fields),
  );
}

/** Resolves the media id. A photo of any kind but `portfolio` replaces the earlier one. */
export async function addPackagePhoto(
  context: AgentContext,
  packageId: string,
  photo: NewPhoto,
): Promise<string> {
  const row = await buildMediaRow(context.device.crypto, photo);
  await commitPackageEdit(context, packageId, async (transaction, { media, providerId }) => {
    if (photo.kind !== 'portfolio') {
      await deleteMedia(
        transaction,
        media.filter((item) => item.kind === photo.kind).map((item) => item.id),
      );
    }
    const sortOrder = (media.at(-1)?.sortOrder ?? -1) + 1;
    await insertMedia(transaction, { ...row, packageId, providerId, sortOrder }, photo);
  });
  return row.id;
}

export function removePackagePhoto(
  context: AgentContext,
  packageId: string,
  mediaId: string,
): Promise<void> {
  return commitPackageEdit(context, packageId, (transaction) =>
    deleteMedia(transaction, [mediaId]),
  );
}
