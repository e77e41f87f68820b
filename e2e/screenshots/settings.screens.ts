import { ignoreConsoleError } from '../support/commonSteps';
import { expect, seededLogins } from '../support/fixtures';
import { respondWith } from '../support/routeHandlers';
import { test } from '../support/screenshotFixtures';

test('settings', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(seededLogins.agent);
  await expect(phone.getText('Synced')).toBeVisible();
  await phone.setDeviceState({ biometricOutcome: 'success' });
  await phone.tapButton('Settings');
  await phone.page.getByRole('switch', { name: 'Biometric unlock' }).click();
  await captureScreen(phone, 'Agent');
  await phone.getButton('Sign out').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'Agent, end');
  await phone.tapButton('Sign out');
  await captureScreen(phone, 'Sign out with unsent work');
  await phone.tapButton('Cancel');

  await phone.tapButton(/^Privacy notice/);
  await captureScreen(phone, 'Privacy notice');
  await phone.getText('Tabbas Services Ltd').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'Privacy notice, end');

  const reviewerPhone = await openPhone(seededLogins.reviewer);
  await reviewerPhone.tapButton('Settings');
  await captureScreen(reviewerPhone, 'Reviewer');
  await reviewerPhone.tapButton('Change password');
  await captureScreen(reviewerPhone, 'Change password');
  await reviewerPhone.setDeviceState({ connectionType: 'none' });
  await reviewerPhone.getField('New password').fill('short');
  await reviewerPhone.tapButton('Change password');
  await captureScreen(reviewerPhone, 'Field errors, offline');
});

test('fatal error', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(seededLogins.reviewer);
  // A territory without its fields makes the screen throw a TypeError, which React logs.
  await phone.page.route(/\/api\/territories\?/, respondWith({ items: [{}] }));
  await ignoreConsoleError(phone, 'TypeError');
  await phone.openTab('Territories');
  await expect(phone.getText('Tabbas ran into a problem')).toBeVisible();
  await captureScreen(phone, 'Fatal error');
});

test('database read error', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(seededLogins.agent);
  await expect(phone.getButton('Fix')).toBeVisible();
  await ignoreConsoleError(phone, 'disk I/O error');
  await phone.page.evaluate(() =>
    Object.assign(window.phone.services.session?.agent?.database.reader ?? {}, {
      select() {
        throw new Error('disk I/O error');
      },
    }),
  );
  for (const tabName of ['Prospects', 'Packages', 'Revisits', 'Messages']) {
    await phone.openTab(tabName);
    await expect(phone.getButton('Retry')).toBeVisible();
    await captureScreen(phone, tabName);
  }
});
