import { expect } from '@playwright/test';

import type { Schemas } from '@models/apiTypes';
import type { Phone } from './phone';

/** Fills the sign-in form, submits it and waits for the server's answer. */
export async function submitCredentials(
  phone: Phone,
  { agentCode, password }: Schemas['LoginRequest'],
): Promise<void> {
  await phone.getField('Agent ID').fill(agentCode);
  await phone.getField('Password').fill(password);
  await Promise.all([phone.page.waitForResponse('**/auth/login'), phone.tapButton('Sign in')]);
}

export async function submitUnlockPassword(phone: Phone, password: string): Promise<void> {
  await phone.getField('Password').fill(password);
  await phone.tapButton('Unlock');
}

/** Starts on the list of deletion requests. */
export async function openDeletionRequest(phone: Phone, businessName: string): Promise<void> {
  await phone.tapButton(new RegExp(`^${businessName}`));
  await expect(phone.getText('What will be erased')).toBeVisible();
}
