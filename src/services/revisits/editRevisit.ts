import {
  deleteRevisitRow,
  findRevisit,
  listOpenRevisits,
  upsertRevisit,
} from '@db/repositories/revisitRepository';
import { isRevisitDue, type Revisit } from '@models/revisit';
import { type AgentContext, commitAndSync } from '@services/agentContext';
import { enqueueRecord } from '@sync/enqueue';
import { enqueueRevisit } from '@sync/recordPayloads';
import type { QueueWriter } from '@sync/syncContext';
import { reconcileCalendar } from './deviceCalendar';

/** Without an id, a new revisit is created. */
type RevisitInput = Omit<Revisit, 'id' | 'done'> & Partial<Revisit>;

interface SavedRevisit {
  revisit: Revisit;
  /** The revisit is saved, but its device calendar event could not be changed. */
  hasCalendarError: boolean;
}

async function writeRevisit(writer: QueueWriter, revisit: Revisit): Promise<void> {
  await upsertRevisit(writer.transaction, revisit);
  await enqueueRevisit(writer, revisit);
}

export async function saveRevisit(
  context: AgentContext,
  { id = context.device.crypto.generateUuid(), done = false, ...fields }: RevisitInput,
): Promise<SavedRevisit> {
  const revisit = { ...fields, id, done, reason: fields.reason.trim() };
  await commitAndSync(context, (writer) => writeRevisit(writer, revisit));
  const failedIds = await reconcileCalendar(context);
  return { revisit, hasCalendarError: failedIds.includes(id) };
}

export function setRevisitDone(
  context: AgentContext,
  { id, done }: Pick<Revisit, 'id' | 'done'>,
): Promise<void> {
  return commitAndSync(context, async (writer) => {
    // An undo can follow a pull that has removed the revisit.
    const revisit = await findRevisit(writer.transaction, id);
    if (revisit) {
      await writeRevisit(writer, { ...revisit, done });
    }
  });
}

export function deleteRevisit(context: AgentContext, { id, providerId }: Revisit): Promise<void> {
  return commitAndSync(context, async (writer) => {
    await deleteRevisitRow(writer.transaction, id);
    await enqueueRecord(writer, { entity: 'revisit', entityId: id, providerId, payload: null });
  });
}

/** Runs in the transaction of a check-in. Resolves the number of revisits that it completed. */
export async function completeDueRevisits(
  writer: QueueWriter,
  providerId: string,
): Promise<number> {
  const dueRevisits = (await listOpenRevisits(writer.transaction)).filter(
    (revisit) => revisit.providerId === providerId && isRevisitDue(revisit, Date.now()),
  );
  for (const revisit of dueRevisits) {
    await writeRevisit(writer, { ...revisit, done: true });
  }
  return dueRevisits.length;
}
