import { revisits } from '@db/schema/revisits';
import { buildProvider, buildVisit } from '@dev/testing/builders';
import { disconnectPhone, reconnectAndSync } from '@dev/testing/connectivity';
import { failWithTimeout } from '@dev/testing/faults';
import { readPackage, readProviderNames, readQueue } from '@dev/testing/inspection';
import { buildRevisit } from '@dev/testing/operationsBuilders';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { createDraft, createSubmission } from '@dev/testing/workflows';
import { updateProvider } from '@services/providers/saveProvider';
import { deleteRevisit, saveRevisit } from '@services/revisits/editRevisit';
import { storedPullPosition } from './pullPosition';

/** Lets pulls through while the queue is held. */
function holdQueue(phone) {
  phone.services.settingsStore.setState({ isWifiOnly: true });
  phone.controls.setState({ connectionType: 'cellular' });
}

it('follows hasMore until every page has arrived', async () => {
  const providers = Array.from({ length: 600 }, () => buildProvider());

  const { phone } = await setUpPhone({ serverRows: { providers } });

  expect(await readProviderNames(phone)).toHaveLength(600);
});

describe('an exception while a page is applied', () => {
  async function setUpInvalidPage() {
    const { phone, backend } = await setUpPhone();
    backend.store.save({ providers: [buildProvider()], visits: [buildVisit({ at: null })] });
    return { phone, consoleError: jest.spyOn(console, 'error').mockImplementation() };
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('rolls rows and cursor back together', async () => {
    const { phone } = await setUpInvalidPage();
    const position = await storedPullPosition.read(phone.agent.database.reader);

    await phone.agent.syncEngine.sync();

    expect(await readProviderNames(phone)).toEqual([]);
    expect(await storedPullPosition.read(phone.agent.database.reader)).toEqual(position);
  });

  it("is logged without the statement's parameters", async () => {
    const { phone, consoleError } = await setUpInvalidPage();

    await phone.agent.syncEngine.sync();

    expect(consoleError.mock.calls).toEqual([
      ['sync failed: Error: NOT NULL constraint failed: visit.at'],
    ]);
  });
});

it('does not bring back a revisit whose deletion is queued', async () => {
  const { phone, backend } = await setUpPhone();
  const removeFault = backend.stub('GET /sync/pull', failWithTimeout);
  const { revisit } = await saveRevisit(phone.agent, { ...buildRevisit(), isInCalendar: false });
  await phone.agent.syncEngine.sync();
  holdQueue(phone);
  await deleteRevisit(phone.agent, revisit);

  removeFault();
  await phone.agent.syncEngine.sync();

  expect(backend.store.listRows('revisits')).toHaveLength(1);
  expect(await phone.agent.database.reader.select().from(revisits)).toEqual([]);
});

it("keeps a queued edit on top of a colleague's pulled edit", async () => {
  const provider = buildProvider();
  const { phone, backend } = await setUpPhone({ serverRows: { providers: [provider] } });
  holdQueue(phone);
  await updateProvider(phone.agent, provider.id, { businessName: 'Mine' });
  backend.store.save({ providers: [{ ...provider, address: '3 Borno Way' }] });

  await phone.agent.syncEngine.sync();

  expect(await readProviderNames(phone)).toEqual(['Mine']);
});

it("drops the old territory's providers after a reassignment, except those with own work", async () => {
  const { phone, backend } = await setUpPhone({
    serverRows: { providers: [buildProvider({ businessName: 'Old territory' })] },
  });
  await createDraft(phone.agent, { provider: { businessName: 'Own draft' } });
  await disconnectPhone(phone);
  const changes = { providers: [buildProvider({ businessName: 'New territory' })] };
  backend.stub('GET /sync/pull', async (_request, respond) => ({
    data: { ...(await respond()).data, isRestart: true, changes },
  }));

  await reconnectAndSync(phone);

  expect(await readProviderNames(phone)).toEqual(['New territory', 'Own draft']);
});

it('sends a queued package whole although a deletion request hid its provider meanwhile', async () => {
  const { phone, backend, receivedBytesById } = await setUpPhone();
  holdQueue(phone);
  const { providerId, packageId } = await createSubmission(phone.agent);
  backend.store.save({ providers: [buildProvider({ id: providerId, deletionRequested: true })] });
  await phone.agent.syncEngine.sync();

  await reconnectAndSync(phone);
  backend.store.save({ providers: [buildProvider({ id: providerId })] });
  await phone.agent.syncEngine.sync();

  expect(await readPackage(phone, packageId)).toMatchObject({ state: 'submitted' });
  expect(receivedBytesById.size).toBe(4);
});

describe('erasure', () => {
  it('removes the provider with its queued work when the tombstone arrives', async () => {
    const { phone, backend } = await setUpPhone();
    holdQueue(phone);
    const { providerId } = await createSubmission(phone.agent);
    backend.store.save({ tombstones: [{ kind: 'provider_erased', entityId: providerId }] });

    await phone.agent.syncEngine.sync();

    expect([await readProviderNames(phone), await readQueue(phone)]).toEqual([[], []]);
  });

  it('removes the provider when a queued edit gets the result erased', async () => {
    const provider = buildProvider();
    const { phone, backend } = await setUpPhone({ serverRows: { providers: [provider] } });
    backend.stub('POST /sync/push', ({ body }) => ({
      status: 422,
      data: {
        epoch: '1',
        results: [{ id: body.items[0].id, status: 'erased', error: null, current: {} }],
      },
    }));

    await updateProvider(phone.agent, provider.id, { businessName: 'Edited' });
    await phone.agent.syncEngine.sync();

    expect(await readProviderNames(phone)).toEqual([]);
  });
});
