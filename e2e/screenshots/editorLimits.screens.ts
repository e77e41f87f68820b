import { createDeviceControls } from '@dev/fakes/deviceControls';
import { createDraft } from '@dev/testing/workflows';
import { MAX_PORTFOLIO_COUNT } from '@models/checklist';
import { requestDeletion } from '@services/privacy/requestDeletion';
import { scrollToText } from '../support/commonSteps';
import {
  acceptPrivacyNotice,
  completePackage,
  enterIdentity,
  openNewPackage,
  openStep,
  signConsent,
  submitFromEditor,
} from '../support/editorSteps';
import { expect } from '../support/fixtures';
import { openProvider, startProviderPackage } from '../support/providerSteps';
import { openReview } from '../support/reviewSteps';
import { test } from '../support/screenshotFixtures';

const MAX_PACKAGE_LOOKUP_COUNT = 5;
const LONG_CAPTION =
  'Aṣọ-òkè bridal set with a beaded gèlè, finished in two days for a wedding in Ìbàdàn';
const { permissions } = createDeviceControls().getState();

test('editor limits', async ({ openPhone, openHeadlessAgent, team, captureScreen }) => {
  const otherDevice = await openHeadlessAgent(team.agent);
  const { providerId } = await createDraft(otherDevice, { photos: [] });
  await otherDevice.syncEngine.sync();
  const phone = await openPhone(team.agent);
  await openProvider(phone, 'Kings Cut Barbers');
  await startProviderPackage(phone);
  await acceptPrivacyNotice(phone);

  await openStep(phone, 'Consent');
  await signConsent(phone);
  await enterIdentity(phone);
  for (let index = 0; index <= MAX_PACKAGE_LOOKUP_COUNT; index += 1) {
    await phone.getField('BVN').fill(`2200000910${index}`);
    await phone.tapButton(/^Verify/);
    await expect(phone.getText(/^(Match|Not checked)$/)).toHaveCount(2);
  }
  await expect(phone.getText('This package has used all its on-site checks.')).toBeVisible();
  await captureScreen(phone, 'Look-up limit');

  // The fake grants every request, whereas a user can dismiss the system prompt.
  await phone.page.evaluate(() => {
    window.phone.services.device.permissions.request = async () => 'denied';
  });
  await phone.setDeviceState({ permissions: { ...permissions, camera: 'denied' } });
  await openStep(phone, 'Documents');
  await phone.tapButton('Scan NIN card');
  await expect(phone.getButton('Allow camera')).toBeVisible();
  await captureScreen(phone, 'Camera permission');
  await phone.tapButton('Close');

  await phone.setDeviceState({ permissions, cameraHardware: 'faulty' });
  await phone.tapButton('Scan NIN card');
  await expect(phone.getText('The camera is not working')).toBeVisible();
  await captureScreen(phone, 'Camera failure');
  await phone.tapButton('Close');

  await phone.setDeviceState({ permissions: { ...permissions, camera: 'unavailable' } });
  await openStep(phone, 'Profile photo');
  await expect(phone.getText('This phone has no camera')).toBeVisible();
  await captureScreen(phone, 'No camera');

  await requestDeletion({ agent: otherDevice, api: otherDevice.api }, { providerId, note: null });
  await expect(phone.getText('This package is no longer here')).toBeVisible();
  await captureScreen(phone, 'Package deleted');
});

test('full portfolio', async ({ openPhone, team, captureScreen }) => {
  const businessName = 'Adé Bridal House';
  const phone = await openPhone(team.agent);
  await openNewPackage(phone, businessName);
  await completePackage(phone);
  await openStep(phone, 'Portfolio');
  await phone.getField('Caption for Photo 1').fill(LONG_CAPTION);
  await phone.tapButton('From gallery');
  await phone.tapButton('Take photos');
  for (let count = 3; count < MAX_PORTFOLIO_COUNT; count += 1) {
    await expect(phone.getText(`${count} of 20 saved`)).toBeVisible();
    await phone.tapButton('Take photo');
  }
  await expect(phone.getText(/^The portfolio is full/)).toBeVisible();
  await captureScreen(phone, '20 photos');
  await openStep(phone, 'Review');
  await captureScreen(phone, 'One thing left');
  await openStep(phone, 'Portfolio');
  for (let number = 2; number <= MAX_PORTFOLIO_COUNT; number += 1) {
    await phone.getField(`Caption for Photo ${number}`).fill(`Gown ${number}`);
  }
  await captureScreen(phone, 'Last photo');
  await submitFromEditor(phone);
  await expect(phone.getText('23 of 23 sent')).toBeVisible();

  const reviewer = await openPhone(team.reviewer);
  await openReview(reviewer, businessName);
  await scrollToText(reviewer, 'Portfolio');
  await captureScreen(reviewer, 'Review, 20 photos');
  await reviewer.tapButton(LONG_CAPTION);
  await expect(reviewer.getButton('Rotate')).toBeVisible();
  await captureScreen(reviewer, 'Viewer, 23 photos');
});
