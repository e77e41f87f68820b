import { expect } from '@playwright/test';
import axios from 'axios';

import { type ApiClient, createApiClient } from '@api/client';
import type { Schemas } from '@models/apiTypes';
import type { Phone } from './phone';

export function chooseOption(phone: Phone, name: string | RegExp): Promise<void> {
  return phone.page.getByRole('radio', { name }).click();
}

export function scrollToText(phone: Phone, text: string): Promise<void> {
  return phone.getText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

/** Scrolls a virtualized list until it has rendered the button. */
export async function scrollToButton(phone: Phone, name: string): Promise<void> {
  await phone.page.mouse.move(195, 600);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 400);
    await expect(phone.getButton(name)).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 20_000 });
}

/** Signs a reviewer in without a phone, to prepare data through the API. */
export async function connectReviewerApi({
  agentCode,
  password,
}: Schemas['LoginRequest']): Promise<ApiClient> {
  const api = createApiClient(process.env.API_URL ?? '', axios.getAdapter('http'));
  const { accessToken } = await api.request<Schemas['TokenPair']>({
    method: 'POST',
    url: '/auth/login',
    data: { agentCode, password },
  });
  const headers = { Authorization: `Bearer ${accessToken}` };
  return { request: (config) => api.request({ ...config, headers }) };
}

export async function decidePackage(
  api: ApiClient,
  packageId: string,
  decision: Schemas['PackageDecision']['decision'],
  reason = 'NIN blurred',
): Promise<void> {
  await api.request({ method: 'POST', url: `/packages/${packageId}/open` });
  await api.request({
    method: 'POST',
    url: `/packages/${packageId}/decision`,
    data: { decision, reason, steps: ['documents', 'portfolio'] },
  });
}
