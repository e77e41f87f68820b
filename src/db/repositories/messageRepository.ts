import { and, count, desc, eq, gt, isNotNull, isNull, max, ne } from 'drizzle-orm';

import type { Executor } from '@db/database';
import { messages } from '@db/schema/messages';
import { queueItems } from '@db/schema/queue';
import type { Message, MessageHistory } from '@models/message';
import { storedReadSequence } from './profileRepository';
import { defineStoredValue } from './storedValueRepository';

export const storedMessageDraft = defineStoredValue('messageDraft', '');

async function listUnsentMessages(executor: Executor): Promise<Message[]> {
  const rows = await executor
    .select({ message: messages, isRefused: queueItems.isRefused })
    .from(messages)
    .leftJoin(queueItems, eq(queueItems.entityId, messages.id))
    .where(isNull(messages.sequence))
    .orderBy(queueItems.sequence);
  return rows.map(({ message, isRefused }) => ({
    ...message,
    syncState: isRefused ? 'refused' : 'queued',
  }));
}

/** Loads the latest sentLimit messages in server order, then the unsent ones in queue order. */
export async function loadMessageHistory(
  executor: Executor,
  sentLimit: number,
): Promise<MessageHistory> {
  const newestRows = await executor
    .select()
    .from(messages)
    .where(isNotNull(messages.sequence))
    .orderBy(desc(messages.sequence))
    .limit(sentLimit + 1);
  const sentMessages = newestRows
    .slice(0, sentLimit)
    .reverse()
    .map((row): Message => ({ ...row, syncState: 'sent' }));
  return {
    messages: [...sentMessages, ...(await listUnsentMessages(executor))],
    hasOlderMessages: newestRows.length > sentLimit,
  };
}

export async function countUnreadMessages(executor: Executor, agentId: string): Promise<number> {
  const readSequence = await storedReadSequence.read(executor);
  const [row] = await executor
    .select({ unreadCount: count() })
    .from(messages)
    .where(and(gt(messages.sequence, readSequence), ne(messages.senderId, agentId)));
  return row?.unreadCount ?? 0;
}

export async function getLatestMessageSequence(executor: Executor): Promise<number> {
  const [row] = await executor.select({ sequence: max(messages.sequence) }).from(messages);
  return row?.sequence ?? 0;
}

export async function insertMessage(
  transaction: Executor,
  row: typeof messages.$inferInsert,
): Promise<void> {
  await transaction.insert(messages).values(row);
}
