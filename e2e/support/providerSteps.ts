import { expect } from '@playwright/test';

import type { PermissionStatus } from '@device/permissions';
import type { Phone } from './phone';

interface ProviderInput {
  businessName?: string;
  contactName?: string;
  phoneNumber?: string;
}

export async function fillProviderForm(
  phone: Phone,
  {
    businessName = 'Kings Cut Barbers',
    contactName = 'Kingsley Obi',
    phoneNumber = '+234 803 000 0142',
  }: ProviderInput = {},
): Promise<void> {
  await phone.getField('Business name').fill(businessName);
  await phone.getField('Contact name (optional)').fill(contactName);
  await phone.getField('Phone number').fill(phoneNumber);
}

/** From any tab, adds a provider at the phone's position. Ends on the provider's detail screen. */
export async function addProviderManually(phone: Phone, input?: ProviderInput): Promise<void> {
  await phone.openTab('Prospects');
  await phone.tapButton('Add manually');
  await fillProviderForm(phone, input);
  await expect(phone.getText('Pin from the phone’s position')).toBeVisible();
  await phone.tapButton('Save provider');
  await expect(phone.getText('No visits yet')).toBeVisible();
}

/** From any tab, finds a provider by name. Ends on the provider's detail screen. */
export async function openProvider(phone: Phone, businessName: string): Promise<void> {
  await phone.openTab('Prospects');
  await phone.getField('Name, phone or street').fill(businessName);
  await expect(phone.page.getByRole('radio', { name: 'All 1', exact: true })).toBeVisible();
  await phone.page.getByRole('button', { name: businessName }).click();
  await expect(phone.getButton('Directions')).toBeVisible();
}

/** Moves the phone distanceM south of the provider on the current screen. */
export function moveToProvider(phone: Phone, distanceM: number): Promise<void> {
  return phone.page.evaluate((offsetM) => window.phone.moveToCurrentProvider(offsetM), distanceM);
}

/** Leaves the app, changes the permission as system settings would, and returns. */
export async function setLocationPermission(
  phone: Phone,
  location: PermissionStatus,
): Promise<void> {
  await phone.setDeviceState({ lifecycle: { isForeground: false, changedAt: Date.now() } });
  await phone.page.evaluate(() => new Promise(requestAnimationFrame));
  await phone.setDeviceState({ permissions: { camera: 'granted', calendar: 'granted', location } });
  await phone.setDeviceState({ lifecycle: { isForeground: true, changedAt: Date.now() } });
}

/** From provider detail and within the geofence. Ends on the check-in confirmation. */
export async function checkInAtProvider(phone: Phone): Promise<void> {
  await phone.tapButton('Check in');
  await expect(phone.getText('Checked in')).toBeVisible();
}

/** From provider detail or the check-in confirmation. Ends in the package editor. */
export async function startProviderPackage(phone: Phone): Promise<void> {
  await phone.tapButton('Start package');
  await expect(phone.getButton(/^(Start|Continue) package$/)).toBeHidden();
}
