import { expect } from '@playwright/test';

import type { Phone } from './phone';

/** Opens a package from reviewer Home. Search finds it wherever it is in the queue. */
export async function openReview(phone: Phone, businessName: string): Promise<void> {
  await phone.tapButton('Search');
  await phone.getField('Name, phone or agent').fill(businessName);
  await phone.tapButton(new RegExp(`^${businessName}`));
  await expect(phone.getText('Face and documents')).toBeVisible();
}

export async function approvePackage(phone: Phone): Promise<void> {
  await phone.tapButton('Approve');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Approve/ })
    .click();
  await expect(phone.getText('Package approved')).toBeVisible();
}

export async function returnPackage(phone: Phone, reason: string, step: string): Promise<void> {
  await phone.tapButton('Return');
  await phone.getField('Reason').fill(reason);
  await phone.page.getByRole('checkbox', { name: step }).click();
  await phone.tapButton('Return');
  await expect(phone.getText('Package returned')).toBeVisible();
}
