import { getProvider } from '@db/repositories/providerRepository';
import { buildErrorResponse } from '@dev/fakes/fakeBackend';
import { buildProvider } from '@dev/testing/builders';
import { disconnectPhone, reconnectAndSync } from '@dev/testing/connectivity';
import { dropResponse, failWithTimeout, refuseEntity } from '@dev/testing/faults';
import {
  listPushedItems,
  readPackage,
  readProviderNames,
  readQueue,
} from '@dev/testing/inspection';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { addProvider, createSubmission } from '@dev/testing/workflows';
import { MIN_BACKOFF_MS } from '@models/queue';
import { commitAndSync } from '@services/agentContext';
import { describeError } from '@services/describeError';
import { saveProviderFields, updateProvider } from '@services/providers/saveProvider';
import { discardRefusedItem } from '@services/queue/refusedItems';
import { DAY_MS, getCurrentTimestamp } from '@utils/time';
import { enqueueMessage } from './recordPayloads';

const OFFLINE = { deviceState: { connectionType: 'none' } };

describe('delivery', () => {
  it('sends a provider, its visit and its package in one request', async () => {
    const { phone, backend } = await setUpPhone(OFFLINE);
    await createSubmission(phone.agent);

    await reconnectAndSync(phone);

    const [request] = backend.requests.filter(({ route }) => route === 'POST /sync/push');
    expect(request.body.items.map((item) => item.entity)).toEqual(['provider', 'visit', 'package']);
  });

  it('shows no conflict after the response to an applied submission is lost', async () => {
    const { phone, backend } = await setUpPhone(OFFLINE);
    const { packageId } = await createSubmission(phone.agent);
    const removeFault = backend.stub('POST /sync/push', dropResponse);
    await reconnectAndSync(phone);
    removeFault();

    await reconnectAndSync(phone);

    expect(await readPackage(phone, packageId)).toMatchObject({
      state: 'submitted',
      hasConflict: false,
    });
  });

  it("sends the same item again when the app is killed before it records the server's commit", async () => {
    const { phone, backend } = await setUpPhone();
    const removeFault = backend.stub('POST /sync/push', (_request, respond) =>
      respond().then(() => new Promise(() => {})),
    );
    await addProvider(phone.agent);
    await jest.advanceTimersByTimeAsync(0);
    removeFault();

    await phone.relaunch();
    await phone.agent.syncEngine.sync();

    const [firstAttempt, secondAttempt] = listPushedItems(backend);
    expect(secondAttempt).toMatchObject(firstAttempt);
  });

  it('dates a submission to the Submit tap when the phone reconnects 10 days later', async () => {
    const { phone, backend } = await setUpPhone(OFFLINE);
    const submittedAt = getCurrentTimestamp();
    await createSubmission(phone.agent);
    jest.setSystemTime(Date.now() + 10 * DAY_MS);

    await reconnectAndSync(phone);

    expect(listPushedItems(backend).at(-1).payload.queuedAt).toBe(submittedAt);
  });

  it('sends an edit made while the push of the row is in flight', async () => {
    const { phone, backend } = await setUpPhone();
    const removeStub = backend.stub('POST /sync/push', async ({ body }, respond) => {
      removeStub();
      await updateProvider(phone.agent, body.items[0].entityId, { businessName: 'Renamed' });
      return respond();
    });

    await addProvider(phone.agent);
    await jest.advanceTimersByTimeAsync(0);

    expect(backend.store.listRows('providers')).toMatchObject([{ businessName: 'Renamed' }]);
  });

  it('leaves an attempted item unchanged when its row is edited', async () => {
    const { phone, backend } = await setUpPhone();
    backend.stub('POST /sync/push', failWithTimeout);
    const providerId = await addProvider(phone.agent);
    await disconnectPhone(phone);
    const [attemptedItem] = await readQueue(phone);

    await updateProvider(phone.agent, providerId, { contactName: 'Bisi' });

    expect(await readQueue(phone)).toMatchObject([
      attemptedItem,
      { payload: { changes: { contactName: 'Bisi' } } },
    ]);
  });

  it('merges two offline edits into the item that creates the provider', async () => {
    const { phone } = await setUpPhone(OFFLINE);
    const providerId = await addProvider(phone.agent, { businessName: 'Bisi Couture' });

    await updateProvider(phone.agent, providerId, { contactName: 'Bisi' });
    await updateProvider(phone.agent, providerId, { address: '3 Borno Way' });

    const changes = { businessName: 'Bisi Couture', contactName: 'Bisi', address: '3 Borno Way' };
    expect(await readQueue(phone)).toMatchObject([{ payload: { changes } }]);
  });
});

describe('full storage', () => {
  it('names the cause of a failed save', async () => {
    const { phone } = await setUpPhone({ deviceState: { freeBytes: 0 } });

    const message = await addProvider(phone.agent).catch(describeError);

    expect(message).toMatch(/storage is full/);
  });

  it('stores nothing of a failed save and keeps earlier work', async () => {
    const { phone } = await setUpPhone(OFFLINE);
    await addProvider(phone.agent, { businessName: 'Earlier' });
    phone.controls.setState({ freeBytes: 0 });

    await expect(addProvider(phone.agent, { businessName: 'Later' })).rejects.toThrow();

    expect(await readProviderNames(phone)).toEqual(['Earlier']);
    expect(await readQueue(phone)).toHaveLength(1);
  });
});

describe('a refused item', () => {
  async function setUpRefusal(entity) {
    const { phone, backend } = await setUpPhone(OFFLINE);
    const ids = await createSubmission(phone.agent);
    const removeRefusal = refuseEntity(backend, entity, 'invalid_input');
    await reconnectAndSync(phone);
    removeRefusal();
    return { phone, backend, ...ids };
  }

  it('is not retried automatically', async () => {
    const { phone, backend } = await setUpRefusal('package');

    await reconnectAndSync(phone);

    expect(backend.store.listRows('packages')).toEqual([]);
  });

  it('makes a refused submission editable again', async () => {
    const { phone, packageId } = await setUpRefusal('package');

    expect(await readPackage(phone, packageId)).toMatchObject({ state: 'ready' });
  });

  it('holds back only its dependants', async () => {
    const { phone, backend } = await setUpRefusal('provider');

    await addProvider(phone.agent, { businessName: 'Unrelated' });
    await phone.agent.syncEngine.sync();

    expect(backend.store.listRows('providers')).toMatchObject([{ businessName: 'Unrelated' }]);
    expect(backend.store.listRows('packages')).toEqual([]);
  });

  it('is replaced by an edit, which releases its dependants', async () => {
    const { phone, providerId, packageId } = await setUpRefusal('provider');

    await updateProvider(phone.agent, providerId, { businessName: 'Corrected' });
    await phone.agent.syncEngine.sync();

    expect(await readPackage(phone, packageId)).toMatchObject({ state: 'submitted' });
  });

  it('is replaced by an edit that was queued before the refusal arrived', async () => {
    const { phone, backend } = await setUpPhone();
    const removeRefusal = refuseEntity(backend, 'provider', 'invalid_input');
    const removeStub = backend.stub('POST /sync/push', async ({ body }, respond) => {
      removeStub();
      removeRefusal();
      await updateProvider(phone.agent, body.items[0].entityId, { address: 'Corrected' });
      return respond();
    });

    await addProvider(phone.agent, { businessName: 'Bisi Couture' });
    await phone.agent.syncEngine.sync();

    expect(backend.store.listRows('providers')).toMatchObject([
      { businessName: 'Bisi Couture', address: 'Corrected' },
    ]);
  });

  it('is sent again when the provider form is saved without a change', async () => {
    const { phone, providerId } = await setUpRefusal('provider');
    const provider = await getProvider(phone.agent.database.reader, providerId);

    await saveProviderFields(phone.agent, provider, provider);
    await phone.agent.syncEngine.sync();

    expect(await readQueue(phone)).toEqual([]);
  });

  it('removes a provider that the server never had when it is discarded', async () => {
    const { phone } = await setUpRefusal('provider');

    await discardRefusedItem(phone.agent, (await readQueue(phone))[0]);

    expect(await readProviderNames(phone)).toEqual([]);
  });

  it("restores the server's row when a refused edit is discarded", async () => {
    const provider = buildProvider({ businessName: 'Original' });
    const { phone, backend } = await setUpPhone({ serverRows: { providers: [provider] } });
    refuseEntity(backend, 'provider', 'invalid_input');
    await updateProvider(phone.agent, provider.id, { businessName: 'Refused' });
    await phone.agent.syncEngine.sync();

    await discardRefusedItem(phone.agent, (await readQueue(phone))[0]);
    await phone.agent.syncEngine.sync();

    expect(await readProviderNames(phone)).toEqual(['Original']);
  });
});

it('keeps an item queued with its error after a 5xx response', async () => {
  const { phone, backend } = await setUpPhone();
  backend.stub('POST /sync/push', () => buildErrorResponse(503, 'unavailable'));

  await addProvider(phone.agent);
  await phone.agent.syncEngine.sync();

  expect(await readQueue(phone)).toMatchObject([
    { isRefused: false, lastError: { code: 'unavailable' } },
  ]);
});

it('does not send a message ahead of an earlier one that is backing off', async () => {
  const { phone, backend } = await setUpPhone();
  const removeFault = backend.stub('POST /sync/push', () => buildErrorResponse(503, 'unavailable'));
  await commitAndSync(phone.agent, (writer) => enqueueMessage(writer, { id: '1', body: 'First' }));
  await phone.agent.syncEngine.sync();
  removeFault();

  await commitAndSync(phone.agent, (writer) => enqueueMessage(writer, { id: '2', body: 'Second' }));
  await jest.advanceTimersByTimeAsync(MIN_BACKOFF_MS);

  expect(backend.store.listRows('messages').map(({ body }) => body)).toEqual(['First', 'Second']);
});
