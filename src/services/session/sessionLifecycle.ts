import { createAuthenticatedClient } from '@api/authenticatedClient';
import { postLogin, postLogout } from '@api/endpoints/auth';
import type { Schemas } from '@models/apiTypes';
import type { Services } from '@services/createServices';
import {
  type Credentials,
  deleteCredentials,
  loadCredentials,
  saveCredentials,
} from './credentials';
import { openSession } from './openSession';

export async function signIn(services: Services, request: Schemas['LoginRequest']): Promise<void> {
  const { account, ...tokens } = await postLogin(services.anonymousApi, request);
  await saveCredentials(services.device, { account, tokens });
  await startSession(services, { account, tokens });
}

/** Resumes the stored session without the network. Only the first successful call has an effect. */
export function restoreSession(services: Services): Promise<void> {
  services.pendingRestore ??= loadStoredSession(services).catch(() => {
    services.pendingRestore = null;
    services.sessionStore.setState({ status: 'restore_failed' });
  });
  return services.pendingRestore;
}

export async function signOut(services: Services): Promise<void> {
  const tokens = services.session?.api.getTokens();
  await endSession(services, 'signed_out');
  if (tokens) {
    // Sign-out works offline; the deleted token then expires without being revoked.
    await Promise.allSettled([postLogout(services.anonymousApi, tokens.refreshToken)]);
  }
}

async function loadStoredSession(services: Services): Promise<void> {
  await services.settingsStore.persist.rehydrate();
  const credentials = await loadCredentials(services.device);
  if (credentials) {
    await startSession(services, credentials);
  } else {
    services.sessionStore.setState({ status: 'signed_out' });
  }
}

async function startSession(services: Services, { account, tokens }: Credentials): Promise<void> {
  const api = createAuthenticatedClient(services.anonymousApi, tokens, {
    async onTokensRefreshed(refreshedTokens) {
      if (services.session?.api === api) {
        await saveCredentials(services.device, { account, tokens: refreshedTokens });
      }
    },
    onSessionExpired() {
      if (services.session?.api === api) {
        void endSession(services, 'expired');
      }
    },
  });
  services.session = await openSession(services, account, api);
  services.sessionStore.setState({ status: 'signed_in', account });
}

async function endSession(services: Services, status: 'signed_out' | 'expired'): Promise<void> {
  const { session } = services;
  if (session) {
    services.session = null;
    services.sessionStore.setState({ status, account: null });
    await deleteCredentials(services.device, session.account.id);
    await session.close();
  }
}
