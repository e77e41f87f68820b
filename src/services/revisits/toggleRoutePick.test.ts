import { listRouteStops } from '@db/repositories/dayRouteRepository';
import { buildFix, buildProvider, buildVisit } from '@dev/testing/builders';
import { buildRevisit, TUESDAY_MORNING } from '@dev/testing/operationsBuilders';
import { setUpPhone } from '@dev/testing/setUpPhone';
import type { Schemas } from '@models/apiTypes';
import type { AgentContext } from '@services/agentContext';
import { recordVisit } from '@services/visits/recordVisit';
import { DAY_MS, getDayIndex, HOUR_MS, toTimestamp } from '@utils/time';
import { toggleRoutePick } from './toggleRoutePick';

const PROVIDER = buildProvider({ id: 'provider-1' });

beforeEach(() => jest.setSystemTime(TUESDAY_MORNING));

async function setUpPick(serverRows: Schemas['ChangeSet'] = {}): Promise<AgentContext> {
  const { phone } = await setUpPhone({ serverRows: { providers: [PROVIDER], ...serverRows } });
  await toggleRoutePick(phone.agent, PROVIDER.id);
  return phone.agent;
}

function listTodaysStops({ account, database }: AgentContext) {
  return listRouteStops(database.reader, account.id, getDayIndex(Date.now()));
}

it('removes a provider that is toggled twice', async () => {
  const agent = await setUpPick();

  await toggleRoutePick(agent, PROVIDER.id);

  expect(await listTodaysStops(agent)).toEqual([]);
});

it('completes a picked stop on check-in', async () => {
  const agent = await setUpPick();

  await recordVisit(agent, { providerId: PROVIDER.id, fix: buildFix(), reason: null });

  expect(await listTodaysStops(agent)).toMatchObject([{ isDone: true }]);
});

it.each([
  ['by a colleague', { agentId: 'agent-2' }],
  ['from before the pick', { at: toTimestamp(TUESDAY_MORNING - HOUR_MS) }],
])('ignores a check-in %s', async (_name, overrides) => {
  const agent = await setUpPick({ visits: [buildVisit(overrides)] });

  expect(await listTodaysStops(agent)).toMatchObject([{ isDone: false }]);
});

it('lists a picked provider once when it also has a revisit today', async () => {
  const revisit = buildRevisit({ dueAt: toTimestamp(TUESDAY_MORNING + HOUR_MS) });

  const agent = await setUpPick({ revisits: [revisit] });

  expect(await listTodaysStops(agent)).toMatchObject([{ id: revisit.id }]);
});

it('omits a hidden provider', async () => {
  const agent = await setUpPick({ providers: [{ ...PROVIDER, deletionRequested: true }] });

  expect(await listTodaysStops(agent)).toEqual([]);
});

it("drops yesterday's picks", async () => {
  const agent = await setUpPick();

  jest.setSystemTime(TUESDAY_MORNING + DAY_MS);

  expect(await listTodaysStops(agent)).toEqual([]);
});
