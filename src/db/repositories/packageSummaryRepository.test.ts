import { setUpPhone } from '@dev/testing/setUpPhone';
import { buildPackageRows } from '@dev/testing/trackingBuilders';
import { createDraft, createSubmission } from '@dev/testing/workflows';
import type { PackageFilter } from '@models/packageSummary';
import type { AgentContext } from '@services/agentContext';
import {
  countPackagesByState,
  countUnseenDecisions,
  listPackageEntries,
} from './packageSummaryRepository';

async function listNames(
  { account, database }: AgentContext,
  filter: Partial<PackageFilter> = {},
  rowLimit = 10,
) {
  const entries = await listPackageEntries(
    database.reader,
    account.id,
    { state: undefined, text: '', ...filter },
    rowLimit,
  );
  return entries.map((entry) => entry.provider.businessName);
}

it('lists returned packages, then drafts, then queued ones, then the latest change', async () => {
  const { phone } = await setUpPhone({
    serverRows: buildPackageRows({
      Older: { updatedAt: '2026-03-01T10:00:00.000Z' },
      Newer: { state: 'approved', updatedAt: '2026-03-02T10:00:00.000Z' },
      Returned: { state: 'returned', updatedAt: '2026-01-01T10:00:00.000Z' },
    }),
    deviceState: { connectionType: 'none' },
  });
  await createDraft(phone.agent, { provider: { businessName: 'Draft' } });
  await createSubmission(phone.agent, { provider: { businessName: 'Queued' } });

  expect(await listNames(phone.agent)).toEqual(['Returned', 'Draft', 'Queued', 'Newer', 'Older']);
});

it('applies the row limit after sorting', async () => {
  const { phone } = await setUpPhone({
    serverRows: buildPackageRows({ Ade: {}, Zainab: { state: 'returned' } }),
  });

  expect(await listNames(phone.agent, {}, 1)).toEqual(['Zainab']);
});

it.each([
  ['FURN olayinka', 'Ọláyínká Furniture'],
  ['%', '100% Cotton'],
  ["mama's", 'Mama’s Kitchen'],
])('finds only the provider that contains the text "%s"', async (text, expected) => {
  const { phone } = await setUpPhone({
    serverRows: buildPackageRows({
      'Ọláyínká Furniture': {},
      '100% Cotton': {},
      'Mama’s Kitchen': {},
    }),
  });

  expect(await listNames(phone.agent, { text })).toEqual([expected]);
});

it('neither lists nor counts the package of a provider awaiting deletion', async () => {
  const serverRows = buildPackageRows({ Hidden: { state: 'returned' } });
  serverRows.providers[0].deletionRequested = true;
  const { phone } = await setUpPhone({ serverRows });

  expect(await listNames(phone.agent)).toEqual([]);
  expect(await countPackagesByState(phone.agent.database.reader)).toEqual({});
  expect(await countUnseenDecisions(phone.agent.database.reader)).toBe(0);
});

it('counts a new decision as unseen, and not a package that was only opened', async () => {
  const { phone, backend } = await setUpPhone({
    serverRows: buildPackageRows({ Decided: {}, Opened: {} }),
  });

  backend.store.save(
    buildPackageRows({
      Decided: { state: 'approved', version: 3 },
      Opened: { state: 'in_review', version: 2 },
    }),
  );
  await phone.agent.syncEngine.sync();

  expect(await countUnseenDecisions(phone.agent.database.reader)).toBe(1);
});
