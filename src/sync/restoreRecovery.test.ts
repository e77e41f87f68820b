import { revisits } from '@db/schema/revisits';
import { buildProvider } from '@dev/testing/builders';
import { disconnectPhone, reconnectAndSync } from '@dev/testing/connectivity';
import { failWithTimeout } from '@dev/testing/faults';
import {
  listPushedItems,
  readPackage,
  readProviderNames,
  readQueue,
} from '@dev/testing/inspection';
import { buildRevisit } from '@dev/testing/operationsBuilders';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { createDraft, createSubmission } from '@dev/testing/workflows';
import {
  discardDraft,
  requestVerification,
  submitPackage,
} from '@services/packages/packageLifecycle';
import { updateProvider } from '@services/providers/saveProvider';
import { deleteRevisit, saveRevisit } from '@services/revisits/editRevisit';

describe('a restore from a backup older than a submission', () => {
  async function setUpRestore() {
    const fixture = await setUpPhone();
    const restoreBackup = fixture.backend.store.createBackup();
    const ids = await createSubmission(fixture.phone.agent);
    await disconnectPhone(fixture.phone);
    restoreBackup();
    fixture.receivedBytesById.clear();
    return { ...fixture, ...ids };
  }

  it('makes the phone send the submission again', async () => {
    const { phone, backend, packageId } = await setUpRestore();

    await reconnectAndSync(phone);

    expect(backend.store.listRows('packages')).toMatchObject([
      { id: packageId, state: 'submitted' },
    ]);
  });

  it('makes the phone upload the photos again', async () => {
    const { phone, receivedBytesById } = await setUpRestore();

    await reconnectAndSync(phone);

    expect(receivedBytesById.size).toBe(4);
  });

  it('does not hide a later change whose sequence number the phone had passed', async () => {
    const { phone, backend } = await setUpRestore();
    backend.store.save({ providers: [buildProvider({ businessName: 'After restore' })] });

    await reconnectAndSync(phone);

    expect(await readProviderNames(phone)).toContain('After restore');
  });
});

it('submits again a package that the backup holds as a draft', async () => {
  const { phone, backend } = await setUpPhone();
  const { packageId } = await createDraft(phone.agent);
  await requestVerification(phone.agent, packageId);
  await phone.agent.syncEngine.sync();
  const restoreBackup = backend.store.createBackup();
  await submitPackage(phone.agent, packageId);
  await phone.agent.syncEngine.sync();

  restoreBackup();
  await phone.agent.syncEngine.sync();

  expect(backend.store.listRows('packages')).toMatchObject([{ state: 'submitted' }]);
});

describe('a revisit that was deleted since the backup', () => {
  async function setUpDeletion() {
    const record = buildRevisit();
    const { phone, backend } = await setUpPhone({ serverRows: { revisits: [record] } });
    const restoreBackup = backend.store.createBackup();
    const revisit = { ...record, isInCalendar: false };
    await deleteRevisit(phone.agent, revisit);
    await phone.agent.syncEngine.sync();
    return { phone, backend, restoreBackup, revisit };
  }

  it('does not return to the phone', async () => {
    const { phone, restoreBackup } = await setUpDeletion();

    restoreBackup();
    await phone.agent.syncEngine.sync();

    expect(await phone.agent.database.reader.$count(revisits)).toBe(0);
  });

  it('is deleted on the server again', async () => {
    const { phone, backend, restoreBackup } = await setUpDeletion();

    restoreBackup();
    await phone.agent.syncEngine.sync();

    expect(backend.store.listRows('revisits')).toEqual([]);
  });

  it('stays when the deletion was undone', async () => {
    const { phone, backend, restoreBackup, revisit } = await setUpDeletion();
    await saveRevisit(phone.agent, revisit);
    await phone.agent.syncEngine.sync();

    restoreBackup();
    await phone.agent.syncEngine.sync();

    expect(backend.store.listRows('revisits')).toMatchObject([{ id: revisit.id }]);
  });
});

it('deletes again a draft that was discarded since the backup', async () => {
  const { phone, backend } = await setUpPhone();
  const { packageId } = await createDraft(phone.agent);
  await requestVerification(phone.agent, packageId);
  await phone.agent.syncEngine.sync();
  const restoreBackup = backend.store.createBackup();
  await discardDraft(phone.agent, packageId);
  await phone.agent.syncEngine.sync();

  restoreBackup();
  await phone.agent.syncEngine.sync();

  expect(backend.store.listRows('packages')).toEqual([]);
});

it('sends a provider edit that the backup lacks', async () => {
  const provider = buildProvider({ updatedAt: '2020-01-01T00:00:00.000Z' });
  const { phone, backend } = await setUpPhone({ serverRows: { providers: [provider] } });
  const restoreBackup = backend.store.createBackup();
  await updateProvider(phone.agent, provider.id, { businessName: 'Edited' });
  await phone.agent.syncEngine.sync();

  restoreBackup();
  await phone.agent.syncEngine.sync();

  expect(backend.store.listRows('providers')).toMatchObject([{ businessName: 'Edited' }]);
});

it('sends a lost provider and visit ahead of the queued package that needs them', async () => {
  const { phone, backend } = await setUpPhone();
  const restoreBackup = backend.store.createBackup();
  const { packageId } = await createDraft(phone.agent);
  await disconnectPhone(phone);
  await submitPackage(phone.agent, packageId);

  restoreBackup();
  await reconnectAndSync(phone);

  expect(
    listPushedItems(backend)
      .slice(-3)
      .map((item) => item.entity),
  ).toEqual(['provider', 'visit', 'package']);
});

it('sends a visit once when it was still queued at the restore', async () => {
  const { phone, backend } = await setUpPhone({ deviceState: { connectionType: 'none' } });
  const restoreBackup = backend.store.createBackup();
  await createDraft(phone.agent);

  restoreBackup();
  await reconnectAndSync(phone);

  const visitItems = listPushedItems(backend).filter((item) => item.entity === 'visit');
  expect(new Set(visitItems.map((item) => item.id)).size).toBe(1);
});

it('keeps one upload for each photo that was still queued at the restore', async () => {
  const { phone, backend } = await setUpPhone();
  const restoreBackup = backend.store.createBackup();
  backend.stub('POST /media', failWithTimeout);
  await createSubmission(phone.agent);
  await disconnectPhone(phone);

  restoreBackup();
  await reconnectAndSync(phone);

  expect(await readQueue(phone)).toHaveLength(4);
});

it('does not upload the signature of a draft that the backup lacks', async () => {
  const { phone, backend, receivedBytesById } = await setUpPhone();
  const restoreBackup = backend.store.createBackup();
  const { packageId } = await createDraft(phone.agent);
  await requestVerification(phone.agent, packageId);
  await disconnectPhone(phone);

  restoreBackup();
  receivedBytesById.clear();
  await reconnectAndSync(phone);

  expect(receivedBytesById.size).toBe(0);
});

it.each([
  ['lacks', []],
  [
    'holds as visible',
    [buildProvider({ id: 'provider-1', updatedAt: '2020-01-01T00:00:00.000Z' })],
  ],
])('requests deletion again for a hidden provider that the backup %s', async (_name, providers) => {
  const { phone, backend } = await setUpPhone({ serverRows: { providers } });
  const restoreBackup = backend.store.createBackup();
  backend.store.save({ providers: [buildProvider({ id: 'provider-1', deletionRequested: true })] });
  await phone.agent.syncEngine.sync();

  restoreBackup();
  await phone.agent.syncEngine.sync();

  expect(listPushedItems(backend).at(-1)).toMatchObject({
    entity: 'deletion_request',
    payload: { providerId: 'provider-1' },
  });
});

it('turns a lost package whose photos were deleted at approval into a draft', async () => {
  const { phone, backend } = await setUpPhone();
  const restoreBackup = backend.store.createBackup();
  const { packageId } = await createSubmission(phone.agent);
  await phone.agent.syncEngine.sync();
  const [record] = backend.store.listRows('packages');
  const media = record.media.map((photo) => ({ ...photo, isUploaded: true }));
  backend.store.save({ packages: [{ ...record, state: 'approved', version: 3, media }] });
  await phone.agent.syncEngine.sync();

  restoreBackup();
  await phone.agent.syncEngine.sync();

  expect(await readPackage(phone, packageId)).toMatchObject({ state: 'draft', media: [] });
});
