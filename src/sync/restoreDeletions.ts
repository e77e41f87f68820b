/** The deletions part of the recovery from a server restore. */
import type { Executor } from '@db/database';
import { defineStoredValue } from '@db/repositories/storedValueRepository';
import type { Schemas } from '@models/apiTypes';
import { enqueueRecord } from './enqueue';
import type { QueueWriter } from './syncContext';

/** The revisits and packages that this device has deleted on the server. */
const storedDeletedIds = defineStoredValue<string[]>('deletedIds', []);

export async function recordDeletion(transaction: Executor, entityId: string): Promise<void> {
  const deletedIds = await storedDeletedIds.read(transaction);
  await storedDeletedIds.write(transaction, [...deletedIds, entityId]);
}

/** Call it only for a row that the device lacks, because an undo saves a deleted id again. */
export async function requeueRowDeletion(
  writer: QueueWriter,
  entity: Schemas['PushEntity'],
  { id, providerId }: { id: string; providerId: string },
): Promise<void> {
  if ((await storedDeletedIds.read(writer.transaction)).includes(id)) {
    await enqueueRecord(writer, { entity, entityId: id, providerId, payload: null });
  }
}
