import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildErrorResponse, type FakeBackend } from '@dev/fakes/fakeBackend';
import { AGENT, buildProvider, REVIEWER, TERRITORY } from '@dev/testing/builders';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { type Polygon, toCoordinates } from '@models/geometry';
import type { TerritoryDetail, TerritoryDirectory } from '@models/territory';

const TRIANGLE: Polygon = [
  [9, 7],
  [10, 7],
  [10, 8],
];
const TERRITORY_PARAMS = { territoryId: TERRITORY.id };

async function setUpReviewer(overrides: Partial<TerritoryDetail> = {}) {
  const { phone, backend } = await setUpPhone({ account: REVIEWER });
  const directory: TerritoryDirectory = {
    territories: [{ ...TERRITORY, providerCount: 0 }],
    agents: [AGENT],
  };
  const detail: TerritoryDetail = {
    ...TERRITORY,
    agents: [AGENT],
    assignments: [],
    providers: [],
    recentVisits: [],
    proposedMoves: [],
    ...overrides,
  };
  backend.stub('GET /territories', () => ({ data: directory }));
  backend.stub('GET /territories/', () => ({ data: detail }));
  backend.stub('POST /territories', () => ({ data: detail }));
  return { phone, backend };
}

async function drawTerritory(polygon: Polygon): Promise<FakeBackend> {
  const { phone, backend } = await setUpReviewer();
  await renderApp(phone, 'TerritoryEditor');
  await pressButton('Kano');
  polygon.forEach((vertex) => fireEvent.press(screen.getByTestId('map'), toCoordinates(vertex)));
  await userEvent.type(screen.getByLabelText('Territory name'), 'Sabo');
  return backend;
}

function listWrites({ requests }: FakeBackend): unknown[] {
  return requests
    .filter(({ route }) => /^(POST|PUT) \/(territories|agents)/.test(route))
    .map(({ body }) => body);
}

it('saves the tapped points in order', async () => {
  const backend = await drawTerritory(TRIANGLE);

  await pressButton('Save');

  await screen.findByRole('button', { name: 'Assign agent' });
  expect(listWrites(backend)).toEqual([{ name: 'Sabo', polygon: TRIANGLE }]);
});

it.each<[string, Polygon]>([
  ['needs at least 3 points', TRIANGLE.slice(1)],
  ['crosses itself', [...TRIANGLE, [9.5, 6]]],
])('refuses an outline that %s', async (reason, polygon) => {
  const backend = await drawTerritory(polygon);

  await pressButton('Save');

  expect(await screen.findByText(new RegExp(reason))).toBeOnTheScreen();
  expect(listWrites(backend)).toEqual([]);
});

it('warns about an overlap with a neighbour', async () => {
  await drawTerritory(TERRITORY.polygon.slice(0, 3));

  expect(screen.getByText(`Overlaps ${TERRITORY.name}. You can still save it.`)).toBeOnTheScreen();
});

it('shows a taken name at its field', async () => {
  const backend = await drawTerritory(TRIANGLE);
  backend.stub('POST /territories', () => buildErrorResponse(409, 'name_taken'));

  await pressButton('Save');

  expect(await screen.findByText('Another territory already has this name.')).toBeOnTheScreen();
});

it('asks before it discards an unsaved outline', async () => {
  await drawTerritory(TRIANGLE);

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('separates providers at one address when their cluster is pressed', async () => {
  const providers = ['Ada Cakes', 'Bola Cuts'].map((name) =>
    buildProvider({ id: name, businessName: name }),
  );
  const { phone } = await setUpReviewer({ providers });
  await renderApp(phone, 'TerritoryDetail', TERRITORY_PARAMS);

  await pressButton('2 providers here');

  expect(screen.getAllByRole('button', { name: /Ada Cakes|Bola Cuts/ })).toHaveLength(2);
});

it('removes an agent from a territory', async () => {
  const { phone, backend } = await setUpReviewer();
  backend.stub('PUT /agents/', () => ({ data: { ...AGENT, territoryId: null } }));
  await renderApp(phone, 'TerritoryDetail', TERRITORY_PARAMS);

  await pressButton(`Move ${AGENT.displayName}`);
  await pressButton('Remove from this territory');

  await screen.findByText(`${AGENT.displayName} now has no territory`);
  expect(listWrites(backend)).toEqual([{ territoryId: null }]);
});

it('says that an erased provider is no longer available', async () => {
  const { phone, backend } = await setUpReviewer();
  backend.stub('GET /providers/', () => buildErrorResponse(410, 'erased'));

  await renderApp(phone, 'ReviewerProvider', { providerId: 'erased' });

  expect(await screen.findByText('This provider is no longer available')).toBeOnTheScreen();
});
