/** The behaviour that Jest tests assume of the fake backend, checked against the real one too. */
import { type ApiClient, createApiClient } from '@api/client';
import { fetchCategories } from '@api/endpoints/categories';
import { fetchPullPage, postPushBatch } from '@api/endpoints/sync';
import { FakeBackend } from '@dev/fakes/fakeBackend';
import { AGENT, buildPackageRecord, CATEGORIES, PIN, TERRITORY } from '@dev/testing/builders';
import type { Schemas } from '@models/apiTypes';
import { getCurrentTimestamp } from '@utils/time';
import { expect, test } from './support/fixtures';

type PushItem = Schemas['PushItem'];

function buildItem(
  entity: PushItem['entity'],
  entityId: string,
  payload: PushItem['payload'],
): PushItem {
  return { id: crypto.randomUUID(), entity, entityId, op: 'upsert', version: 1, payload };
}

function buildDraftPayload(providerId: string, fullName: string): Schemas['PackageUpsert'] {
  const {
    bvn,
    nin,
    dob,
    cacNumber,
    categoryIds,
    consentAt,
    consentNoticeVersion,
    signatureMediaId,
  } = buildPackageRecord();
  const signature = {
    id: signatureMediaId,
    kind: 'signature',
    source: 'signature_pad',
    sha256: '0'.repeat(64),
    bytes: 1,
    caption: null,
    qualityDefect: null,
  } as const;
  return {
    providerId,
    fullName,
    bvn,
    nin,
    dob,
    cacNumber,
    categoryIds,
    consentAt,
    consentNoticeVersion,
    signatureMediaId,
    media: [signature],
    visitId: null,
    queuedAt: null,
  };
}

async function checkContract(api: ApiClient, territoryId: string): Promise<void> {
  const pushItem = async (item: PushItem, epoch: string | null = null) =>
    (await postPushBatch(api, { epoch, deviceTime: getCurrentTimestamp(), items: [item] }))
      .results[0];
  const [providerId, packageId] = [crypto.randomUUID(), crypto.randomUUID()];
  const providerItem = buildItem('provider', providerId, {
    territoryId,
    changes: { businessName: 'Bisi Couture', ...PIN, pinSource: 'gps' },
  });
  const packageItem = buildItem(
    'package',
    packageId,
    buildDraftPayload(providerId, 'First Device'),
  );

  await test.step('lists the categories', async () => {
    expect(await fetchCategories(api)).toContainEqual(expect.objectContaining({ id: 'barbing' }));
  });
  await test.step('applies nothing under another epoch', async () => {
    expect(await pushItem(providerItem, 'other')).toBeUndefined();
  });
  await test.step('merges provider fields and answers with the current copy', async () => {
    await pushItem(providerItem);
    const result = await pushItem(
      buildItem('provider', providerId, { territoryId, changes: { address: '3 Borno Way' } }),
    );
    expect(result?.current.providers).toMatchObject([
      { businessName: 'Bisi Couture', address: '3 Borno Way', phone: null },
    ]);
  });
  await test.step('returns the first outcome for a replay', async () => {
    await pushItem(packageItem);
    expect(await pushItem(packageItem)).toMatchObject({ status: 'applied' });
  });
  await test.step('returns the first outcome for a replay without a payload', async () => {
    expect(await pushItem({ ...packageItem, payload: null })).toMatchObject({ status: 'applied' });
  });
  await test.step('refuses an item that arrives after its replay without a payload', async () => {
    const lateItem = buildItem('provider', providerId, providerItem.payload);
    await pushItem({ ...lateItem, payload: null });
    expect(await pushItem(lateItem)).toMatchObject({ status: 'refused' });
  });
  await test.step('answers a stale version with the stored package', async () => {
    const result = await pushItem(
      buildItem('package', packageId, buildDraftPayload(providerId, 'Second Device')),
    );
    expect(result).toMatchObject({
      status: 'stale',
      current: { packages: [{ fullName: 'First Device', state: 'draft' }] },
    });
  });
  await test.step('pulls a row once', async () => {
    const firstPage = await fetchPullPage(api, '', 250);
    expect(firstPage.changes.providers).toMatchObject([{ id: providerId }]);
    expect((await fetchPullPage(api, firstPage.cursor, 250)).changes.providers).toBeUndefined();
  });
}

test('the fake backend follows the sync contract', async () => {
  const backend = new FakeBackend(AGENT);
  backend.store.save({ categories: CATEGORIES });

  await checkContract(createApiClient('http://localhost', backend.httpAdapter), TERRITORY.id);
});

test('the real server follows the sync contract', async ({ team, openHeadlessAgent }) => {
  const { api } = await openHeadlessAgent(team.agent);

  await checkContract(api, team.territory.id);
});
