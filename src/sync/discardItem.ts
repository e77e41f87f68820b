import { eq } from 'drizzle-orm';

import type { Executor } from '@db/database';
import { deleteMedia } from '@db/repositories/mediaRepository';
import { updatePackage } from '@db/repositories/packageRepository';
import { isProviderOnServer } from '@db/repositories/providerRepository';
import { deleteQueueItems, listDependentItems } from '@db/repositories/queueRepository';
import { issues } from '@db/schema/issues';
import { messages } from '@db/schema/messages';
import { revisits } from '@db/schema/revisits';
import { visits } from '@db/schema/visits';
import type { QueueItem } from '@models/queue';
import { storedPullPosition } from './pullPosition';
import { eraseProvider } from './removals';

const TABLES = { visit: visits, revisit: revisits, issue: issues, message: messages };

/** Removes a refused item and the local write behind it. The next pull restores the server's row. */
export async function discardItem(transaction: Executor, item: QueueItem): Promise<void> {
  const dependants = await listDependentItems(transaction, item.entityId);
  await deleteQueueItems(transaction, [item]);
  switch (item.entity) {
    case 'package':
      await deleteQueueItems(transaction, dependants);
      await updatePackage(transaction, item.entityId, { state: 'draft', hasUnsentEdits: true });
      return;
    case 'provider':
      if (!(await isProviderOnServer(transaction, item.entityId))) {
        await eraseProvider(transaction, item.entityId);
      }
      break;
    case 'visit':
      for (const dependant of dependants) {
        await discardItem(transaction, dependant);
      }
      break;
    case 'issue':
      await deleteMedia(
        transaction,
        dependants.map((upload) => upload.entityId),
      );
      break;
  }
  if (item.entity in TABLES) {
    const table = TABLES[item.entity as keyof typeof TABLES];
    await transaction.delete(table).where(eq(table.id, item.entityId));
  }
  // These entities can have changed a row that the server also holds.
  if (['provider', 'revisit', 'deletion_request'].includes(item.entity)) {
    await storedPullPosition.write(transaction, {
      ...(await storedPullPosition.read(transaction)),
      cursor: '',
    });
  }
}
