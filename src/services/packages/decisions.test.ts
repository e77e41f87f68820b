import { buildPhoto, buildVisit } from '@dev/testing/builders';
import { readPackage } from '@dev/testing/inspection';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { buildPackageRows } from '@dev/testing/trackingBuilders';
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
