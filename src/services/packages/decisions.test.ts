import { mediaBlobs } from '@db/schema/media';
import { buildPhoto, buildVisit } from '@dev/testing/builders';
import { readPackage } from '@dev/testing/inspection';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { buildPackageRows } from '@dev/testing/trackingBuilders';
import { createSubmission } from '@dev/testing/workflows';
import { reopenAtReviewStep } from './decisions';
import { addPackagePhoto } from './editPackage';
import { submitPackage } from './packageLifecycle';

it.each([
  [['portfolio', 'documents'], 'documents'],
  [[], 'review'],
])('reopens a package returned for %j at the %s step', async (reviewSteps, expected) => {
  const { phone } = await setUpPhone({
    serverRows: buildPackageRows({ Bisi: { state: 'returned', reviewSteps } }),
  });

  expect(await reopenAtReviewStep(phone.agent, 'Bisi')).toBe(expected);
});

it('uploads only the retaken photo when the others are no longer on the phone', async () => {
  const rows = buildPackageRows({ Bisi: { state: 'returned' } });
  const { phone, receivedBytesById } = await setUpPhone({
    serverRows: { ...rows, visits: [buildVisit({ providerId: rows.providers[0].id })] },
  });
  await reopenAtReviewStep(phone.agent, 'Bisi');
  const retakenId = await addPackagePhoto(phone.agent, 'Bisi', buildPhoto('nin_card'));

  await submitPackage(phone.agent, 'Bisi');
  await phone.agent.syncEngine.sync();

  expect([...receivedBytesById.keys()]).toEqual([retakenId]);
  expect(await readPackage(phone, 'Bisi')).toMatchObject({ state: 'submitted' });
});

it.each([
  [4, 'returned'],
  [0, 'approved'],
  [0, 'rejected'],
])('keeps %i photos on the phone once the package is %s', async (expected, state) => {
  const { phone, backend } = await setUpPhone();
  await createSubmission(phone.agent);
  await phone.agent.syncEngine.sync();
  const [record] = backend.store.listRows('packages');
  const media = record.media.map((photo) => ({ ...photo, isUploaded: true }));

  backend.store.save({ packages: [{ ...record, media, state, version: 3 }] });
  await phone.agent.syncEngine.sync();

  expect(await phone.agent.database.reader.select().from(mediaBlobs)).toHaveLength(expected);
});
