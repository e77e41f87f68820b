import { completePackage, submitFromEditor } from '../support/editorSteps';
import { expect } from '../support/fixtures';
import {
  addProviderManually,
  checkInAtProvider,
  startProviderPackage,
} from '../support/providerSteps';
import { test } from '../support/screenshotFixtures';

test('sync status', async ({ openPhone, team, captureScreen }) => {
  const phone = await openPhone(team.agent);
  const { page } = phone;
  await phone.tapButton('Sync status: Synced');
  await captureScreen(phone, 'All sent');

  await page.getByRole('switch', { name: 'Wi-Fi only' }).click();
  await phone.setDeviceState({ connectionType: 'none' });
  await phone.tapButton('Back');
  await addProviderManually(phone, { businessName: 'Ọláyínká & Daughters Catering Services' });
  await checkInAtProvider(phone);
  await startProviderPackage(phone);
  await completePackage(phone);
  await submitFromEditor(phone);
  await phone.tapButton('Done');
  await phone.tapButton('Sync status: 1 queued');
  await captureScreen(phone, 'Offline');

  await phone.setDeviceState({ connectionType: 'cellular' });
  await captureScreen(phone, 'Waiting for Wi-Fi');

  let partCount = 0;
  await page.route('**/api/media/*', (route) =>
    ++partCount > 2 ? route.abort() : route.continue(),
  );
  await phone.tapButton('Send now on mobile data');
  await expect(phone.getText(/^Next try in/)).toBeVisible();
  await captureScreen(phone, 'Upload interrupted');

  await page.route('**/api/media/*', (route) =>
    route.fulfill({
      status: 422,
      headers: { 'Tabbas-Api': '1' },
      json: { code: 'invalid_image', message: '', fields: [] },
    }),
  );
  await phone.tapButton('Send now on mobile data');
  await expect(phone.getButton('Discard')).toBeVisible();
  await captureScreen(phone, 'Refused');
  await phone.tapButton('Discard');
  await captureScreen(phone, 'Discard');

  await phone.tapButton('Cancel');
  await phone.tapButton('Back');
  await addProviderManually(phone, { phoneNumber: '+234 803 000 0177' });
  await phone.tapButton('Back');
  await phone.openTab('Home');
  await phone.tapButton('Sync status: 1 queued');
  await expect(phone.getText('Provider saved')).toBeHidden();
  await captureScreen(phone, 'Waiting and refused');
});
