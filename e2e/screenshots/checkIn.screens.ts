import { createDeviceControls } from '@dev/fakes/deviceControls';
import { addProvider } from '@dev/testing/workflows';
import { expect } from '../support/fixtures';
import { moveToProvider, openProvider, setLocationPermission } from '../support/providerSteps';
import { test } from '../support/screenshotFixtures';

const BUSINESS_NAME = 'Ọláyínká & Ɗanjuma Generator and Inverter Works';
// 55 m north of the territory's southern edge.
const PIN_NEAR_EDGE = { lat: 6.4905, lng: 3.38 };

test('check-in', async ({ openHeadlessAgent, openPhone, captureScreen, team }) => {
  const agent = await openHeadlessAgent(team.agent);
  await addProvider(agent, {
    businessName: BUSINESS_NAME,
    categoryIds: ['generator_repair'],
    ...PIN_NEAR_EDGE,
  });
  await agent.syncEngine.sync();
  const phone = await openPhone(team.agent);
  const captureState = async (text: string) => {
    await expect(phone.getText(text)).toBeVisible({ timeout: 60_000 });
    await captureScreen(phone, text);
  };

  await openProvider(phone, BUSINESS_NAME);
  await moveToProvider(phone, 40);
  await captureState('In range');
  const { freeBytes } = createDeviceControls().getState();
  await phone.setDeviceState({ freeBytes: 0 });
  await phone.tapButton('Check in');
  await captureState('The check-in was not saved');
  await phone.setDeviceState({ freeBytes });
  await phone.tapButton('Try again');
  await captureState('Checked in');
  await phone.tapButton('Done');

  await moveToProvider(phone, 100);
  await phone.tapButton('Check in');
  await captureState('You are 100 m away');
  await phone.setDeviceState({ receiver: 'no_fix' });
  await phone.tapButton('Try again');
  await captureState('Finding your position');
  await captureState('No GPS position');
  await phone.setDeviceState({ receiver: 'location_off' });
  await captureState('Location is turned off');
  await setLocationPermission(phone, 'approximate');
  await captureState('Precise location is off');
  await setLocationPermission(phone, 'blocked');
  await captureState('Location access is off');

  await moveToProvider(phone, -400);
  await phone.setDeviceState({ receiver: 'on', accuracyM: 180 });
  await setLocationPermission(phone, 'granted');
  await captureState('Waiting for better GPS');
  await phone.setDeviceState({ accuracyM: 9 });
  await phone.page.getByRole('radio', { name: 'Other' }).click();
  await captureState('Why check in from here?');
  await phone.tapButton('Cancel');
  await phone.page.getByRole('radio', { name: 'Pin is in the wrong place' }).click();
  await captureState('You are 400 m away');
  await phone.tapButton('Log reason');
  await captureState('Move the pin here?');
  await phone.tapButton('Move pin here');
  await captureState('Flagged: Pin is in the wrong place');
  await phone.tapButton('Done');
  await phone.getText(/^Pin from a check-in/).scrollIntoViewIfNeeded();
  await captureState('Visits');
});
