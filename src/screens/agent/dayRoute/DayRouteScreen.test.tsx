import { screen, userEvent } from '@testing-library/react-native';

import { buildProvider, PIN } from '@dev/testing/builders';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { offsetCoordinates } from '@models/geometry';
import { navigationRef } from '@navigation/SessionNavigator';
import { toggleRoutePick } from '@services/revisits/toggleRoutePick';

/** The first two stops are 40 m apart, and the third is 3 km away. */
async function renderRoute(): Promise<void> {
  const providers = [
    buildProvider({ businessName: 'Ade Plumbing', ...offsetCoordinates(PIN, 100, 0) }),
    buildProvider({ businessName: 'Sani Electricals', ...offsetCoordinates(PIN, 140, 0) }),
    buildProvider({ businessName: 'Emeka Auto Works', ...offsetCoordinates(PIN, 3000, 0) }),
  ];
  const { phone } = await setUpPhone({ serverRows: { providers } });
  for (const { id } of providers) {
    await toggleRoutePick(phone.agent, id);
  }
  await renderApp(phone, 'DayRoute');
  await screen.findByText('100 m from you');
}

it('shows a count in place of stops that would overlap', async () => {
  await renderRoute();

  expect(screen.getByLabelText('2 providers here')).toHaveTextContent('2stops');
});

it('separates the stops of a cluster that is pressed', async () => {
  await renderRoute();

  await pressButton('2 providers here');

  expect(screen.getByLabelText('Stop 1: Ade Plumbing')).toBeOnTheScreen();
  expect(screen.getByLabelText('Stop 2: Sani Electricals')).toBeOnTheScreen();
});

it('has zoom buttons on the full-screen map', async () => {
  await renderRoute();

  await pressButton('Open the map full screen');

  expect(await screen.findByLabelText('Zoom in')).toBeOnTheScreen();
});

it('closes the full-screen map to open the provider of a pressed stop', async () => {
  await renderRoute();
  await pressButton('Open the map full screen');

  await userEvent.press(screen.getAllByLabelText('Stop 3: Emeka Auto Works').at(-1));

  expect(navigationRef.getCurrentRoute().name).toBe('ProviderDetail');
  expect(screen.queryByLabelText('Zoom in', { includeHiddenElements: true })).toBeNull();
});
