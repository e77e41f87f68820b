import { and, eq, inArray, isNotNull, notInArray, type SQL } from 'drizzle-orm';

import type { Executor } from '@db/database';
import { deleteMediaWhere } from '@db/repositories/mediaRepository';
import { deletePackage, findPackage, updatePackage } from '@db/repositories/packageRepository';
import { issues } from '@db/schema/issues';
import { media, mediaBlobs } from '@db/schema/media';
import { packages } from '@db/schema/packages';
import { providers } from '@db/schema/providers';
import { queueItems } from '@db/schema/queue';
import { revisits } from '@db/schema/revisits';
import { visits } from '@db/schema/visits';
import type { Schemas } from '@models/apiTypes';

/** Only an erasure removes unsent work or a row in retainedIds. */
export async function applyTombstones(
  transaction: Executor,
  tombstones: Schemas['TombstoneRecord'][],
  retainedIds: Set<string>,
): Promise<void> {
  for (const { kind, entityId } of tombstones) {
    if (kind === 'provider_erased') {
      await eraseProvider(transaction, entityId);
    } else if (retainedIds.has(entityId)) {
      continue;
    } else if (kind === 'provider_moved') {
      await dropUnreferencedProviders(transaction, eq(providers.id, entityId));
    } else if (kind === 'revisit_deleted') {
      await transaction.delete(revisits).where(eq(revisits.id, entityId));
    } else {
      await removeServerCopy(transaction, entityId);
    }
  }
}

/** Another device discarded the package. A copy with unsent edits stays as an unsent draft. */
async function removeServerCopy(transaction: Executor, packageId: string): Promise<void> {
  const localCopy = await findPackage(transaction, packageId);
  if (localCopy?.hasUnsentEdits) {
    await detachFromServer(transaction, packageId);
  } else {
    await deletePackage(transaction, packageId);
  }
}

/** Records that the server has neither the package nor its photos. */
export async function detachFromServer(transaction: Executor, packageId: string): Promise<void> {
  const belongsToPackage = eq(media.packageId, packageId);
  const storedIds = transaction.select({ id: mediaBlobs.mediaId }).from(mediaBlobs);
  await deleteMediaWhere(transaction, and(belongsToPackage, notInArray(media.id, storedIds)));
  await transaction
    .update(media)
    .set({ uploadState: 'local', receivedBytes: 0 })
    .where(belongsToPackage);
  await updatePackage(transaction, packageId, {
    serverCopy: null,
    baseVersion: 0,
    seenVersion: 0,
    hasConflict: false,
  });
}

export async function eraseProvider(transaction: Executor, providerId: string): Promise<void> {
  for (const table of [queueItems, media, packages, visits, revisits, issues]) {
    await transaction.delete(table).where(eq(table.providerId, providerId));
  }
  await transaction.delete(providers).where(eq(providers.id, providerId));
}

/** Drops the matching providers, with their visits, unless the agent's own rows refer to them. */
export async function dropUnreferencedProviders(
  transaction: Executor,
  isCandidate: SQL,
): Promise<void> {
  const isUnreferenced = [queueItems, packages, revisits, issues].map((table) =>
    notInArray(
      providers.id,
      transaction.select({ id: table.providerId }).from(table).where(isNotNull(table.providerId)),
    ),
  );
  const condition = and(isCandidate, ...isUnreferenced);
  const droppedIds = transaction.select({ id: providers.id }).from(providers).where(condition);
  await transaction.delete(visits).where(inArray(visits.providerId, droppedIds));
  await transaction.delete(providers).where(condition);
}
