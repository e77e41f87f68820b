import type { TokenPair } from '@models/account';
import type { ApiClient, ApiRequest } from './client';
import { hasStatus } from './errors';

export interface AuthenticatedClient extends ApiClient {
  getTokens(): TokenPair;
}

interface SessionCallbacks {
  onTokensRefreshed(tokens: TokenPair): Promise<void>;
  /** Called only when the server refuses the refresh token. */
  onSessionExpired(): void;
}

export function addBearerToken(config: ApiRequest, token: string): ApiRequest {
  return { ...config, headers: { ...config.headers, Authorization: `Bearer ${token}` } };
}

/** Each session has its own client, so a late request cannot carry the next account's token. */
export function createAuthenticatedClient(
  client: ApiClient,
  initialTokens: TokenPair,
  callbacks: SessionCallbacks,
): AuthenticatedClient {
  let tokens = initialTokens;
  let pendingRefresh: Promise<void> | null = null;

  async function refreshTokens(deadline?: number): Promise<void> {
    try {
      const config = { method: 'POST', url: '/auth/refresh', deadline };
      tokens = await client.request<TokenPair>(addBearerToken(config, tokens.refreshToken));
      await callbacks.onTokensRefreshed(tokens);
    } catch (error) {
      if (hasStatus(error, 401)) {
        callbacks.onSessionExpired();
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  return {
    getTokens: () => tokens,
    async request<Body>(config: ApiRequest) {
      const { accessToken } = tokens;
      try {
        return await client.request<Body>(addBearerToken(config, accessToken));
      } catch (error) {
        if (!hasStatus(error, 401)) {
          throw error;
        }
        if (tokens.accessToken === accessToken) {
          pendingRefresh ??= refreshTokens(config.deadline);
          await pendingRefresh;
        }
        return client.request<Body>(addBearerToken(config, tokens.accessToken));
      }
    },
  };
}
