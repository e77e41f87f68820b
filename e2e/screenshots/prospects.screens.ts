import { buildProvider, TERRITORY } from '@dev/testing/builders';
import { addProvider } from '@dev/testing/workflows';
import type { Schemas } from '@models/apiTypes';
import { expect, seededLogins } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { fillProviderForm, openProvider, setLocationPermission } from '../support/providerSteps';
import { test } from '../support/screenshotFixtures';

const NEARBY_URL = '**/places/nearby*';
const PULL_URL = '**/sync/pull*';
const OUTSIDE_POSITION = { lat: 6.56, lng: 3.38 };

function waitForText(phone: Phone, text: string | RegExp): Promise<void> {
  return expect(phone.getText(text).first()).toBeVisible();
}

test('prospects', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(seededLogins.agent);
  const searchField = phone.getField('Name, phone or street');
  await phone.openTab('Prospects');
  await waitForText(phone, /nearest first$/);
  await captureScreen(phone, 'List');
  await phone.tapButton('Show map');
  await captureScreen(phone, 'Map');
  await searchField.fill('bisi couture');
  await phone.tapButton('Bisi Couture');
  await captureScreen(phone, 'Tapped pin');
  await phone.tapButton('Show list');
  await searchField.fill('zzz');
  await captureScreen(phone, 'No match');
  await phone.tapButton('Show all providers');
  await setLocationPermission(phone, 'blocked');
  await phone.setDeviceState({ connectionType: 'none' });
  await waitForText(phone, 'Sorted by name');
  await captureScreen(phone, 'Offline, no position');
  await setLocationPermission(phone, 'granted');
  await openProvider(phone, 'Bisi Couture');
  await captureScreen(phone, 'Provider with a package');
  await phone.tapButton('More actions');
  await captureScreen(phone, 'Menu');
  await phone.tapButton(/^Edit details/);
  await phone.getField('Address (optional)').fill('Opposite Ọjà Tẹ́júoṣó, second gate');
  await captureScreen(phone, 'Edit provider');
  await phone.tapButton('Back');
  await captureScreen(phone, 'Unsaved changes');
});

test('prospects before and after a pull', async ({ openPhone, captureScreen, team }) => {
  const phone = await openPhone();
  const { page } = phone;
  const relaunchWithChanges = async (changes: Schemas['ChangeSet']) => {
    await page.route(PULL_URL, async (route) => {
      const response = await route.fetch();
      const pullPage = await response.json();
      await route.fulfill({
        response,
        json: { ...pullPage, changes: { ...pullPage.changes, ...changes } },
      });
    });
    await phone.launch();
    await phone.openTab('Prospects');
  };
  await page.route(PULL_URL, () => undefined);
  await phone.signIn(team.agent);
  await phone.openTab('Prospects');
  await captureScreen(phone, 'Loading');
  await phone.setDeviceState({ connectionType: 'none' });
  await captureScreen(phone, 'Not downloaded');
  await phone.setDeviceState({ connectionType: 'wifi' });
  await relaunchWithChanges({ territories: [] });
  await waitForText(phone, 'You have no territory yet');
  await captureScreen(phone, 'No territory');

  const provider = buildProvider({
    status: 'in_progress',
    activeAgentId: 'agent-2',
    contactName: '',
    phone: null,
  });
  const changes = { territories: [TERRITORY], providers: [provider] };
  await relaunchWithChanges(changes);
  await openProvider(phone, provider.businessName);
  await phone.tapButton('Call');
  await captureScreen(phone, 'With a colleague, no phone');
  provider.deletionRequested = true;
  await page.evaluate(() => window.phone.services.session?.agent?.syncEngine.sync());
  await waitForText(phone, 'This provider is not on this phone');
  await captureScreen(phone, 'Hidden provider');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('find nearby', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(seededLogins.agent);
  const { page } = phone;
  await phone.openTab('Prospects');
  await phone.setDeviceState({ receiver: 'no_fix' });
  await phone.tapButton('Find nearby');
  await captureScreen(phone, 'Locating');
  await phone.setDeviceState({ receiver: 'on' });
  await waitForText(phone, /within 1\skm$/);
  await phone.setDeviceState({ position: { lat: 6.511, lng: 3.3792 } });
  await waitForText(phone, 'Search from here');
  await captureScreen(phone, 'Results, after moving');
  await phone.tapButton('All services');
  await captureScreen(phone, 'Service filter');
  await page.getByRole('checkbox', { name: 'Roofing' }).click();
  await waitForText(phone, 'Nothing within 1 km');
  await captureScreen(phone, 'No results');
  await page.route(NEARBY_URL, () => undefined);
  await phone.tapButton('Search within 3 km');
  await captureScreen(phone, 'Loading');
  await page.route(NEARBY_URL, (route) => route.abort());
  await page.getByRole('radio', { name: '500 m' }).click();
  await waitForText(phone, 'Nearby search needs signal');
  await captureScreen(phone, 'No signal');
  await setLocationPermission(phone, 'blocked');
  await waitForText(phone, 'Location access is off');
  await captureScreen(phone, 'Permission denied');
});

test('provider form', async ({ openHeadlessAgent, openPhone, captureScreen, team }) => {
  const phone = await openPhone(team.agent);
  await phone.openTab('Prospects');
  await waitForText(phone, /^No prospects yet/);
  await phone.setDeviceState({ connectionType: 'none' });
  await captureScreen(phone, 'Empty territory, offline');
  await phone.setDeviceState({ connectionType: 'wifi' });
  const agent = await openHeadlessAgent(team.agent);
  await addProvider(agent);
  await agent.syncEngine.sync();
  await phone.launch();
  await phone.openTab('Prospects');
  await waitForText(phone, 'Kings Cut Barbers');

  await phone.tapButton('Add manually');
  await waitForText(phone, 'Pin from the phone’s position');
  await captureScreen(phone, 'Blank');
  await phone.getField('Phone number').fill('0803 000 0142');
  await phone.tapButton('Save provider');
  await captureScreen(phone, 'Errors');
  await fillProviderForm(phone, { businessName: 'King’s Cut Barbing Salon' });
  await phone.tapButton('Save provider');
  await waitForText(phone, 'Is this already saved?');
  await captureScreen(phone, 'Likely duplicate');
  await phone.tapButton('Keep editing');
  await phone.tapButton('Choose on map');
  await captureScreen(phone, 'Pin picker');
  await phone.tapButton('Use this spot');
  await phone.setDeviceState({ receiver: 'location_off' });
  await phone.tapButton('Use my position');
  await waitForText(phone, 'No GPS position');
  await captureScreen(phone, 'Location off');
  await phone.setDeviceState({ receiver: 'on', position: OUTSIDE_POSITION });
  await waitForText(phone, 'The pin is outside your territory');
  await captureScreen(phone, 'Outside the territory');
});
