import { findMediaBytes } from '@db/repositories/mediaRepository';
import { createFakeBitmap } from '@dev/fakes/fakeCapture';
import {
  buildMediaRecord,
  buildPackageRecord,
  buildPhoto,
  buildProvider,
} from '@dev/testing/builders';
import { readPackage } from '@dev/testing/inspection';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { createDraft } from '@dev/testing/workflows';
import { addPackagePhoto, removePackagePhoto } from './editPackage';
import { reopenPackage } from './packageLifecycle';
import { importPortfolioPhotos, movePortfolioPhoto } from './portfolio';

async function setUpDraft(photos) {
  const { phone } = await setUpPhone();
  const { packageId } = await createDraft(phone.agent, { photos });
  const listMedia = async () => (await readPackage(phone, packageId)).media;
  const mediaIds = (await listMedia()).map(({ id }) => id);
  return { agent: phone.agent, packageId, mediaIds, listMedia };
}

function buildPortfolio(...captions) {
  return captions.map((caption) => buildPhoto('portfolio', { caption }));
}

it('replaces a retaken document', async () => {
  const { agent, packageId, listMedia } = await setUpDraft([buildPhoto('nin_card')]);

  const id = await addPackagePhoto(agent, packageId, buildPhoto('nin_card'));

  expect(await listMedia()).toMatchObject([{ id }]);
});

it('refuses a 21st portfolio photo', async () => {
  const { agent, packageId } = await setUpDraft(buildPortfolio(...Array(20).fill('Low fade')));

  const addition = addPackagePhoto(agent, packageId, buildPhoto('portfolio'));

  await expect(addition).rejects.toThrow('already has 20 portfolio photos');
});

it('moves a portfolio photo past a photo of another kind', async () => {
  const photos = [...buildPortfolio('A'), buildPhoto('profile'), ...buildPortfolio('B')];
  const { agent, packageId, mediaIds, listMedia } = await setUpDraft(photos);

  await movePortfolioPhoto(agent, packageId, mediaIds[2], -1);

  expect((await listMedia()).map(({ caption }) => caption)).toEqual(['B', null, 'A']);
});

it('restores a removed photo ahead of one that was added later', async () => {
  const { agent, packageId, mediaIds, listMedia } = await setUpDraft(buildPortfolio('A', 'B'));
  const restorePhoto = await removePackagePhoto(agent, packageId, mediaIds[1]);
  await addPackagePhoto(agent, packageId, buildPhoto('portfolio', { caption: 'C' }));

  await restorePhoto();

  expect((await listMedia()).map(({ caption }) => caption)).toEqual(['A', 'B', 'C']);
});

it('restores the bytes of a removed photo', async () => {
  const photo = buildPhoto('nin_card');
  const { agent, packageId, mediaIds } = await setUpDraft([photo]);
  const restorePhoto = await removePackagePhoto(agent, packageId, mediaIds[0]);

  await restorePhoto();

  expect(await findMediaBytes(agent.database.reader, mediaIds[0], 'content')).toEqual(
    photo.content,
  );
});

it('imports the other picked photos when one cannot be decoded', async () => {
  const { agent, packageId, listMedia } = await setUpDraft([]);
  const loaders = [
    () => Promise.reject(new Error('not an image')),
    async () => createFakeBitmap('sharp'),
  ];

  const unreadableCount = await importPortfolioPhotos(agent, packageId, loaders);

  expect(unreadableCount).toBe(1);
  expect(await listMedia()).toHaveLength(1);
});

it.each(['returned', 'draft'])(
  'drops from a pulled %s package a photo that is neither on this phone nor on the server',
  async (state) => {
    const provider = buildProvider();
    const media = [
      buildMediaRecord('nin_card', { isUploaded: false }),
      buildMediaRecord('profile'),
    ];
    const record = buildPackageRecord({ providerId: provider.id, state, media });
    const { phone } = await setUpPhone({
      serverRows: { providers: [provider], packages: [record] },
    });

    await reopenPackage(phone.agent, record.id);

    expect((await readPackage(phone, record.id)).media).toMatchObject([{ kind: 'profile' }]);
  },
);
