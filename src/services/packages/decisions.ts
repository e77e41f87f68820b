/** What an agent does about a reviewer's decision. */
import { findPackage, updatePackage } from '@db/repositories/packageRepository';
import type { EditorStep, Package } from '@models/package';
import { sortSteps } from '@models/packageSummary';
import type { AgentContext } from '@services/agentContext';
import { reopenPackage } from './packageLifecycle';

export function markPackageSeen(
  { database }: AgentContext,
  { id, baseVersion }: Pick<Package, 'id' | 'baseVersion'>,
): Promise<void> {
  return database.transact((transaction) =>
    updatePackage(transaction, id, { seenVersion: baseVersion }),
  );
}

/** Resolves the first step that the reviewer named, or the review step when none was named. */
export async function reopenAtReviewStep(
  context: AgentContext,
  packageId: string,
): Promise<EditorStep> {
  await reopenPackage(context, packageId);
  const reopenedPackage = await findPackage(context.database.reader, packageId);
  return sortSteps(reopenedPackage?.serverCopy?.reviewSteps ?? [])[0] ?? 'review';
}
