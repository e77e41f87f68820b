import { addProvider } from '@dev/testing/workflows';
import { saveRevisit } from '@services/revisits/editRevisit';
import { getCurrentTimestamp } from '@utils/time';
import { chooseOption, scrollToText } from '../support/commonSteps';
import { expect, seededLogins } from '../support/fixtures';
import { test } from '../support/screenshotFixtures';

test('revisits', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(seededLogins.agent);
  await expect(phone.getText(/missed before today/)).toBeVisible();
  await scrollToText(phone, 'Today’s revisits');
  await captureScreen(phone, 'Home');
  // Nothing below may change the seeded rows on the server.
  await phone.setDeviceState({ connectionType: 'none' });

  await phone.openTab('Revisits');
  await captureScreen(phone, 'Week');
  await phone.page.getByRole('checkbox').nth(1).click();
  await phone.tapButton(/show the month$/);
  await captureScreen(phone, 'Month, one marked done');
  await phone.tapButton(/Shop was closed/);
  await captureScreen(phone, 'Actions');
  await phone.tapButton('Edit or reschedule');
  await captureScreen(phone, 'Edit');
  await phone.tapButton('Back');
  await phone.tapButton(/Shop was closed/);
  await phone.tapButton('Delete');
  await captureScreen(phone, 'Delete');
  await phone.tapButton('Cancel');

  await phone.tapButton('Schedule a revisit');
  await phone.tapButton(/^Date:/);
  await phone.getField('Date').fill('2020-01-06');
  await phone.getField('Date').press('Enter');
  await phone.tapButton('Save revisit');
  await captureScreen(phone, 'Invalid form');
  await phone.tapButton(/Choose a provider$/);
  await captureScreen(phone, 'Provider picker');
  await phone
    .getButton(/Prospect ·/)
    .first()
    .click();
  await chooseOption(phone, 'Tomorrow morning');
  await chooseOption(phone, 'Owner was away');
  await phone.page.getByRole('switch').click();
  await captureScreen(phone, 'Form');
});

test('day route', async ({ openHeadlessAgent, openPhone, captureScreen, team }) => {
  const phone = await openPhone(seededLogins.agent);
  await phone.tapButton('Plan route');
  await phone.tapButton('Add stops');
  for (const index of [0, 2, 4]) {
    await phone.page.getByRole('checkbox').nth(index).click();
  }
  await captureScreen(phone, 'Add stops');
  await phone.tapButton('Done');
  await captureScreen(phone, 'Route');
  await phone.tapButton('Open the map full screen');
  await captureScreen(phone, 'Full-screen map');
  await phone.tapButton(/providers here$/);
  await captureScreen(phone, 'Zoomed in on a group');
  await phone.tapButton('Back');
  await phone.tapButton('Back');
  await phone.setDeviceState({ receiver: 'location_off' });
  await phone.tapButton('Plan route');
  await scrollToText(phone, 'Not starting from your position');
  await captureScreen(phone, 'Location off');

  const newPhone = await openPhone(team.agent);
  await newPhone.openTab('Revisits');
  await expect(newPhone.getText('No revisits planned')).toBeVisible();
  await captureScreen(newPhone, 'No revisits');
  await newPhone.tapButton('Plan route');
  await captureScreen(newPhone, 'No stops');

  const secondDevice = await openHeadlessAgent(team.agent);
  await saveRevisit(secondDevice, {
    providerId: await addProvider(secondDevice, {
      businessName: 'Ọláyínká Adéwálé & Ɗanjuma Ƙofar-Mata Aṣọ Òkè Weavers',
    }),
    dueAt: getCurrentTimestamp(),
    reason: 'Bring the consent leaflet in Yorùbá, and photograph the CAC certificate again',
    isInCalendar: false,
  });
  await secondDevice.syncEngine.sync();
  await newPhone.launch();
  await newPhone.openTab('Revisits');
  await expect(newPhone.getButton(/^Ọláyínká/)).toBeVisible();
  await captureScreen(newPhone, 'Long name');
  await newPhone.tapButton('Plan route');
  await newPhone.tapButton(/^Check in at/);
  await expect(newPhone.getText('Checked in')).toBeVisible();
  await newPhone.tapButton('Done');
  await captureScreen(newPhone, 'Complete');
});
