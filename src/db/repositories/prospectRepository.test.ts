import { buildProvider, PIN, TERRITORY } from '@dev/testing/builders';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { offsetCoordinates } from '@models/geometry';
import type { Provider, ProviderSummary } from '@models/provider';
import {
  countProspects,
  listAllProspects,
  listProspects,
  type ProspectQuery,
} from './prospectRepository';

const QUERY: ProspectQuery = { territoryId: TERRITORY.id, searchText: '', status: null };

async function storeProviders(...overrides: Partial<Provider>[]) {
  const { phone } = await setUpPhone({ serverRows: { providers: overrides.map(buildProvider) } });
  return phone.agent.database.reader;
}

function listNames(providers: ProviderSummary[]) {
  return providers.map((provider) => provider.businessName);
}

it('lists the nearest providers up to the limit', async () => {
  const reader = await storeProviders(
    { businessName: 'Far', ...offsetCoordinates(PIN, -2000, 0) },
    { businessName: 'North', ...offsetCoordinates(PIN, 1000, 0) },
    { businessName: 'East', ...offsetCoordinates(PIN, 0, 998) },
  );

  expect(listNames(await listProspects(reader, QUERY, PIN, 2))).toEqual(['East', 'North']);
});

it('sorts by name, ignoring case and diacritics, without an origin', async () => {
  const expectedNames = ['ade', 'Ade Barbers', 'Ɗanjuma', 'Ọlá', 'Zainab'];
  const reader = await storeProviders(
    ...expectedNames.map((businessName) => ({ businessName })).reverse(),
  );

  expect(listNames(await listProspects(reader, QUERY, null, 10))).toEqual(expectedNames);
});

it.each([
  'olayinka',
  'ỌLÁYÍNKÁS',
  'danjuma',
  '0805',
  '0805 111-2222',
  '+234 805',
  'queens olayinka',
])('finds a provider by %j', async (searchText) => {
  const reader = await storeProviders(
    {
      businessName: 'Ọláyínká’s',
      contactName: 'Ɗanjuma',
      phone: '+2348051112222',
      address: '2 Queens Street',
    },
    { businessName: 'Other' },
  );

  const providers = await listProspects(reader, { ...QUERY, searchText }, PIN, 10);

  expect(listNames(providers)).toEqual(['Ọláyínká’s']);
});

it.each(['%', '_', '\\'])('treats %j as text', async (searchText) => {
  const reader = await storeProviders({ businessName: '100% A_B\\C' }, { businessName: 'Other' });

  expect(listNames(await listProspects(reader, { ...QUERY, searchText }, PIN, 10))).toEqual([
    '100% A_B\\C',
  ]);
});

it.each([{ deletionRequested: true }, { territoryId: 'territory-2' }])(
  'omits a provider with %j',
  async (overrides) => {
    const reader = await storeProviders(overrides);

    expect(await listProspects(reader, QUERY, PIN, 10)).toEqual([]);
  },
);

it('counts the matches of a search by status', async () => {
  const reader = await storeProviders(
    {},
    {},
    { status: 'onboarded' },
    { businessName: 'Other', status: 'rejected' },
  );

  const counts = await countProspects(reader, { ...QUERY, searchText: 'barbers' });

  expect(counts).toEqual({ all: 3, prospect: 2, in_progress: 0, onboarded: 1, rejected: 0 });
});

it('gives the map the same rows as the list', async () => {
  const reader = await storeProviders({ status: 'onboarded' }, { status: 'prospect' });
  const query: ProspectQuery = { ...QUERY, status: 'onboarded' };

  const mapRows = await listAllProspects(reader, query);

  expect(mapRows).toHaveLength(1);
  expect(mapRows).toEqual(await listProspects(reader, query, PIN, 10));
});
