/** The ways out of a stored session that cannot be restored. */
import type { Services } from '@services/createServices';
import { deleteAccountDatabase } from './accountDatabase';
import { deleteAccountSecrets, findActiveAccountId } from './accountSecrets';
import { restoreSession } from './sessionLifecycle';

/** Returns to sign-in. The database and its key stay. */
export async function discardStoredSession(services: Services): Promise<void> {
  const accountId = await findActiveAccountId(services.device);
  if (accountId) {
    await deleteAccountSecrets(services.device, accountId);
  }
  await restoreSession(services);
}

/** Replaces the database, and any unsent work in it, with an empty one. */
export async function resetAccountDatabase(services: Services): Promise<void> {
  const accountId = await findActiveAccountId(services.device);
  if (accountId) {
    await deleteAccountDatabase(services.device, accountId);
  }
  await restoreSession(services);
}
