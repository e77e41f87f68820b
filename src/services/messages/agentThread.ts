import {
  getLatestMessageSequence,
  insertMessage,
  storedMessageDraft,
} from '@db/repositories/messageRepository';
import { storedReadSequence } from '@db/repositories/profileRepository';
import { clearBackoff } from '@db/repositories/queueRepository';
import { type AgentContext, commitAndSync } from '@services/agentContext';
import { enqueueRecord } from '@sync/enqueue';
import { enqueueMessage } from '@sync/recordPayloads';
import { getCurrentTimestamp } from '@utils/time';

export function sendMessage(context: AgentContext, text: string): Promise<void> {
  return commitAndSync(context, async (writer) => {
    const message = {
      id: writer.crypto.generateUuid(),
      senderId: context.account.id,
      senderName: context.account.displayName,
      body: text.trim(),
      sentAt: getCurrentTimestamp(),
    };
    await insertMessage(writer.transaction, message);
    await enqueueMessage(writer, message);
    await storedMessageDraft.write(writer.transaction, '');
    // Messages are sent in order, so an earlier one's backoff would delay this one.
    await clearBackoff(writer.transaction);
  });
}

export function markThreadRead(context: AgentContext): Promise<void> {
  return commitAndSync(context, async (writer) => {
    const readSequence = await getLatestMessageSequence(writer.transaction);
    await storedReadSequence.write(writer.transaction, readSequence);
    await enqueueRecord(writer, {
      entity: 'thread',
      entityId: context.account.id,
      providerId: null,
      payload: { readSequence },
    });
  });
}
