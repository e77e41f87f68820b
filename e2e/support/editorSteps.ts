/** Steps through the package editor. */
import { expect } from '@playwright/test';

import { buildPackageFields } from '@dev/testing/builders';
import type { Identity } from '@models/identity';
import { formatDobInput } from '@models/identityInput';
import type { Phone } from './phone';
import { addProviderManually, checkInAtProvider, startProviderPackage } from './providerSteps';

type StepName =
  | 'Identity'
  | 'Documents'
  | 'Profile photo'
  | 'Service categories'
  | 'Portfolio'
  | 'Consent'
  | 'Review';
type DocumentName = 'NIN card' | 'BVN slip' | 'CAC certificate';

const SIGNATURE_POINT_COUNT = 28;

/** From any tab, adds a provider, checks in and starts a package. Ends on the privacy notice. */
export async function openNewPackage(phone: Phone, businessName?: string): Promise<void> {
  await addProviderManually(phone, { businessName });
  await checkInAtProvider(phone);
  await startProviderPackage(phone);
}

export function openStep(phone: Phone, name: StepName): Promise<void> {
  return phone.openTab(`${name} step`);
}

export function acceptPrivacyNotice(phone: Phone): Promise<void> {
  return phone.tapButton('They agree to start');
}

export async function enterIdentity(
  phone: Phone,
  overrides: Partial<Identity> = {},
): Promise<void> {
  const { bvn, nin, fullName, dob, cacNumber } = buildPackageFields(overrides);
  await openStep(phone, 'Identity');
  await phone.getField('BVN').fill(bvn);
  await phone.getField('NIN').fill(nin);
  await phone.getField('Full name, as on the ID').fill(fullName);
  await phone.getField('Date of birth').fill(formatDobInput(dob));
  await phone.getField('CAC number (optional)').fill(cacNumber ?? '');
}

async function takeAndUsePhoto(phone: Phone, cameraButtonName: string): Promise<void> {
  await phone.tapButton(cameraButtonName);
  await phone.tapButton('Take photo');
  await phone.tapButton(/^Use (photo|anyway)$/);
  await expect(phone.page.getByRole('tab', { name: 'Review step' })).toBeVisible();
}

async function addDocument(phone: Phone, name: DocumentName = 'NIN card'): Promise<void> {
  await openStep(phone, 'Documents');
  await takeAndUsePhoto(phone, `Add ${name}`);
}

export async function retakeDocument(phone: Phone, name: DocumentName = 'NIN card'): Promise<void> {
  await openStep(phone, 'Documents');
  await takeAndUsePhoto(phone, `Retake ${name}`);
}

async function addProfilePhoto(phone: Phone): Promise<void> {
  await openStep(phone, 'Profile photo');
  await takeAndUsePhoto(phone, 'Open camera');
}

export async function selectCategory(phone: Phone, name = 'Barbing'): Promise<void> {
  await openStep(phone, 'Service categories');
  await phone.page.getByRole('checkbox', { name, exact: true }).check();
}

/** Expects an empty portfolio. */
async function addPortfolioPhoto(phone: Phone, caption = 'Low fade'): Promise<void> {
  await openStep(phone, 'Portfolio');
  await phone.tapButton('Take photos');
  await phone.tapButton('Take photo');
  await phone.tapButton('Done');
  await phone.getField('Caption for Photo 1').fill(caption);
}

export async function drawSignature({ page }: Phone): Promise<void> {
  const pad = page.getByLabel('Signature pad');
  await pad.hover({ position: { x: 60, y: 120 } });
  const { x, y } = await pad.evaluate((element) => element.getBoundingClientRect().toJSON());
  await page.mouse.down();
  for (let index = 1; index <= SIGNATURE_POINT_COUNT; index += 1) {
    const angle = index * 0.7;
    await page.mouse.move(
      x + 40 + index * 7 + 20 * Math.cos(angle),
      y + 120 - (56 - index * 1.5) * Math.sin(angle),
    );
  }
  await page.mouse.up();
}

/** Expects the Consent step, unsigned. */
export async function signConsent(phone: Phone): Promise<void> {
  await phone.page.getByRole('checkbox', { name: /I agree/ }).click();
  await phone.tapButton('Sign');
  await drawSignature(phone);
  await phone.tapButton('Save signature');
  await expect(phone.getField('Signature pad')).toBeHidden();
}

/** Goes from the privacy notice of a new package to its Review step, ready to submit. */
export async function completePackage(
  phone: Phone,
  identity: Partial<Identity> = {},
): Promise<void> {
  await acceptPrivacyNotice(phone);
  await enterIdentity(phone, identity);
  await addDocument(phone);
  await addProfilePhoto(phone);
  await selectCategory(phone);
  await addPortfolioPhoto(phone);
  await openStep(phone, 'Consent');
  await signConsent(phone);
  await openStep(phone, 'Review');
  await expect(phone.getText('Ready to submit')).toBeVisible();
}

/** Ends on the confirmation, where "Done" opens Home and "View package" opens the package. */
export async function submitFromEditor(phone: Phone): Promise<void> {
  await openStep(phone, 'Review');
  await phone.tapButton('Submit');
  await expect(phone.getText(/^Package (queued|submitted)$/)).toBeVisible();
}
