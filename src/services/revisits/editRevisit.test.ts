import { listOpenRevisits } from '@db/repositories/revisitRepository';
import { buildFix, buildProvider } from '@dev/testing/builders';
import { buildRevisit, TUESDAY_MORNING } from '@dev/testing/operationsBuilders';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { recordVisit } from '@services/visits/recordVisit';
import { HOUR_MS, toTimestamp } from '@utils/time';
import { deleteRevisit, saveRevisit, setRevisitDone } from './editRevisit';

beforeEach(() => jest.setSystemTime(TUESDAY_MORNING));

async function setUpRevisit(dueInHours = 2) {
  const providers = [buildProvider({ id: 'provider-1' }), buildProvider({ id: 'provider-2' })];
  const fixture = await setUpPhone({ serverRows: { providers } });
  const { revisit } = await saveRevisit(fixture.phone.agent, {
    ...buildRevisit({ dueAt: toTimestamp(Date.now() + dueInHours * HOUR_MS) }),
    isInCalendar: false,
  });
  await fixture.phone.agent.syncEngine.sync();
  return { ...fixture, agent: fixture.phone.agent, revisit };
}

it.each([
  ['completes an overdue revisit', -48, 'provider-1', true],
  ['completes a revisit that is due later today', 4, 'provider-1', true],
  ["leaves tomorrow's revisit open", 24, 'provider-1', false],
  ["leaves another provider's revisit open", -1, 'provider-2', false],
])('a check-in %s', async (_name, dueInHours, providerId, expectedDone) => {
  const { agent, backend } = await setUpRevisit(dueInHours);

  await recordVisit(agent, { providerId, fix: buildFix(), reason: null });
  await agent.syncEngine.sync();

  expect(backend.store.listRows('revisits')).toMatchObject([{ done: expectedDone }]);
});

it('sends an offline deletion when signal returns', async () => {
  const { agent, backend, phone, revisit } = await setUpRevisit();
  phone.controls.setState({ connectionType: 'none' });
  await deleteRevisit(agent, revisit);

  phone.controls.setState({ connectionType: 'wifi' });
  await agent.syncEngine.sync();

  expect(backend.store.listRows('revisits')).toEqual([]);
});

it('does not recreate a deleted revisit on undo', async () => {
  const { agent, revisit } = await setUpRevisit();
  await deleteRevisit(agent, revisit);

  await setRevisitDone(agent, { id: revisit.id, done: false });

  expect(await listOpenRevisits(agent.database.reader)).toEqual([]);
});
