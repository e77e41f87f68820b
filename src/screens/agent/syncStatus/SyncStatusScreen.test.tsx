import { screen, userEvent } from '@testing-library/react-native';

import { disconnectPhone } from '@dev/testing/connectivity';
import { failWithTimeout, refuseEntity } from '@dev/testing/faults';
import { renderApp } from '@dev/testing/renderApp';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { addProvider, createDraft } from '@dev/testing/workflows';
import { submitPackage } from '@services/packages/packageLifecycle';
import { HOUR_MS } from '@utils/time';

const OFFLINE = { deviceState: { connectionType: 'none' } };

it("counts a provider's details, check-in, package and photos as one item", async () => {
  const { phone } = await setUpPhone(OFFLINE);
  await submitPackage(phone.agent, (await createDraft(phone.agent)).packageId);

  await renderApp(phone, 'SyncStatus');

  expect(await screen.findByText('1 waiting')).toBeOnTheScreen();
  expect(screen.getByText('Provider details, check-in, package, 4 photos')).toBeOnTheScreen();
});

it('counts a refused item apart from the waiting ones', async () => {
  const { phone, backend } = await setUpPhone();
  refuseEntity(backend, 'provider', 'outside_territory');
  await addProvider(phone.agent);
  await disconnectPhone(phone);
  await addProvider(phone.agent);

  await renderApp(phone, 'SyncStatus');

  expect(await screen.findByText('1 waiting')).toBeOnTheScreen();
  expect(screen.getByText('1 not sent')).toBeOnTheScreen();
});

it('shows the time until the next attempt', async () => {
  const { phone, backend } = await setUpPhone();
  backend.stub('POST /sync/push', failWithTimeout);
  await addProvider(phone.agent);

  await renderApp(phone, 'SyncStatus');

  expect(await screen.findByText(/^Next try in \d+\s/)).toBeOnTheScreen();
});

it('sends a failed item on Retry', async () => {
  const { phone, backend } = await setUpPhone();
  const removeFault = backend.stub('POST /sync/push', failWithTimeout);
  await addProvider(phone.agent);
  await renderApp(phone, 'SyncStatus');
  const retryButton = await screen.findByRole('button', { name: 'Retry now' });
  removeFault();

  await userEvent.press(retryButton);

  expect(await screen.findByText('All sent')).toBeOnTheScreen();
});

it('opens a refused provider in its form', async () => {
  const { phone, backend } = await setUpPhone();
  refuseEntity(backend, 'provider', 'invalid_input');
  await addProvider(phone.agent, { businessName: 'Bisi Couture' });
  await renderApp(phone, 'SyncStatus');

  await userEvent.press(await screen.findByRole('button', { name: 'Open to fix' }));

  expect(await screen.findByDisplayValue('Bisi Couture')).toBeOnTheScreen();
});

it('shows the last error in plain words', async () => {
  const { phone, backend } = await setUpPhone();
  backend.stub('POST /sync/push', failWithTimeout);
  await addProvider(phone.agent);

  await renderApp(phone, 'SyncStatus');

  expect(await screen.findByText(/The connection timed out at \d\d:\d\d\./)).toBeOnTheScreen();
});

it('sends work that "Wi-Fi only" holds when the agent allows mobile data', async () => {
  const { phone } = await setUpPhone({ deviceState: { connectionType: 'cellular' } });
  phone.services.settingsStore.setState({ isWifiOnly: true });
  await addProvider(phone.agent);
  await renderApp(phone, 'SyncStatus');

  await userEvent.press(await screen.findByRole('button', { name: 'Send now on mobile data' }));

  expect(await screen.findByText('All sent')).toBeOnTheScreen();
});

it('discards a refused item after confirmation', async () => {
  const { phone, backend } = await setUpPhone();
  refuseEntity(backend, 'provider', 'outside_territory');
  await addProvider(phone.agent);
  await renderApp(phone, 'SyncStatus');

  await userEvent.press(await screen.findByRole('button', { name: 'Discard' }));
  await screen.findByRole('button', { name: 'Cancel' });
  await userEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));

  expect(await screen.findByText('All sent')).toBeOnTheScreen();
});

it('warns on Home when work has waited more than 24 hours', async () => {
  const { phone } = await setUpPhone(OFFLINE);
  await addProvider(phone.agent);
  jest.setSystemTime(Date.now() + 25 * HOUR_MS);

  await renderApp(phone);

  expect(await screen.findByText('Work has waited 25 h')).toBeOnTheScreen();
});

it('warns on Home when storage is nearly full', async () => {
  const { phone } = await setUpPhone({ deviceState: { freeBytes: 40_000_000 } });

  await renderApp(phone);

  expect(await screen.findByText('Storage is nearly full')).toBeOnTheScreen();
});
