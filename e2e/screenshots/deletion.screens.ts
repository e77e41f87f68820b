import { sendPackage } from '@dev/testing/connectedPhone';
import { addProvider } from '@dev/testing/workflows';
import { requestDeletion } from '@services/privacy/requestDeletion';
import { openDeletionRequest } from '../support/accessSteps';
import { expect } from '../support/fixtures';
import { openProvider } from '../support/providerSteps';
import { respondWith } from '../support/routeHandlers';
import { test } from '../support/screenshotFixtures';

const LONG_NAME = 'Ọláyínká Adéṣọlá-Ɗanjuma Fashion and Bridal House';

test('deletion', async ({ openPhone, openHeadlessAgent, team, captureScreen }) => {
  const agent = await openHeadlessAgent(team.agent);
  await sendPackage(agent, { provider: { businessName: LONG_NAME } });
  const providerId = await addProvider(agent, { businessName: 'Ade Shoe Clinic' });
  await requestDeletion({ agent, api: agent.api }, { providerId, note: null });
  await agent.syncEngine.sync();

  const agentPhone = await openPhone(team.agent);
  await openProvider(agentPhone, LONG_NAME);
  await agentPhone.tapButton('More actions');
  await agentPhone.tapButton(/^Request deletion/);
  await captureScreen(agentPhone, 'Request');
  await agentPhone.getField(/How did they ask/).fill('In person. She is closing the shop.');
  await agentPhone.setDeviceState({ connectionType: 'none' });
  await agentPhone.tapButton('Record request');
  await captureScreen(agentPhone, 'Confirmation, offline');
  await agentPhone.tapButton('Record and hide');
  await expect(agentPhone.page.getByRole('tab', { name: 'Prospects' })).toBeVisible();
  await expect(agentPhone.getText(LONG_NAME)).toBeHidden();
  await agentPhone.setDeviceState({ connectionType: 'wifi' });

  const phone = await openPhone(team.reviewer);
  await phone.tapButton(/Deletion request/);
  await openDeletionRequest(phone, 'Ade Shoe Clinic');
  await phone.tapButton('Decline');
  await phone.tapButton('Decline request');
  await captureScreen(phone, 'Decline without a reason');
  await phone.getText('Legal duty to keep the records').click();
  await phone.tapButton('Decline request');
  await expect(phone.getText('Declined')).toBeVisible();
  await captureScreen(phone, 'Declined');
  await phone.tapButton('Back');
  await captureScreen(phone, 'List');

  await openDeletionRequest(phone, LONG_NAME);
  await captureScreen(phone, 'Pending');
  await phone.tapButton('Erase data');
  await captureScreen(phone, 'Erase confirmation');
  await phone.tapButton('Erase for good');
  await expect(phone.getText('Erased provider')).toBeVisible();
  await captureScreen(phone, 'Erased');
});

test('deletion list states', async ({ openPhone, team, captureScreen }) => {
  const phone = await openPhone(team.reviewer);
  await phone.setDeviceState({ connectionType: 'none' });
  await phone.tapButton(/Deletion request/);
  await captureScreen(phone, 'Offline');

  let releaseResponse = () => {};
  const responseReleased = new Promise<void>((resolve) => (releaseResponse = resolve));
  await phone.page.route('**/deletion-requests?*', async (route) => {
    await responseReleased;
    await respondWith({ items: [], nextOffset: null, pendingCount: 0 })(route);
  });
  await phone.setDeviceState({ connectionType: 'wifi' });
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await captureScreen(phone, 'Loading');
  releaseResponse();
  await expect(phone.getText('No deletion requests')).toBeVisible();
  await captureScreen(phone, 'Empty');
});
