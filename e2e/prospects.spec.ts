import { writeFile } from 'node:fs/promises';

import { providers } from '@db/schema/providers';
import { visits } from '@db/schema/visits';
import { runPython } from '@dev/testing/serverStack';
import type { AgentContext } from '@services/agentContext';
import { expect, getServerEnvironment, test } from './support/fixtures';
import {
  checkInAtProvider,
  fillProviderForm,
  moveToProvider,
  startProviderPackage,
} from './support/providerSteps';

const PLACES_CSV = `\ufeffMarket survey
Name;Latitude;Longitude;Category;Address

Ọláyínká Hair Studio;6,5290;3,3990;Hair styling;4 Lagoon Road
`;

/** Resolves the server's providers and visits, as another phone of the agent receives them. */
async function pullRows({ database, syncEngine }: AgentContext) {
  await syncEngine.sync();
  return {
    providers: await database.reader.select().from(providers),
    visits: await database.reader.select().from(visits).orderBy(visits.at),
  };
}

test('an agent adds a provider and visits it offline', async ({
  openHeadlessAgent,
  openPhone,
  team,
}) => {
  const phone = await openPhone(team.agent);
  const { page } = phone;
  await phone.openTab('Prospects');
  await expect(phone.getText('No prospects yet — find nearby or add one')).toBeVisible();
  await phone.setDeviceState({ connectionType: 'none' });

  await test.step('acceptance check 3: a national phone number is rejected until corrected', async () => {
    await phone.tapButton('Add manually');
    await fillProviderForm(phone, { phoneNumber: '0803 000 0142' });
    await phone.tapButton('Save provider');
    await expect(phone.getText(/\+234 followed by 10 digits/)).toBeVisible();
    await phone.tapButton('Use +234');
  });

  await test.step('a tap on the map places the pin', async () => {
    await phone.tapButton('Choose on map');
    await page
      .getByRole('dialog')
      .getByRole('group')
      .click({ position: { x: 120, y: 240 } });
    await phone.tapButton('Use this spot');
    await expect(phone.getText('Pin chosen on the map')).toBeVisible();
    await phone.tapButton('Save provider');
    await expect(phone.getText('No visits yet')).toBeVisible();
  });

  await test.step('the provider opens from its pin in Prospects', async () => {
    await phone.tapButton('Back');
    await phone.tapButton('Show map');
    await phone.tapButton('Kings Cut Barbers');
    await phone.tapButton(/^Kings Cut Barbers Prospect/);
    await expect(phone.getButton('Directions')).toBeVisible();
  });

  await test.step('acceptance check 4: a check-in 400 m away needs a reason', async () => {
    await moveToProvider(phone, 400);
    await phone.tapButton('Check in');
    await expect(phone.getText('You are 400 m away')).toBeVisible();
    await page.getByRole('radio', { name: 'Pin is in the wrong place' }).click();
    await phone.tapButton('Log reason');
    await phone.tapButton('Move pin here');
    await phone.tapButton('Done');
    await expect(phone.getText('Flagged')).toBeVisible();
  });

  await test.step('the server receives the moved pin and both visits', async () => {
    await checkInAtProvider(phone);
    await phone.setDeviceState({ connectionType: 'wifi' });
    const otherPhone = await openHeadlessAgent(team.agent);
    await expect
      .poll(() => pullRows(otherPhone))
      .toMatchObject({
        providers: [{ phone: '+2348030000142', pinSource: 'check_in' }],
        visits: [
          { distanceM: expect.closeTo(400), flagReason: 'Pin is in the wrong place' },
          { distanceM: expect.closeTo(0), flagged: false },
        ],
      });
  });
});

test('an agent finds an imported place and starts its package', async ({
  openHeadlessAgent,
  openPhone,
  team,
}, testInfo) => {
  const csvPath = testInfo.outputPath('places.csv');
  await writeFile(csvPath, PLACES_CSV);
  await runPython(getServerEnvironment(), [
    '-m',
    'flask',
    '--app=dev_app',
    'places',
    'import',
    csvPath,
  ]);
  const phone = await openPhone(team.agent);
  await phone.setDeviceState({ position: { lat: 6.5287, lng: 3.399 } });
  await phone.openTab('Prospects');

  await test.step('tapping a result saves it as a provider', async () => {
    await phone.tapButton('Find nearby');
    await phone.tapButton(/^Ọláyínká Hair Studio/);
    await expect(phone.getText('Add a phone number')).toBeVisible();
    const otherPhone = await openHeadlessAgent(team.agent);
    await expect
      .poll(() => pullRows(otherPhone))
      .toMatchObject({
        providers: [{ lat: 6.529, lng: 3.399, categoryIds: ['hair_styling'], phone: null }],
      });
  });

  await test.step('the saved result opens the provider for a check-in', async () => {
    await phone.tapButton('Back');
    await phone.tapButton(/^Ọláyínká Hair Studio.*Already saved/);
    await checkInAtProvider(phone);
    await startProviderPackage(phone);
  });
});
