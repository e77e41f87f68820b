import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildErrorResponse, type FakeBackend } from '@dev/fakes/fakeBackend';
import { AGENT, buildProvider, REVIEWER, TERRITORY } from '@dev/testing/builders';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { type Polygon, toCoordinates } from '@models/geometry';
import type { TerritoryDetail } from '@models/territory';

const TRIANGLE: Polygon = [
  [9, 7],
  [10, 7],
  [10, 8],
];
const TERRITORY_PARAMS = { territoryId: TERRITORY.id };
const NO_PROVIDERS = { prospect: 0, inProgress: 0, onboarded: 0, rejected: 0 };

function stubPage(backend: FakeBackend, route: string, items: object[]) {
  backend.stub(route, () => ({ data: { items, nextOffset: null } }));
}

async function setUpReviewer(overrides: Partial<TerritoryDetail> = {}) {
  const { phone, backend } = await setUpPhone({ account: REVIEWER });
  const detail: TerritoryDetail = {
    ...TERRITORY,
    agents: [AGENT],
    assignments: [],
    providerCounts: NO_PROVIDERS,
    providerPins: { items: [], hasMore: false },
    recentVisits: [],
    proposedMoves: [],
    ...overrides,
  };
  stubPage(backend, 'GET /territories', [{ ...TERRITORY, providerCount: 0, agentNames: [] }]);
  backend.stub('GET /territories/', () => ({ data: detail }));
  backend.stub('GET /territories/outlines', () => ({ data: { items: [TERRITORY] } }));
  backend.stub(`GET /territories/${TERRITORY.id}/provider-counts`, () => ({
    data: detail.providerCounts,
  }));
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
  const { phone } = await setUpReviewer({ providerPins: { items: providers, hasMore: false } });
  await renderApp(phone, 'TerritoryDetail', TERRITORY_PARAMS);

  await pressButton('2 providers here');

  expect(screen.getAllByRole('button', { name: /Ada Cakes|Bola Cuts/ })).toHaveLength(2);
});

it('says so when the map leaves out providers', async () => {
  const { phone } = await setUpReviewer({
    providerPins: { items: [buildProvider()], hasMore: true },
  });

  await renderApp(phone, 'TerritoryDetail', TERRITORY_PARAMS);

  expect(await screen.findByText(/The map shows 1 of the providers/)).toBeOnTheScreen();
});

it('asks the server for the providers with the chosen status', async () => {
  const { phone, backend } = await setUpReviewer({
    providerCounts: { ...NO_PROVIDERS, inProgress: 1 },
  });
  backend.stub(`GET /territories/${TERRITORY.id}/providers`, ({ config }) => ({
    data: {
      items: [buildProvider({ businessName: `Status ${config.params.status}` })],
      nextOffset: null,
    },
  }));
  await renderApp(phone, 'TerritoryProviders', { ...TERRITORY_PARAMS, view: 'list' });

  await userEvent.press(await screen.findByText('In progress 1'));

  expect(await screen.findByText('Status in_progress')).toBeOnTheScreen();
});

it('assigns an agent who has no territory without a confirmation', async () => {
  const { phone, backend } = await setUpReviewer({ agents: [] });
  stubPage(backend, `GET /territories/${TERRITORY.id}/candidate-agents`, [
    { ...AGENT, territoryId: null, territoryName: null },
  ]);
  backend.stub('PUT /agents/', () => ({ data: AGENT }));
  await renderApp(phone, 'TerritoryDetail', TERRITORY_PARAMS);

  await pressButton('Assign agent');
  await userEvent.press(await screen.findByText(AGENT.displayName));

  await screen.findByText(`${AGENT.displayName} now works in ${TERRITORY.name}`);
  expect(listWrites(backend)).toEqual([{ territoryId: TERRITORY.id }]);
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
