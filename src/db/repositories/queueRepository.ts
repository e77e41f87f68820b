import { eq, gt, inArray } from 'drizzle-orm';

import type { Executor } from '@db/database';
import { queueItems } from '@db/schema/queue';
import type { QueueItem } from '@models/queue';

/** Oldest first. */
export function listQueueItems(executor: Executor): Promise<QueueItem[]> {
  return executor.select().from(queueItems).orderBy(queueItems.sequence);
}

export function listEntityItems(executor: Executor, entityId: string): Promise<QueueItem[]> {
  return executor
    .select()
    .from(queueItems)
    .where(eq(queueItems.entityId, entityId))
    .orderBy(queueItems.sequence);
}

/** Lists the items that the server accepts only after the row entityId. */
export async function listDependentItems(
  executor: Executor,
  entityId: string,
): Promise<QueueItem[]> {
  return (await listQueueItems(executor)).filter((item) => item.dependencyIds.includes(entityId));
}

export async function insertQueueItem(
  transaction: Executor,
  item: typeof queueItems.$inferInsert,
): Promise<void> {
  await transaction.insert(queueItems).values(item);
}

export async function updateQueueItem(
  transaction: Executor,
  itemId: string,
  changes: Partial<QueueItem>,
): Promise<void> {
  await transaction.update(queueItems).set(changes).where(eq(queueItems.id, itemId));
}

export async function deleteQueueItems(transaction: Executor, items: QueueItem[]): Promise<void> {
  const itemIds = items.map((item) => item.id);
  await transaction.delete(queueItems).where(inArray(queueItems.id, itemIds));
}

export async function deleteEntityItems(transaction: Executor, entityId: string): Promise<void> {
  await transaction.delete(queueItems).where(eq(queueItems.entityId, entityId));
}

export async function deleteDependentItems(transaction: Executor, entityId: string): Promise<void> {
  await deleteQueueItems(transaction, await listDependentItems(transaction, entityId));
}

export async function clearBackoff(transaction: Executor): Promise<void> {
  await transaction.update(queueItems).set({ nextTryAt: 0 }).where(gt(queueItems.nextTryAt, 0));
}
