import { mediaBlobs } from '@db/schema/media';
import { buildMediaRecord, buildPackageRecord, buildProvider } from '@dev/testing/builders';
import { disconnectPhone, reconnectAndSync } from '@dev/testing/connectivity';
import { dropResponse, failWithTimeout } from '@dev/testing/faults';
import { listPushedItems, readPackage, readQueue } from '@dev/testing/inspection';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { createDraft, createSubmission } from '@dev/testing/workflows';
import { updatePackageFields } from '@services/packages/editPackage';
import {
  discardDraft,
  requestVerification,
  restoreServerCopy,
  submitPackage,
} from '@services/packages/packageLifecycle';

function changeServerPackage(backend, changes) {
  backend.store.save({ packages: [{ ...backend.store.listRows('packages')[0], ...changes }] });
}

async function setUpVerifiedDraft() {
  const fixture = await setUpPhone();
  const { packageId } = await createDraft(fixture.phone.agent);
  await requestVerification(fixture.phone.agent, packageId);
  await fixture.phone.agent.syncEngine.sync();
  return { ...fixture, packageId };
}

it('sends no identity data before Verify now or Submit', async () => {
  const { phone, backend } = await setUpPhone();

  await createDraft(phone.agent);
  await phone.agent.syncEngine.sync();

  expect(listPushedItems(backend).map((item) => item.entity)).not.toContain('package');
});

it('uploads only the signature for Verify now', async () => {
  const { backend, receivedBytesById } = await setUpVerifiedDraft();

  expect([...receivedBytesById.keys()]).toEqual([
    backend.store.listRows('packages')[0].signatureMediaId,
  ]);
});

it('shows a verification result and keeps the edits made since Verify now', async () => {
  const { phone, backend, packageId } = await setUpVerifiedDraft();
  await updatePackageFields(phone.agent, packageId, { categoryIds: ['tailoring'] });
  changeServerPackage(backend, { verification: 'match' });

  await phone.agent.syncEngine.sync();

  expect(await readPackage(phone, packageId)).toMatchObject({
    categoryIds: ['tailoring'],
    serverCopy: { verification: 'match' },
  });
});

it('accepts Submit after Verify now without a conflict', async () => {
  const { phone, packageId } = await setUpVerifiedDraft();

  await submitPackage(phone.agent, packageId);
  await phone.agent.syncEngine.sync();

  expect(await readPackage(phone, packageId)).toMatchObject({
    state: 'submitted',
    hasConflict: false,
  });
});

it('deletes a discarded draft on the server', async () => {
  const { phone, backend, packageId } = await setUpVerifiedDraft();

  await discardDraft(phone.agent, packageId);
  await phone.agent.syncEngine.sync();

  expect(backend.store.listRows('packages')).toEqual([]);
});

it('uploads the photos of a submission whose draft another device had discarded', async () => {
  const { phone, backend, receivedBytesById, packageId } = await setUpVerifiedDraft();
  await disconnectPhone(phone);
  await submitPackage(phone.agent, packageId);
  backend.store.save({ tombstones: [{ kind: 'package_deleted', entityId: packageId }] });

  await reconnectAndSync(phone);

  expect(receivedBytesById.size).toBe(4);
});

it('accepts a resubmission after a lost Verify now response and Discard changes', async () => {
  const { phone, backend } = await setUpPhone();
  const { packageId } = await createSubmission(phone.agent);
  await phone.agent.syncEngine.sync();
  changeServerPackage(backend, { state: 'returned', version: 3 });
  await phone.agent.syncEngine.sync();
  const removeFault = backend.stub('', dropResponse);
  await requestVerification(phone.agent, packageId);
  await disconnectPhone(phone);
  removeFault();

  await restoreServerCopy(phone.agent, packageId);
  await updatePackageFields(phone.agent, packageId, { categoryIds: ['tailoring'] });
  await submitPackage(phone.agent, packageId);
  await reconnectAndSync(phone);

  expect(await readPackage(phone, packageId)).toMatchObject({
    state: 'submitted',
    hasConflict: false,
  });
});

it('queues no upload for a signature whose bytes are only on another device', async () => {
  const provider = buildProvider();
  const media = [buildMediaRecord('signature', { isUploaded: false })];
  const record = buildPackageRecord({ providerId: provider.id, state: 'draft', media });
  const { phone } = await setUpPhone({ serverRows: { providers: [provider], packages: [record] } });

  await requestVerification(phone.agent, record.id);
  await phone.agent.syncEngine.sync();

  expect(await readQueue(phone)).toEqual([]);
});

describe("another device's edit, after this device's first request was lost", () => {
  async function setUpConflict() {
    const { phone, backend, packageId } = await setUpVerifiedDraft();
    const removeFault = backend.stub('POST /sync/push', failWithTimeout);
    await updatePackageFields(phone.agent, packageId, { fullName: 'This Device' });
    await requestVerification(phone.agent, packageId);
    await disconnectPhone(phone);
    await submitPackage(phone.agent, packageId);
    changeServerPackage(backend, { version: 2, fullName: 'Other Device' });
    removeFault();
    await reconnectAndSync(phone);
    return { phone, backend, packageId };
  }

  it('is not overwritten', async () => {
    const { backend } = await setUpConflict();

    expect(backend.store.listRows('packages')).toMatchObject([{ fullName: 'Other Device' }]);
  });

  it('is shown as a conflict beside the local copy', async () => {
    const { phone, packageId } = await setUpConflict();

    expect(await readPackage(phone, packageId)).toMatchObject({
      hasConflict: true,
      fullName: 'This Device',
      serverCopy: { fullName: 'Other Device' },
    });
  });

  it('replaces the local copy when the conflict is dismissed', async () => {
    const { phone, packageId } = await setUpConflict();

    await restoreServerCopy(phone.agent, packageId);

    expect(await readPackage(phone, packageId)).toMatchObject({
      hasConflict: false,
      fullName: 'Other Device',
    });
  });
});

it.each([
  ['returned', 4],
  ['approved', 0],
  ['rejected', 0],
])('leaves a %s package with %i photos on the device', async (state, expectedCount) => {
  const { phone, backend } = await setUpPhone();
  await createSubmission(phone.agent);
  await phone.agent.syncEngine.sync();
  const media = backend.store
    .listRows('packages')[0]
    .media.map((photo) => ({ ...photo, isUploaded: true }));
  changeServerPackage(backend, { state, version: 3, media });

  await phone.agent.syncEngine.sync();

  expect(await phone.agent.database.reader.$count(mediaBlobs)).toBe(expectedCount);
});
