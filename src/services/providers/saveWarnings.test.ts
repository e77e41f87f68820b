import { buildProvider, PIN } from '@dev/testing/builders';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { offsetCoordinates } from '@models/geometry';
import type { ProviderFields } from '@models/providerForm';
import { findSaveWarnings } from './saveWarnings';

const FIELDS: ProviderFields = {
  businessName: 'Bisi Couture',
  phone: '+2348051112222',
  ...PIN,
  pinSource: 'gps',
};

it.each([
  ['phone', { phone: FIELDS.phone, ...offsetCoordinates(PIN, 1500, 0) }],
  ['name', { businessName: 'Bisi’s Couture', ...offsetCoordinates(PIN, 0, 99) }],
])('reports a duplicate by %s', async (cause, overrides) => {
  const { phone } = await setUpPhone({ serverRows: { providers: [buildProvider(overrides)] } });

  const warnings = await findSaveWarnings(phone.agent, FIELDS, null);

  expect(warnings?.duplicates).toMatchObject([{ cause }]);
});

it('ignores the same name more than 100 m away', async () => {
  const provider = buildProvider({
    businessName: FIELDS.businessName,
    ...offsetCoordinates(PIN, 75, 75),
  });
  const { phone } = await setUpPhone({ serverRows: { providers: [provider] } });

  expect(await findSaveWarnings(phone.agent, FIELDS, null)).toBeNull();
});

it('does not repeat, on an edit, a duplicate that the provider already had', async () => {
  const original = buildProvider(FIELDS);
  const { phone } = await setUpPhone({
    serverRows: { providers: [original, buildProvider(FIELDS)] },
  });

  expect(await findSaveWarnings(phone.agent, FIELDS, original)).toBeNull();
});
