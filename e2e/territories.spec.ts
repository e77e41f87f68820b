import { addProvider } from '@dev/testing/workflows';
import { offsetCoordinates } from '@models/geometry';
import { expect, test } from './support/fixtures';
import {
  addOutlinePoints,
  choosePlace,
  dragBy,
  openTerritory,
  saveOutline,
} from './support/territorySteps';

// Far from every seeded territory.
const SOKOTO = { lat: 13.06, lng: 5.24 };

test('a reviewer draws a territory, assigns an agent, splits it and moves the agent', async ({
  openPhone,
  openHeadlessAgent,
  team,
}) => {
  const [reviewer, agent] = await Promise.all([openPhone(team.reviewer), openPhone(team.agent)]);
  const requestUrls: string[] = [];
  reviewer.page.on('request', (request) => requestUrls.push(request.url()));
  agent.page.on('request', (request) => requestUrls.push(request.url()));
  const startTerritory = async () => {
    await reviewer.tapButton('New territory');
    await choosePlace(reviewer, `${SOKOTO.lat}, ${SOKOTO.lng}`, /^Go to these coordinates/);
  };
  const assignAgent = async () => {
    await reviewer.tapButton('Assign agent');
    await reviewer.getField('Name or agent ID').fill(team.agent.agentCode);
    await reviewer.tapButton(new RegExp(`^${team.agent.displayName}`));
    await reviewer.tapButton('Move agent');
  };

  await test.step('the agent sees the new territory on Home', async () => {
    await reviewer.openTab('Territories');
    await startTerritory();
    await addOutlinePoints(reviewer, [
      [-130, -100],
      [130, -100],
      [130, 100],
      [-130, 100],
    ]);
    await saveOutline(reviewer, 'Sokoto');
    await assignAgent();
    await expect(agent.getText(/^Sokoto · /)).toBeVisible();
  });

  await test.step('the agent adds a provider in each half', async () => {
    const context = await openHeadlessAgent(team.agent);
    await addProvider(context, {
      businessName: 'West Tailor',
      ...offsetCoordinates(SOKOTO, 0, -800),
    });
    await addProvider(context, {
      businessName: 'East Barber',
      ...offsetCoordinates(SOKOTO, 0, 800),
    });
    await context.syncEngine.sync();
    await reviewer.tapButton('Back');
    await openTerritory(reviewer, 'Sokoto');
    await expect(reviewer.getButton('East Barber')).toBeVisible();
  });

  await test.step('the reviewer splits off the eastern half with its provider', async () => {
    await reviewer.tapButton('Edit territory');
    await dragBy(reviewer, reviewer.getButton('Point 2'), [-155, 0]);
    await dragBy(reviewer, reviewer.getButton('Point 3'), [-155, 0]);
    await saveOutline(reviewer, 'Sokoto West');
    await expect(agent.getText(/^Sokoto West · /)).toBeVisible();
    await expect(reviewer.getButton('Edit territory')).toBeVisible();
    await reviewer.tapButton('Back');
    await startTerritory();
    await addOutlinePoints(reviewer, [
      [0, -100],
      [130, -100],
      [130, 100],
      [0, 100],
    ]);
    await expect(reviewer.getText(/^Overlaps/)).toBeHidden();
    await saveOutline(reviewer, 'Sokoto East');
    await expect(reviewer.getText('1 provider to Sokoto East')).toBeVisible();
    await reviewer.tapButton('Move');
  });

  await test.step("the moved agent's phone holds only the new territory's provider", async () => {
    await assignAgent();
    await expect(agent.getText(/^Sokoto East · /)).toBeVisible();
    await agent.openTab('Prospects');
    await expect(agent.getButton(/^East Barber/)).toBeVisible();
    await expect(agent.getButton(/^West Tailor/)).toBeHidden();
  });

  await test.step('the maps load only files of the app', async () => {
    await agent.tapButton(/^East Barber/);
    await reviewer.tapButton('East Barber');
    await expect(agent.getField('Map around East Barber')).toBeVisible();
    await expect(reviewer.getField('Map around East Barber')).toBeVisible();
    const paths = requestUrls.map((url) => url.replace(process.env.PREVIEW_URL ?? '', ''));
    expect(paths).toContainEqual(expect.stringMatching(/^\/tiles\/.+\.png$/));
    expect(paths.filter((path) => !/^\/(tiles|api|assets)\//.test(path))).toEqual([]);
  });
});
