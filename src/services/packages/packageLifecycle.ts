import {
  deletePackage,
  findPackage,
  insertPackage,
  listProviderPackages,
  updatePackage,
} from '@db/repositories/packageRepository';
import { getProvider } from '@db/repositories/providerRepository';
import { isIdentityComplete } from '@models/identity';
import { canTransition } from '@models/package';
import { type AgentContext, commitAndSync } from '@services/agentContext';
import { writeProviderChanges } from '@services/providers/saveProvider';
import { replaceWithServerCopy } from '@sync/applyPackage';
import { removeReplaceableItems } from '@sync/enqueue';
import { enqueuePackage } from '@sync/packagePayload';
import { withdrawPackage } from '@sync/withdrawPackage';
import { getCurrentTimestamp } from '@utils/time';
import { commitPackageEdit, getEditablePackage } from './editPackage';

/** Resolves the id of the agent's package for the provider, after creating it if there is none. */
export function startPackage(context: AgentContext, providerId: string): Promise<string> {
  const agentId = context.account.id;
  return commitAndSync(context, async (writer) => {
    const { transaction } = writer;
    const existingPackage = (await listProviderPackages(transaction, agentId, providerId)).find(
      ({ state }) => state !== 'rejected',
    );
    if (existingPackage) {
      return existingPackage.id;
    }
    const { categoryIds, status } = await getProvider(transaction, providerId);
    const id = writer.crypto.generateUuid();
    const createdAt = getCurrentTimestamp();
    await insertPackage(transaction, {
      id,
      providerId,
      categoryIds,
      createdAt,
      updatedAt: createdAt,
    });
    if (status === 'prospect' || status === 'rejected') {
      await writeProviderChanges(
        writer,
        providerId,
        { status: 'in_progress' },
        { activeAgentId: agentId },
      );
    }
    return id;
  });
}

/** Turns a returned package into a draft. */
export function reopenPackage(context: AgentContext, packageId: string): Promise<void> {
  return commitPackageEdit(context, packageId, (transaction, { baseVersion }) =>
    updatePackage(transaction, packageId, { seenVersion: baseVersion }),
  );
}

export function requestVerification(context: AgentContext, packageId: string): Promise<void> {
  return commitAndSync(context, async (writer) => {
    const details = await getEditablePackage(writer.transaction, context.account.id, packageId);
    if (!isIdentityComplete(details, Date.now())) {
      throw new Error(`package ${packageId} cannot be verified with an incomplete identity`);
    }
    await enqueuePackage(writer, details, null);
  });
}

export function submitPackage(context: AgentContext, packageId: string): Promise<void> {
  return commitAndSync(context, async (writer) => {
    const details = await getEditablePackage(writer.transaction, context.account.id, packageId);
    if (!canTransition(details.state, 'queued') || !details.latestVisit) {
      throw new Error(`package ${packageId} is ${details.state}; expected ready`);
    }
    const queuedAt = getCurrentTimestamp();
    await enqueuePackage(writer, details, { visitId: details.latestVisit.id, queuedAt });
    await updatePackage(writer.transaction, packageId, {
      state: 'queued',
      hasUnsentEdits: false,
      updatedAt: queuedAt,
    });
  });
}

/** Drops the local edits in favour of the server's copy, which also dismisses a conflict. */
export function restoreServerCopy({ database }: AgentContext, packageId: string): Promise<void> {
  return database.transact(async (transaction) => {
    const localCopy = await findPackage(transaction, packageId);
    if (!localCopy?.serverCopy) {
      throw new Error(`package ${packageId} has no server copy`);
    }
    // An attempted item stays: without its result, the next Submit would reuse its version.
    await removeReplaceableItems(transaction, packageId);
    await replaceWithServerCopy(transaction, localCopy.serverCopy, localCopy);
  });
}

/** Deletes a draft that was never submitted, with its photos, here and on the server. */
export function discardDraft(context: AgentContext, packageId: string): Promise<void> {
  return commitAndSync(context, async (writer) => {
    const details = await getEditablePackage(writer.transaction, context.account.id, packageId);
    const { provider, serverCopy } = details;
    if (serverCopy?.submittedAt) {
      throw new Error(`package ${packageId} was submitted and cannot be deleted`);
    }
    await withdrawPackage(writer, details);
    await deletePackage(writer.transaction, packageId);
    if (
      provider.status === 'in_progress' &&
      (provider.activeAgentId ?? context.account.id) === context.account.id
    ) {
      // The server answers a request for prospect with rejected if an earlier package was rejected.
      const packages = await listProviderPackages(
        writer.transaction,
        context.account.id,
        provider.id,
      );
      const wasRejected = packages.some(({ state }) => state === 'rejected');
      await writeProviderChanges(
        writer,
        provider.id,
        { status: 'prospect' },
        { status: wasRejected ? 'rejected' : 'prospect', activeAgentId: null },
      );
    }
  });
}
