import partnerNumbers from '@dev/partnerNumbers.json';
import {
  acceptPrivacyNotice,
  completePackage,
  enterIdentity,
  openNewPackage,
  openStep,
  signConsent,
} from './support/editorSteps';
import { expect, test } from './support/fixtures';

const { dobMismatch, nameMismatch, notFound, partnerDown } = partnerNumbers;

test('an agent verifies an identity on site', async ({ openPhone, team }) => {
  const phone = await openPhone(team.agent);
  await openNewPackage(phone);
  await acceptPrivacyNotice(phone);

  await test.step('offline: Verify now takes consent, then waits for signal', async () => {
    await phone.setDeviceState({ connectionType: 'none' });
    await enterIdentity(phone, { bvn: notFound.bvn, nin: dobMismatch.nin, cacNumber: 'BN3104472' });
    await phone.tapButton('Verify now');
    await signConsent(phone);
    await expect(phone.getText(/The check will run when signal returns/)).toBeVisible();
  });

  await test.step('the draft and its request survive a relaunch', async () => {
    await phone.launch();
    await phone.openTab('Packages');
    await phone.tapButton(/^Kings Cut Barbers/);
    await openStep(phone, 'Identity');
    await expect(phone.getText('Pending')).toHaveCount(3);
  });

  await test.step('not found: the result appears when signal returns', async () => {
    await phone.setDeviceState({ connectionType: 'cellular' });
    await expect(phone.getText('No BVN record has this number.')).toBeVisible();
  });

  await test.step('mismatch: the step names the field that differs', async () => {
    await expect(phone.getText('The date of birth differs from the NIN record.')).toBeVisible();
  });

  await test.step('an edit clears only the results that depended on it', async () => {
    await phone.getField('Date of birth').fill('12031988');
    await expect(phone.getText('Mismatch')).toBeHidden();
    await expect(phone.getText('Active')).toBeVisible();
  });

  await test.step('match: the corrected details pass', async () => {
    await phone.getField('BVN').fill('220 0000 9153');
    await phone.tapButton('Verify again');
    await expect(phone.getText('Match')).toHaveCount(2);
  });
});

test('an agent submits a package whose checks did not pass', async ({ openPhone, team }) => {
  const phone = await openPhone(team.agent);
  await openNewPackage(phone);
  await completePackage(phone, { bvn: nameMismatch.bvn, nin: partnerDown.nin });

  await test.step('partner down: the step says that the records cannot be reached', async () => {
    await openStep(phone, 'Identity');
    await phone.tapButton('Verify now');
    await expect(phone.getText('The records cannot be reached right now.')).toBeVisible();
  });

  await test.step('Submit asks the agent to confirm the known mismatch', async () => {
    await openStep(phone, 'Review');
    await phone.tapButton('Submit');
    await expect(phone.getText('The name differs from the BVN record.')).toBeVisible();
    await phone.tapButton('Submit anyway');
    await expect(phone.getText('Package submitted')).toBeVisible();
    await expect(phone.getText('4 of 4 sent')).toBeVisible();
  });
});
