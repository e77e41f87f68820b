import { simulateBackgroundPeriod } from '@dev/fakes/deviceControls';
import { buildProvider } from '@dev/testing/builders';
import { buildRevisit } from '@dev/testing/operationsBuilders';
import { setUpPhone } from '@dev/testing/setUpPhone';
import type { TestPhone } from '@dev/testing/testPhone';
import type { Schemas } from '@models/apiTypes';
import { SECOND_MS } from '@utils/time';
import { deleteRevisit, saveRevisit, setRevisitDone } from './editRevisit';

const PROVIDER = buildProvider({ id: 'provider-1' });
const REVISIT = { ...buildRevisit({ dueAt: '2030-01-20T08:00:00.000Z' }), isInCalendar: true };

async function setUpEvent() {
  const fixture = await setUpPhone({ serverRows: { providers: [PROVIDER] } });
  await saveRevisit(fixture.phone.agent, REVISIT);
  await fixture.phone.agent.syncEngine.sync();
  return fixture;
}

/** The fakes use only microtasks, so scheduled updates have finished by the next macrotask. */
async function listEvents(phone: TestPhone) {
  await new Promise((resolve) => setImmediate(resolve));
  return Object.values(phone.controls.getState().calendarEvents);
}

it('creates an event with only the business name and the time', async () => {
  const { phone } = await setUpEvent();

  expect(await listEvents(phone)).toEqual([
    {
      title: 'Revisit: Kings Cut Barbers',
      startAt: '2030-01-20T08:00:00.000Z',
      endAt: '2030-01-20T08:30:00.000Z',
    },
  ]);
});

it('moves the event when the revisit is rescheduled', async () => {
  const { phone } = await setUpEvent();

  await saveRevisit(phone.agent, { ...REVISIT, dueAt: '2030-02-01T13:00:00.000Z' });

  expect(await listEvents(phone)).toMatchObject([{ startAt: '2030-02-01T13:00:00.000Z' }]);
});

it('removes the event when the toggle is turned off', async () => {
  const { phone } = await setUpEvent();

  await saveRevisit(phone.agent, { ...REVISIT, isInCalendar: false });

  expect(await listEvents(phone)).toEqual([]);
});

it('removes the event when the revisit is deleted', async () => {
  const { phone } = await setUpEvent();

  await deleteRevisit(phone.agent, REVISIT);

  expect(await listEvents(phone)).toEqual([]);
});

it('restores the event when marking done is undone', async () => {
  const { phone } = await setUpEvent();
  await setRevisitDone(phone.agent, { id: REVISIT.id, done: true });
  expect(await listEvents(phone)).toHaveLength(0);

  await setRevisitDone(phone.agent, { id: REVISIT.id, done: false });

  expect(await listEvents(phone)).toHaveLength(1);
});

it.each<[string, Schemas['ChangeSet']]>([
  ['deletes the revisit', { tombstones: [{ kind: 'revisit_deleted', entityId: REVISIT.id }] }],
  ['erases the provider', { tombstones: [{ kind: 'provider_erased', entityId: PROVIDER.id }] }],
  ['hides the provider', { providers: [{ ...PROVIDER, deletionRequested: true }] }],
])('removes the event when a pull %s', async (_name, changes) => {
  const { phone, backend } = await setUpEvent();
  backend.store.save(changes);

  await phone.agent.syncEngine.sync();

  expect(await listEvents(phone)).toEqual([]);
});

it('retries a failed removal on the next return to the foreground', async () => {
  const { phone } = await setUpEvent();
  const removeEvent = jest
    .spyOn(phone.agent.device.calendar, 'removeEvent')
    .mockRejectedValue(new Error('permission revoked'));
  await deleteRevisit(phone.agent, REVISIT);
  expect(await listEvents(phone)).toHaveLength(1);

  removeEvent.mockRestore();
  simulateBackgroundPeriod(phone.controls, SECOND_MS);

  expect(await listEvents(phone)).toHaveLength(0);
});

it('reports a calendar error when the phone has no writable calendar', async () => {
  const { phone } = await setUpPhone({ serverRows: { providers: [PROVIDER] } });
  jest.spyOn(phone.agent.device.calendar, 'saveEvent').mockResolvedValue(null);

  const { hasCalendarError } = await saveRevisit(phone.agent, REVISIT);

  expect(hasCalendarError).toBe(true);
});
