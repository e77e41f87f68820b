import { act } from '@testing-library/react-native';

import { pressText } from '@dev/testing/pressText';
import { renderApp } from '@dev/testing/renderApp';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { buildPackageRows } from '@dev/testing/trackingBuilders';
import { navigationRef } from './SessionNavigator';

const listRouteNames = () => navigationRef.getRootState().routes.map(({ name }) => name);

it('goes back to the provider that opened a package', async () => {
  const { phone, backend } = await setUpPhone({ serverRows: buildPackageRows({ Bisi: {} }) });
  const [{ providerId }] = backend.store.listRows('packages');
  await renderApp(phone, 'ProviderDetail', { providerId });

  await pressText('View package');
  await pressText('Open the provider');

  expect(listRouteNames()).toEqual(['AgentTabs', 'ProviderDetail']);
});

it('goes back to the package that opened a provider', async () => {
  const { phone } = await setUpPhone({ serverRows: buildPackageRows({ Bisi: {} }) });
  await renderApp(phone, 'PackageDetail', { packageId: 'Bisi' });

  await pressText('Open the provider');
  await pressText('View package');

  expect(listRouteNames()).toEqual(['AgentTabs', 'PackageDetail']);
});

it('goes back to the day route after a submission that started there', async () => {
  const { phone } = await setUpPhone({ serverRows: buildPackageRows({ Bisi: {} }) });
  await renderApp(phone, 'DayRoute');
  act(() => navigationRef.navigate('SubmissionConfirmation', { packageId: 'Bisi' }));

  await pressText('Done');

  expect(listRouteNames()).toEqual(['AgentTabs', 'DayRoute']);
});
