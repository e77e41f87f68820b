import { createDeviceControls } from '@dev/fakes/deviceControls';
import partnerNumbers from '@dev/partnerNumbers.json';
import { buildJpegPhoto } from '@dev/testing/connectedPhone';
import { createDraft, REQUIRED_MEDIA_KINDS } from '@dev/testing/workflows';
import { updatePackageFields } from '@services/packages/editPackage';
import { requestVerification, submitPackage } from '@services/packages/packageLifecycle';
import {
  acceptPrivacyNotice,
  completePackage,
  drawSignature,
  enterIdentity,
  openNewPackage,
  openStep,
  selectCategory,
} from '../support/editorSteps';
import { expect, seededLogins } from '../support/fixtures';
import { test } from '../support/screenshotFixtures';

const { businessInactive, dobMismatch, notFound, partnerDown } = partnerNumbers;
const { permissions } = createDeviceControls().getState();

test('editor identity', async ({ openPhone, team, captureScreen }) => {
  const phone = await openPhone(team.agent);
  await openNewPackage(phone);
  await captureScreen(phone, 'Privacy notice');
  await phone.tapButton('The provider declines');
  await captureScreen(phone, 'Provider declines');
  await phone.tapButton('Cancel');
  await acceptPrivacyNotice(phone);
  await phone.getField('BVN').fill('2200000');
  await captureScreen(phone, 'Typing');
  await enterIdentity(phone, { bvn: '2200000482', nin: '08030000142', dob: '2012-11-04' });
  await phone.tapButton('Next');
  await captureScreen(phone, 'Errors');

  await phone.setDeviceState({ connectionType: 'none' });
  await enterIdentity(phone, { nin: dobMismatch.nin, cacNumber: 'BN3104472' });
  await phone.tapButton('Verify now');
  await captureScreen(phone, 'Consent');
  await phone.page.getByRole('checkbox').click();
  await phone.tapButton('Sign');
  await phone.getField('Signature pad').click();
  await phone.tapButton('Save signature');
  await captureScreen(phone, 'A dot');
  await phone.tapButton('Clear');
  await drawSignature(phone);
  await captureScreen(phone, 'Signature');
  await phone.tapButton('Save signature');
  await expect(phone.getText('No signal')).toBeVisible();
  await captureScreen(phone, 'Verify offline');

  await phone.page.evaluate(() =>
    window.phone.services.settingsStore.setState({ isWifiOnly: true }),
  );
  await phone.setDeviceState({ connectionType: 'cellular' });
  await captureScreen(phone, 'Wi-Fi only');
  await phone.tapButton('Send now on mobile data');
  await expect(phone.getText('Active')).toBeVisible();
  await expect(phone.getText('Pending')).toHaveCount(0);
  await captureScreen(phone, 'Mismatch');

  await phone.setDeviceState({ connectionType: 'wifi' });
  await enterIdentity(phone, {
    bvn: notFound.bvn,
    nin: partnerDown.nin,
    cacNumber: businessInactive.cac,
  });
  await phone.tapButton('Verify now');
  await captureScreen(phone, 'Checking');
  await expect(phone.getText('Not checked')).toBeVisible();
  await captureScreen(phone, 'Not found, partner down');
  await openStep(phone, 'Consent');
  await captureScreen(phone, 'Signed');
  await openStep(phone, 'Review');
  await captureScreen(phone, 'Several things left');
  await phone.setDeviceState({ freeBytes: 0 });
  await selectCategory(phone, 'Plumbing');
  await captureScreen(phone, 'Storage full');
});

test('editor photos', async ({ openPhone, team, captureScreen }) => {
  const phone = await openPhone(team.agent);
  const capturePhotoReview = async (label: string) => {
    await phone.tapButton('Take photo');
    await expect(phone.getButton('Retake')).toBeVisible();
    await captureScreen(phone, label);
  };
  await openNewPackage(phone, 'Ọláyínká Adéṣọ̀kàn & Ɗanjuma Ƙofar Fashion Designers');
  await acceptPrivacyNotice(phone);
  await openStep(phone, 'Documents');
  await captureScreen(phone, 'No documents');
  await phone.tapButton('Add NIN card');
  await captureScreen(phone, 'Card overlay');
  await phone.setDeviceState({ cameraScene: 'blurry' });
  await capturePhotoReview('Blurry');
  await phone.tapButton('Use anyway');
  await phone.setDeviceState({ cameraScene: 'dark' });
  await phone.tapButton('Add CAC certificate');
  await capturePhotoReview('Dark');
  await phone.tapButton('Retake');
  await phone.tapButton('Turn the torch on');
  await captureScreen(phone, 'Page overlay, torch');
  await capturePhotoReview('Clear');
  await phone.tapButton('Use photo');
  await phone.setDeviceState({ cameraScene: 'sharp' });
  await phone.tapButton('Retake NIN card');
  await phone.page.getByRole('radio', { name: 'Paper slip' }).click();
  await captureScreen(phone, 'Strip overlay');
  await phone.tapButton('Close');
  await phone.tapButton('Add BVN slip');
  await captureScreen(phone, 'BVN slip overlay');
  await phone.tapButton('Close');
  await captureScreen(phone, 'Documents');

  await phone.tapButton('Next');
  await captureScreen(phone, 'No profile photo');
  await phone.tapButton('Open camera');
  await captureScreen(phone, 'Face guide');
  await phone.tapButton('Take photo');
  await phone.tapButton('Use photo');
  await expect(phone.getText('Photo taken')).toBeVisible();
  await captureScreen(phone, 'Profile photo');
  await selectCategory(phone, 'Painting');
  await captureScreen(phone, 'Categories');

  await phone.tapButton('Next');
  await captureScreen(phone, 'No portfolio');
  await phone.tapButton('Take photos');
  await phone.tapButton('Take photo');
  await expect(phone.getText('1 of 20 saved')).toBeVisible();
  await captureScreen(phone, 'Several shots');
  await phone.tapButton('Done');
  await phone.tapButton('Finished job');
  await phone.tapButton('From gallery');
  await phone.tapButton('Remove Photo 3');
  await phone.getText('Show their work').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'Portfolio, undo');

  await phone.setDeviceState({ permissions: { ...permissions, camera: 'blocked' } });
  await phone.tapButton('Take photos');
  await captureScreen(phone, 'Camera blocked');
  await phone.tapButton('Close');
  await openStep(phone, 'Documents');
  await captureScreen(phone, 'Step blocked');
});

test('editor submission', async ({ openPhone, team, captureScreen }) => {
  const phone = await openPhone(team.agent);
  await openNewPackage(phone);
  await completePackage(phone, { nin: dobMismatch.nin });
  await captureScreen(phone, 'Ready');
  await openStep(phone, 'Identity');
  await phone.tapButton('Verify now');
  await expect(phone.getText('Mismatch')).toBeVisible();
  await phone.setDeviceState({ connectionType: 'none' });
  await openStep(phone, 'Review');
  await phone.tapButton('Submit');
  await captureScreen(phone, 'Confirm mismatch');
  await phone.tapButton('Submit anyway');
  await expect(phone.getText('Package queued')).toBeVisible();
  await captureScreen(phone, 'Queued');

  await phone.page.route(
    '**/sync/push',
    (route) => route.continue({ postData: route.request().postData()?.replace('Low fade', '') }),
    { times: 1 },
  );
  await phone.setDeviceState({ connectionType: 'wifi' });
  await expect(phone.getText('Package not sent')).toBeVisible();
  await captureScreen(phone, 'Refused');
  await phone.tapButton('Open to fix');
  await phone.tapButton('Submit');
  await phone.tapButton('Submit anyway');
  await expect(phone.getText('4 of 4 sent')).toBeVisible();
  await captureScreen(phone, 'Submitted');
});

test('editor changes', async ({ openPhone, openHeadlessAgent, team, captureScreen }) => {
  const seededPhone = await openPhone(seededLogins.agent);
  await seededPhone.openTab('Packages');
  await seededPhone.tapButton('Fix');
  await expect(seededPhone.getText('Returned by the reviewer')).toBeVisible();
  await captureScreen(seededPhone, 'Returned');
  await openStep(seededPhone, 'Review');
  await captureScreen(seededPhone, 'Returned, Review');

  const otherDevice = await openHeadlessAgent(team.agent);
  const { packageId } = await createDraft(otherDevice, {
    photos: await Promise.all(REQUIRED_MEDIA_KINDS.map((kind) => buildJpegPhoto(kind))),
  });
  await requestVerification(otherDevice, packageId);
  await otherDevice.syncEngine.sync();
  const phone = await openPhone(team.agent);
  await phone.openTab('Packages');
  await phone.tapButton(/^Kings Cut Barbers/);
  await selectCategory(phone, 'Hair styling');
  await updatePackageFields(otherDevice, packageId, { fullName: 'Kingsley Obi' });
  await submitPackage(otherDevice, packageId);
  await expect(phone.getButton('Continue with the latest version')).toBeVisible();
  await captureScreen(phone, 'Updated elsewhere');
  await phone.tapButton('Continue with the latest version');
  await expect(phone.getButton('View package')).toBeVisible();
  await captureScreen(phone, 'Already submitted');
  await phone.tapButton('View package');
  await captureScreen(phone, 'View package');
});
