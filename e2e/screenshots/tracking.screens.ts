import { chooseOption, scrollToText } from '../support/commonSteps';
import { expect, seededLogins } from '../support/fixtures';
import { test } from '../support/screenshotFixtures';

test('agent tracking', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(seededLogins.agent);
  await expect(phone.getButton('Fix')).toBeVisible();
  await captureScreen(phone, 'Home');

  await phone.tapButton('Performance');
  await expect(phone.getText('Prospects added')).toBeVisible();
  await captureScreen(phone, 'Performance');
  await phone.page.getByRole('radio').nth(1).click();
  await phone.page.getByRole('img', { name: /^Chart for/ }).hover();
  await phone.page.mouse.down();
  await captureScreen(phone, 'Last month, a day touched');
  await phone.page.mouse.up();
  await scrollToText(phone, 'Why packages came back');
  await captureScreen(phone, 'Funnel and return reasons');
  await phone.tapButton('Back');

  await phone.openTab('Packages');
  await expect(phone.getButton(/^Bisi Couture/)).toBeVisible();
  await captureScreen(phone, 'Packages');
  await phone.tapButton(/^Bisi Couture/);
  await expect(phone.getText('Reason from operations')).toBeVisible();
  await captureScreen(phone, 'Returned package');
  await scrollToText(phone, 'Open the provider');
  await captureScreen(phone, 'Package summary');
  await phone.tapButton('Back');

  await phone.openTab('Home');
  await phone.tapButton(/^Approved: /);
  await captureScreen(phone, 'Approved packages');
  await phone
    .getButton(/Approved$/)
    .first()
    .click();
  await expect(phone.getText('This provider is onboarded')).toBeVisible();
  await captureScreen(phone, 'Approved package');
  await phone.tapButton('Back');
  await phone.tapButton('Search packages');
  await phone.getField('Name, phone or street').fill('zzz');
  await expect(phone.getText('No packages match')).toBeVisible();
  await captureScreen(phone, 'No results');
});

test('reviewer tracking', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(seededLogins.reviewer);
  await expect(phone.getText(/waiting · oldest first/)).toBeVisible();
  await captureScreen(phone, 'Review queue');
  await phone.tapButton('Territory');
  await captureScreen(phone, 'Territory filter');
  await phone.tapButton(/^Yaba/);

  await phone.tapButton('Search');
  await expect(phone.getButton(/Approved$/).first()).toBeVisible();
  await captureScreen(phone, 'Package search');
  await chooseOption(phone, 'Providers');
  await phone.getField('Name, phone or agent').fill('amaka');
  await expect(phone.getButton(/Yaba · Amaka/).first()).toBeVisible();
  await captureScreen(phone, 'Provider search');
  await phone.tapButton('Back');

  await phone.tapButton('Targets');
  await expect(phone.getButton('Set target for Yaba')).toBeVisible();
  await captureScreen(phone, 'Targets by territory');
  await phone.page.getByRole('radio').first().click();
  await chooseOption(phone, 'By agent');
  await expect(phone.getButton('Set target for Amaka Okafor')).toBeVisible();
  await captureScreen(phone, 'Next month by agent');
  await phone.page.getByRole('radio').nth(1).click();
  await chooseOption(phone, 'By territory');
  await phone.tapButton(/^Yaba/);
  await expect(phone.getButton('Set for every agent')).toBeVisible();
  await captureScreen(phone, 'One territory');
  await phone.tapButton('Set target for Amaka Okafor');
  await phone.getField('Approved packages').fill('4.5');
  await phone.tapButton('Save target');
  await captureScreen(phone, 'Invalid target');
  await phone.page.keyboard.press('Escape');

  await phone.tapButton(/^Amaka Okafor/);
  await expect(phone.getText('Prospects added')).toBeVisible();
  await captureScreen(phone, 'Agent page');
  await scrollToText(phone, 'Recent check-ins');
  await captureScreen(phone, 'Recent check-ins');
});
