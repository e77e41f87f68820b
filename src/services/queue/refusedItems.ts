import type { QueueItem } from '@models/queue';
import { type AgentContext, commitAndSync } from '@services/agentContext';
import { discardItem } from '@sync/discardItem';
import { renewItem } from '@sync/enqueue';

export function resendRefusedItem(context: AgentContext, item: QueueItem): Promise<void> {
  return commitAndSync(context, (writer) => renewItem(writer, item));
}

export function discardRefusedItem(context: AgentContext, item: QueueItem): Promise<void> {
  return commitAndSync(context, ({ transaction }) => discardItem(transaction, item));
}
