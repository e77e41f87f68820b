import { buildPackageRecord, buildPhoto } from '@dev/testing/builders';
import { disconnectPhone, reconnectAndSync } from '@dev/testing/connectivity';
import { dropResponse, failWithTimeout, refuseEntity } from '@dev/testing/faults';
import { listPushedItems, readPackage, readQueue } from '@dev/testing/inspection';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { createDraft, createSubmission } from '@dev/testing/workflows';
import { setConsent, signConsent } from '@services/packages/consent';
import {
  discardDraft,
  requestVerification,
  submitPackage,
} from '@services/packages/packageLifecycle';
import { requestDeletion } from '@services/privacy/requestDeletion';

const deliverRequest = (_request, respond) => respond();

/** Attempts Verify now once through handlePush, goes offline, and clears the request log. */
async function setUpAttempt(handlePush) {
  const { phone, backend, receivedBytesById } = await setUpPhone();
  const ids = await createDraft(phone.agent);
  await phone.agent.syncEngine.sync();
  const removeStub = backend.stub('POST /sync/push', handlePush);
  await requestVerification(phone.agent, ids.packageId);
  await disconnectPhone(phone);
  removeStub();
  const { body: attemptedRequest } = backend.requests.findLast(
    ({ route }) => route === 'POST /sync/push',
  );
  backend.requests.length = 0;
  return { phone, backend, receivedBytesById, attemptedRequest, ...ids };
}

function listPackagePayloads(backend) {
  return listPushedItems(backend).flatMap((item) =>
    item.entity === 'package' && item.payload ? [item.payload] : [],
  );
}

describe.each([
  ['clearing the consent box', (agent, packageId) => setConsent(agent, packageId, false)],
  ['deleting the draft', discardDraft],
])('consent that is withdrawn by %s', (_name, withdrawConsent) => {
  async function sendWithdrawal(fixture) {
    await withdrawConsent(fixture.phone.agent, fixture.packageId);
    await reconnectAndSync(fixture.phone);
    return fixture;
  }

  async function setUpOfflineRequest() {
    const fixture = await setUpPhone({ deviceState: { connectionType: 'none' } });
    const { packageId } = await createDraft(fixture.phone.agent);
    await requestVerification(fixture.phone.agent, packageId);
    return { ...fixture, packageId };
  }

  it('sends no package item for an offline Verify now', async () => {
    const { backend } = await sendWithdrawal(await setUpOfflineRequest());

    expect(listPushedItems(backend).map((item) => item.entity)).toEqual(['provider', 'visit']);
  });

  it('does not upload the signature of an offline Verify now', async () => {
    const { receivedBytesById } = await sendWithdrawal(await setUpOfflineRequest());

    expect(receivedBytesById.size).toBe(0);
  });

  it('does not send the identity data of an attempted Verify now again', async () => {
    const { backend } = await sendWithdrawal(await setUpAttempt(failWithTimeout));

    expect(listPackagePayloads(backend)).toEqual([]);
  });

  it('leaves no refused item for a Verify now whose request was lost', async () => {
    const { phone } = await sendWithdrawal(await setUpAttempt(failWithTimeout));

    expect(await readQueue(phone)).toEqual([]);
  });

  it.each([
    ['arrived', deliverRequest],
    ['was lost', dropResponse],
  ])("deletes the server's copy after a Verify now whose response %s", async (_outcome, handle) => {
    const { backend } = await sendWithdrawal(await setUpAttempt(handle));

    expect(backend.store.listRows('packages')).toEqual([]);
  });

  it("deletes the server's copy although another device has edited it", async () => {
    const fixture = await setUpAttempt(failWithTimeout);
    const { backend, packageId: id, providerId } = fixture;
    backend.store.save({
      packages: [buildPackageRecord({ id, providerId, state: 'draft', submittedAt: null })],
    });
    backend.store.push(fixture.attemptedRequest);

    await sendWithdrawal(fixture);

    expect(backend.store.listRows('packages')).toEqual([]);
  });

  it('stores nothing when the attempted request reaches the server after the delete', async () => {
    const { backend, attemptedRequest } = await sendWithdrawal(await setUpAttempt(failWithTimeout));

    backend.store.push(attemptedRequest);

    expect(backend.store.listRows('packages')).toEqual([]);
  });
});

it('accepts a submission after consent is withdrawn and signed again', async () => {
  const { phone, packageId } = await setUpAttempt(dropResponse);
  await setConsent(phone.agent, packageId, false);

  await signConsent(phone.agent, packageId, buildPhoto('signature'));
  await submitPackage(phone.agent, packageId);
  await reconnectAndSync(phone);

  expect(await readPackage(phone, packageId)).toMatchObject({
    state: 'submitted',
    hasConflict: false,
  });
});

it('uploads only the signature when Verify now replaces a refused submission', async () => {
  const { phone, backend, receivedBytesById } = await setUpPhone();
  const removeRefusal = refuseEntity(backend, 'package', 'invalid_input');
  const { packageId } = await createSubmission(phone.agent);
  await phone.agent.syncEngine.sync();
  removeRefusal();

  await requestVerification(phone.agent, packageId);
  await phone.agent.syncEngine.sync();

  expect(receivedBytesById.size).toBe(1);
});

describe("the agent's own deletion request", () => {
  it('does not send the identity data of an attempted Verify now again', async () => {
    const { phone, backend, providerId } = await setUpAttempt(failWithTimeout);

    await requestDeletion(phone.services.session, { providerId, note: null });
    await reconnectAndSync(phone);

    expect(listPackagePayloads(backend)).toEqual([]);
  });

  it('leaves a submission in the queue', async () => {
    const { phone, backend } = await setUpPhone({ deviceState: { connectionType: 'none' } });
    const { providerId } = await createSubmission(phone.agent);

    await requestDeletion(phone.services.session, { providerId, note: null });
    await reconnectAndSync(phone);

    expect(backend.store.listRows('packages')).toMatchObject([{ state: 'submitted' }]);
  });
});
