/** Keeps a package's identity data from the server once its provider has withdrawn consent. */
import type { Executor } from '@db/database';
import { listProviderPackages } from '@db/repositories/packageRepository';
import {
  deleteDependentItems,
  deleteQueueItems,
  listEntityItems,
  updateQueueItem,
} from '@db/repositories/queueRepository';
import { isEditableState, type Package } from '@models/package';
import { isReplaceable } from '@models/queue';
import { enqueueRecord } from './enqueue';
import type { QueueWriter } from './syncContext';

/**
 * Cancels the package's queued upserts and uploads.
 *
 * An attempted upsert stays without its payload, because its request may still reach the server.
 * The replay either returns the first outcome, or stores a refusal that the late request receives.
 */
async function cancelPackageItems(transaction: Executor, packageId: string): Promise<void> {
  await deleteDependentItems(transaction, packageId);
  const upserts = (await listEntityItems(transaction, packageId)).filter(
    ({ op }) => op === 'upsert',
  );
  for (const item of upserts) {
    if (isReplaceable(item)) {
      await deleteQueueItems(transaction, [item]);
    } else {
      await updateQueueItem(transaction, item.id, { payload: null });
    }
  }
}

/** Leaves a submission in the queue, so that it arrives whole if a deletion request is declined. */
export async function cancelVerificationRequests(
  transaction: Executor,
  agentId: string,
  providerId: string,
): Promise<void> {
  for (const { id, state } of await listProviderPackages(transaction, agentId, providerId)) {
    if (isEditableState(state)) {
      await cancelPackageItems(transaction, id);
    }
  }
}

/** Cancels the queued items and deletes the server's copy, unless that was ever submitted. */
export async function withdrawPackage(
  writer: QueueWriter,
  { id, providerId, serverCopy }: Package,
): Promise<void> {
  await cancelPackageItems(writer.transaction, id);
  const hasAttemptedItem = (await listEntityItems(writer.transaction, id)).length > 0;
  if ((serverCopy || hasAttemptedItem) && !serverCopy?.submittedAt) {
    await enqueueRecord(writer, { entity: 'package', entityId: id, providerId, payload: null });
  }
}
