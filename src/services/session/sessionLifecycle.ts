import { createAuthenticatedClient } from '@api/authenticatedClient';
import { postLogin, postLogout } from '@api/endpoints/auth';
import { listCalendarEvents } from '@db/repositories/calendarEventRepository';
import { listUnsentWork } from '@db/repositories/deviceStorageRepository';
import type { Schemas } from '@models/apiTypes';
import { isAppLockEnabled } from '@models/appLock';
import type { AgentContext } from '@services/agentContext';
import type { Services } from '@services/createServices';
import type { SessionState } from '@store/sessionStore';
import { logError } from '@utils/errors';
import { DatabaseKeyError, deleteAccountDatabase } from './accountDatabase';
import {
  activateAccount,
  type Credentials,
  deleteAccountSecrets,
  findActiveAccountId,
  storedBiometricSetting,
  storedCredentials,
} from './accountSecrets';
import { openSession } from './openSession';
import { throwPasswordError } from './passwordErrors';
import { savePasswordVerifier } from './passwordVerifier';

export async function signIn(services: Services, request: Schemas['LoginRequest']): Promise<void> {
  const { anonymousApi, device } = services;
  const { account, ...tokens } = await postLogin(anonymousApi, request).catch(throwPasswordError);
  await activateAccount(device, { account, tokens });
  const isBiometricOfferOpen = await device.biometrics.isAvailable();
  await startSession(services, { account, tokens }, { isBiometricOfferOpen }).catch(
    (error: unknown) => reportStartFailure(services, error),
  );
  // The derivation is slow. If it does not complete, the unlock screen asks for a new sign-in.
  void Promise.allSettled([savePasswordVerifier(device, account.id, request.password)]);
}

/** Resumes the stored session without the network. Only the first successful call has an effect. */
export function restoreSession(services: Services): Promise<void> {
  services.pendingRestore ??= loadStoredSession(services).catch((error: unknown) =>
    reportStartFailure(services, error),
  );
  return services.pendingRestore;
}

/** Deletes an agent's database and its key, unless it holds work that the server lacks. */
export async function signOut(services: Services): Promise<void> {
  if (!services.session) {
    return;
  }
  const { agent, api } = services.session;
  if (agent && (await listUnsentWork(agent.database.reader)).length === 0) {
    await removeCalendarEvents(agent);
    await endSession(services, 'signed_out');
    await deleteAccountDatabase(services.device, agent.account.id);
  } else {
    await endSession(services, 'signed_out');
  }
  // Sign-out works offline; the deleted token then expires without being revoked.
  await Promise.allSettled([postLogout(services.anonymousApi, api.getTokens().refreshToken)]);
}

/** Keeps the account's database. */
export async function endSession(
  services: Services,
  status: 'signed_out' | 'expired',
): Promise<void> {
  const { device, session, sessionStore, toastStore } = services;
  if (session) {
    services.session = null;
    toastStore.setState({ toast: null });
    sessionStore.setState({ ...sessionStore.getInitialState(), status });
    await Promise.all([session.close(), deleteAccountSecrets(device, session.account.id)]);
  }
}

async function loadStoredSession(services: Services): Promise<void> {
  const { device } = services;
  await services.settingsStore.persist.rehydrate();
  const accountId = await findActiveAccountId(device);
  const credentials = accountId && (await storedCredentials.read(device, accountId));
  if (!credentials) {
    services.sessionStore.setState({ status: 'signed_out' });
    return;
  }
  const isBiometricEnabled = (await storedBiometricSetting.read(device, accountId)) ?? false;
  const isLocked = isAppLockEnabled(credentials.account, isBiometricEnabled);
  await startSession(services, credentials, { isBiometricEnabled, isLocked });
}

async function startSession(
  services: Services,
  { account, tokens }: Credentials,
  lockState: Partial<SessionState>,
): Promise<void> {
  const api = createAuthenticatedClient(services.anonymousApi, tokens, {
    async onTokensRefreshed(refreshedTokens) {
      if (services.session?.api === api) {
        const credentials = { account, tokens: refreshedTokens };
        await storedCredentials.write(services.device, account.id, credentials);
      }
    },
    onSessionExpired() {
      if (services.session?.api === api) {
        void endSession(services, 'expired');
      }
    },
  });
  services.session = await openSession(services, account, api);
  services.sessionStore.setState({ status: 'signed_in', account, ...lockState });
}

function reportStartFailure(services: Services, error: unknown): void {
  services.pendingRestore = null;
  const status = error instanceof DatabaseKeyError ? 'key_unreadable' : 'restore_failed';
  if (status === 'restore_failed') {
    logError('session start', error);
  }
  services.sessionStore.setState({ status });
}

/** The events name providers, and without the database no later erasure could remove them. */
async function removeCalendarEvents({ database, device }: AgentContext): Promise<void> {
  const events = await listCalendarEvents(database.reader);
  // A withdrawn calendar permission must not prevent the sign-out.
  await Promise.allSettled(
    events.map((event) => device.calendar.removeEvent(event.calendarEventId)),
  );
}
