import { listQueueGroups } from '@db/repositories/queueSummaryRepository';
import { buildErrorResponse } from '@dev/fakes/fakeBackend';
import { buildPhoto, buildProvider } from '@dev/testing/builders';
import { reconnectAndSync } from '@dev/testing/connectivity';
import { failWithTimeout } from '@dev/testing/faults';
import { readProviderNames, readQueue } from '@dev/testing/inspection';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { createDraft, createSubmission } from '@dev/testing/workflows';
import { commitAndSync } from '@services/agentContext';
import { discardDraft, requestVerification } from '@services/packages/packageLifecycle';
import { HOUR_MS } from '@utils/time';
import { enqueueMessage } from './recordPayloads';

// 20 s at 50 kbit/s.
const SLOW_2G_BYTES_PER_REQUEST = 125_000;

/** Queues, offline, a submission whose oldest photo is the NIN card. */
async function setUpUploads({ photoCount = 4, cardBytes = 2000 } = {}) {
  const fixture = await setUpPhone({ deviceState: { connectionType: 'none' } });
  const portfolio = Array.from({ length: photoCount - 3 }, () => buildPhoto('portfolio'));
  const card = buildPhoto('nin_card', { content: new Uint8Array(cardBytes) });
  await createSubmission(fixture.phone.agent, {
    photos: [card, buildPhoto('profile'), buildPhoto('signature'), ...portfolio],
  });
  const cardId = (await readQueue(fixture.phone)).find((item) => item.op === 'upload').entityId;
  return { ...fixture, cardId };
}

it('counts the sent photos when the network stops after 4 of 20', async () => {
  const { phone, backend, receivedBytesById } = await setUpUploads({ photoCount: 20 });
  backend.stub('', (_request, respond) =>
    receivedBytesById.size < 4 ? respond() : failWithTimeout(),
  );

  await reconnectAndSync(phone);

  expect(await listQueueGroups(phone.agent.database.reader)).toMatchObject([
    { sentPhotoCount: 4, photoCount: 20 },
  ]);
});

it("continues from the server's offset after a disconnection at 60%", async () => {
  const { phone, backend, receivedBytesById, cardId } = await setUpUploads({ cardBytes: 400_000 });
  const removeFault = backend.stub(`PUT /media/${cardId}`, async (_request, respond) => {
    const response = await respond();
    if (receivedBytesById.get(cardId) < 240_000) {
      return response;
    }
    receivedBytesById.set(cardId, 240_000);
    removeFault();
    return failWithTimeout();
  });

  await reconnectAndSync(phone);

  const ranges = backend.requests.map(({ config }) => config.headers.get('Content-Range'));
  expect(ranges).toContainEqual(expect.stringMatching(/^bytes 240000-/));
  expect(receivedBytesById.get(cardId)).toBe(400_000);
});

it('keeps every part within the timeout at 50 kbit/s', async () => {
  const { phone, backend } = await setUpUploads({ cardBytes: 400_000 });
  const partSizes = [];
  backend.stub('PUT /media/', ({ body }, respond) => {
    partSizes.push(body.byteLength);
    jest.setSystemTime(
      Date.now() + Math.round((20_000 * body.byteLength) / SLOW_2G_BYTES_PER_REQUEST),
    );
    return respond();
  });

  await reconnectAndSync(phone);

  expect(Math.max(...partSizes)).toBeLessThan(SLOW_2G_BYTES_PER_REQUEST);
  expect(await readQueue(phone)).toEqual([]);
});

it('completes later packages, messages and pulls while the oldest photo always fails', async () => {
  const { phone, backend, cardId } = await setUpUploads();
  backend.stub(`PUT /media/${cardId}`, failWithTimeout);
  await createSubmission(phone.agent);
  await commitAndSync(phone.agent, (writer) =>
    enqueueMessage(writer, { id: 'message-1', body: 'Hello' }),
  );
  backend.store.save({ providers: [buildProvider({ businessName: 'Pulled' })] });

  await reconnectAndSync(phone);

  expect(await readQueue(phone)).toMatchObject([{ entityId: cardId }]);
  expect(await readProviderNames(phone)).toContain('Pulled');
});

it('sends Verify now and its signature before 20 earlier photos have finished', async () => {
  const { phone, backend, receivedBytesById, cardId } = await setUpUploads({ photoCount: 20 });
  const { packageId } = await createDraft(phone.agent);
  backend.stub(`PUT /media/${cardId}`, (_request, respond) =>
    requestVerification(phone.agent, packageId).then(respond),
  );

  await reconnectAndSync(phone);

  const uploadOrder = [...receivedBytesById.keys()];
  const { signatureMediaId } = backend.store
    .listRows('packages')
    .find(({ id }) => id === packageId);
  // The earlier signature, the card, and one photo that was already in flight.
  expect(uploadOrder.slice(0, 4)).toContain(signatureMediaId);
});

it('reports no defect when a draft is discarded during the upload of its signature', async () => {
  const { phone, backend } = await setUpPhone();
  const { packageId } = await createDraft(phone.agent);
  backend.stub('POST /media', (_request, respond) =>
    discardDraft(phone.agent, packageId).then(respond),
  );
  const consoleError = jest.spyOn(console, 'error');

  await requestVerification(phone.agent, packageId);
  await phone.agent.syncEngine.sync();

  expect(consoleError).not.toHaveBeenCalled();
});

it('fails a photo visibly at the third hash mismatch', async () => {
  const { phone, backend, cardId } = await setUpUploads();
  backend.stub(`PUT /media/${cardId}`, () => buildErrorResponse(422, 'hash_mismatch'));

  await reconnectAndSync(phone);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(await readQueue(phone)).toMatchObject([
    { attempts: 3, isRefused: true, lastError: { code: 'hash_mismatch' } },
  ]);
});

it('removes the provider when the server refuses its photo as erased', async () => {
  const { phone, backend } = await setUpUploads();
  backend.stub('POST /media', () => buildErrorResponse(410, 'erased'));

  await reconnectAndSync(phone);

  expect([await readProviderNames(phone), await readQueue(phone)]).toEqual([[], []]);
});
