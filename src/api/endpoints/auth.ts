import { addBearerToken } from '@api/authenticatedClient';
import type { ApiClient } from '@api/client';
import type { Schemas } from '@models/apiTypes';

export function postLogin(
  api: ApiClient,
  data: Schemas['LoginRequest'],
): Promise<Schemas['LoginResponse']> {
  return api.request({ method: 'POST', url: '/auth/login', data });
}

export function postLogout(api: ApiClient, refreshToken: string): Promise<void> {
  return api.request(addBearerToken({ method: 'POST', url: '/auth/logout' }, refreshToken));
}

export function putPassword(api: ApiClient, data: Schemas['PasswordChange']): Promise<void> {
  return api.request({ method: 'PUT', url: '/auth/password', data });
}
