import { screen } from '@testing-library/react-native';

import { buildMediaRecord } from '@dev/testing/builders';
import { pressText } from '@dev/testing/pressText';
import { renderApp } from '@dev/testing/renderApp';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { buildPackageRows } from '@dev/testing/trackingBuilders';
import type { DocumentKind } from '@models/media';
import { navigationRef } from '@navigation/SessionNavigator';

async function openReturnedDocuments(kinds: DocumentKind[]) {
  const media = kinds.map((kind) => buildMediaRecord(kind));
  const { phone } = await setUpPhone({
    serverRows: buildPackageRows({
      Bisi: { state: 'returned', reviewSteps: ['documents'], media },
    }),
  });
  await renderApp(phone, 'PackageEditor', { packageId: 'Bisi', step: 'documents' });
}

it('makes retaking the only returned document the primary action', async () => {
  await openReturnedDocuments(['bvn_slip']);

  await pressText('Retake photo');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Camera',
    params: { kind: 'bvn_slip' },
  });
});

it('keeps Next as the primary action when several documents were returned', async () => {
  await openReturnedDocuments(['bvn_slip', 'nin_card']);

  expect(await screen.findByText('Next')).toBeOnTheScreen();
});
