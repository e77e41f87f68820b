import { updateQueueItem } from '@db/repositories/queueRepository';
import type { QueueItem } from '@models/queue';
import { type AgentContext, commitAndSync } from '@services/agentContext';
import { discardItem } from '@sync/discardItem';

/** The item gets a new id, because the server would replay the refusal under the old one. */
export function resendRefusedItem(context: AgentContext, item: QueueItem): Promise<void> {
  return commitAndSync(context, ({ transaction, crypto }) =>
    updateQueueItem(transaction, item.id, {
      id: crypto.generateUuid(),
      attempts: 0,
      hashMismatchCount: 0,
      isRefused: false,
      lastError: null,
      nextTryAt: 0,
    }),
  );
}

export function discardRefusedItem(context: AgentContext, item: QueueItem): Promise<void> {
  return commitAndSync(context, ({ transaction }) => discardItem(transaction, item));
}
