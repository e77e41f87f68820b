import partnerNumbers from '@dev/partnerNumbers.json';
import { sendPackage } from '@dev/testing/connectedPhone';
import { updatePackageFields } from '@services/packages/editPackage';
import { submitPackage } from '@services/packages/packageLifecycle';
import { expect, test } from './support/fixtures';
import { approvePackage, openReview, returnPackage } from './support/reviewSteps';
import { dragFingers } from './support/touchGestures';

test('a reviewer returns a mismatch and approves the corrected package', async ({
  team,
  openHeadlessAgent,
  openPhone,
}) => {
  const businessName = `Sweet Crumbs ${team.territory.name}`;
  const agent = await openHeadlessAgent(team.agent);
  const { packageId } = await sendPackage(agent, {
    provider: { businessName },
    fields: { bvn: '22000551904', nin: partnerNumbers.dobMismatch.nin },
  });
  const phone = await openPhone(team.reviewer);

  await test.step('the registry value is shown beside the submitted one', async () => {
    await openReview(phone, businessName);
    await expect(phone.getText(/The date of birth differs/)).toBeVisible();
    await expect(phone.getText('12 Mar 1988')).toBeVisible();
  });

  await test.step('the reviewer returns it, and the agent corrects the NIN', async () => {
    await returnPackage(phone, 'Check the NIN digits', 'Identity');
    await phone.tapButton('Back to queue');
    await agent.syncEngine.sync();
    await updatePackageFields(agent, packageId, { nin: '70000555568' });
    await submitPackage(agent, packageId);
    await agent.syncEngine.sync();
  });

  await test.step('the resubmission shows what changed', async () => {
    await openReview(phone, businessName);
    await expect(phone.getText('NIN: was 700 0000 0003, now 700 0055 5568')).toBeVisible();
    await expect(phone.getText('Record: KINGSLEY CHIDI OBI · 4 Nov 1991')).toHaveCount(2);
  });

  await approvePackage(phone);
});

test('the photo viewer swipes, zooms and rotates', async ({
  team,
  openHeadlessAgent,
  openPhone,
}) => {
  const businessName = `Lens Studio ${team.territory.name}`;
  await sendPackage(await openHeadlessAgent(team.agent), { provider: { businessName } });
  const phone = await openPhone(team.reviewer);
  await openReview(phone, businessName);
  await phone.tapButton('Profile photo');
  await expect(phone.getText('1 of 4')).toBeVisible();
  const photo = phone.page.locator('[aria-label="NIN card"]:not([role])').filter({ visible: true });
  const getPhotoWidth = async () => Math.round((await photo.first().boundingBox())?.width ?? 0);

  await test.step('swipe', async () => {
    await dragFingers(phone, 400, [[340, 60]]);
    await expect(phone.getText('2 of 4')).toBeVisible();
  });

  await test.step('pinch', async () => {
    await dragFingers(phone, 400, [
      [170, 40],
      [220, 350],
    ]);
    await expect.poll(getPhotoWidth).toBeGreaterThan(600);
  });

  await test.step('double tap', async () => {
    await phone.page.mouse.dblclick(200, 400);
    await expect.poll(getPhotoWidth).toBe(390);
  });

  await test.step('rotate', async () => {
    await phone.tapButton('Rotate');
    await expect(phone.page.locator('[style*="rotate(90deg)"]')).toBeVisible();
  });
});
