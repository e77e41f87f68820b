import { eq } from 'drizzle-orm';

import type { Executor } from '@db/database';
import {
  storedProgress,
  storedReadSequence,
  storedTerritory,
} from '@db/repositories/profileRepository';
import { saveProviders } from '@db/repositories/providerRepository';
import { listQueueItems } from '@db/repositories/queueRepository';
import { categories } from '@db/schema/categories';
import { issues } from '@db/schema/issues';
import { mediaBlobs } from '@db/schema/media';
import { messages } from '@db/schema/messages';
import { revisits } from '@db/schema/revisits';
import { visits } from '@db/schema/visits';
import { upsertRows } from '@db/upsertRows';
import type { Schemas } from '@models/apiTypes';
import type { Provider, ProviderUpsert } from '@models/provider';
import type { QueueItem } from '@models/queue';
import { groupBy } from '@utils/collections';
import { applyPackageRecords } from './applyPackage';
import { applyTombstones } from './removals';
import { listRowIds } from './unconfirmedRows';

/** Stores the server's rows, from a pull or a push result, without undoing queued work. */
export async function applyChanges(
  transaction: Executor,
  changes: Schemas['ChangeSet'],
): Promise<void> {
  const queue = await listQueueItems(transaction);
  const queuedIds = new Set(queue.map((item) => item.entityId));
  const itemsByProvider = groupBy(queue, (item) => item.providerId);

  if (changes.tombstones) {
    // A row that arrives together with its tombstone was saved again after its deletion.
    const retainedIds = new Set([
      ...listRowIds(changes),
      ...queue.flatMap((item) => [item.entityId, ...item.dependencyIds]),
    ]);
    await applyTombstones(transaction, changes.tombstones, retainedIds);
  }
  await applyProfile(transaction, changes);
  await saveProviders(
    transaction,
    (changes.providers ?? []).map((provider) =>
      (itemsByProvider.get(provider.id) ?? []).reduce(reapplyQueuedItem, provider),
    ),
    { isOnServer: true },
  );
  await upsertRows(transaction, visits, changes.visits ?? []);
  await upsertRows(
    transaction,
    revisits,
    (changes.revisits ?? []).filter(({ id }) => !queuedIds.has(id)),
  );
  await applyIssues(transaction, changes.issues ?? [], queuedIds);
  await upsertRows(transaction, messages, changes.messages ?? []);
  if (changes.packages) {
    await applyPackageRecords(transaction, changes.packages, queuedIds);
  }
}

async function applyProfile(transaction: Executor, changes: Schemas['ChangeSet']): Promise<void> {
  await upsertRows(transaction, categories, changes.categories ?? []);
  const territory = changes.territories?.[0];
  if (territory || changes.accounts?.[0]?.territoryId === null) {
    await storedTerritory.write(transaction, territory ?? null);
  }
  if (changes.progress) {
    await storedProgress.write(transaction, changes.progress);
  }
  for (const { agentReadSequence } of changes.threads ?? []) {
    const localSequence = await storedReadSequence.read(transaction);
    await storedReadSequence.write(transaction, Math.max(localSequence, agentReadSequence));
  }
}

/** The photo of a resolved issue leaves the device once it is uploaded. */
async function applyIssues(
  transaction: Executor,
  records: Schemas['IssueRecord'][],
  queuedIds: Set<string>,
): Promise<void> {
  await upsertRows(transaction, issues, records);
  for (const { state, mediaId } of records) {
    if (state === 'resolved' && mediaId && !queuedIds.has(mediaId)) {
      await transaction.delete(mediaBlobs).where(eq(mediaBlobs.mediaId, mediaId));
    }
  }
}

function reapplyQueuedItem(provider: Provider, item: QueueItem): Provider {
  switch (item.entity) {
    case 'provider':
      return { ...provider, ...(item.payload as ProviderUpsert).changes };
    case 'deletion_request':
      return { ...provider, deletionRequested: true };
    default:
      return provider;
  }
}
