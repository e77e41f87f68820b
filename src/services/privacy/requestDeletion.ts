import type { ApiClient } from '@api/client';
import { postDeletionRequest } from '@api/endpoints/privacy';
import { getProvider, saveProviders } from '@db/repositories/providerRepository';
import type { Schemas } from '@models/apiTypes';
import { type AgentContext, commitAndSync } from '@services/agentContext';
import { enqueueDeletionRequest } from '@sync/recordPayloads';
import { cancelVerificationRequests } from '@sync/withdrawPackage';

/** An agent's request is queued, and hides the provider on this phone at once. */
export function requestDeletion(
  { agent, api }: { agent: AgentContext | null; api: ApiClient },
  request: Schemas['DeletionRequestUpsert'],
): Promise<void> {
  if (!agent) {
    return postDeletionRequest(api, request);
  }
  return commitAndSync(agent, async (writer) => {
    await cancelVerificationRequests(writer.transaction, agent.account.id, request.providerId);
    const provider = await getProvider(writer.transaction, request.providerId);
    await saveProviders(writer.transaction, [{ ...provider, deletionRequested: true }]);
    await enqueueDeletionRequest(writer, request);
  });
}
