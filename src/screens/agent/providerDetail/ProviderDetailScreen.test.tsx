import { screen } from '@testing-library/react-native';

import { buildProvider } from '@dev/testing/builders';
import { pressText } from '@dev/testing/pressText';
import { renderApp } from '@dev/testing/renderApp';
import { setUpPhone } from '@dev/testing/setUpPhone';

const PROVIDER = buildProvider();

async function openProvider(provider = PROVIDER) {
  const { phone } = await setUpPhone({ serverRows: { providers: [provider] } });
  await renderApp(phone, 'ProviderDetail', { providerId: provider.id });
  return phone;
}

it.each([
  ['Call', 'tel:+2348030000142'],
  ['Directions', 'maps://?daddr=6.509500,3.379200'],
])('opens %s as %s', async (label, expectedUrl) => {
  const phone = await openProvider();

  await pressText(label);

  expect(phone.controls.getState().openedUrls).toEqual([expectedUrl]);
});

it('says when a colleague has the provider in progress', async () => {
  await openProvider({ ...PROVIDER, status: 'in_progress', activeAgentId: 'agent-2' });

  expect(await screen.findByText('A colleague has this provider in progress')).toBeOnTheScreen();
});

it('hides a provider whose deletion was requested', async () => {
  await openProvider({ ...PROVIDER, deletionRequested: true });

  expect(await screen.findByText('This provider is not on this phone')).toBeOnTheScreen();
});

it('offers the provider form when Call has no phone number', async () => {
  await openProvider({ ...PROVIDER, phone: null });

  await pressText('Call');
  await pressText('Add');

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});
