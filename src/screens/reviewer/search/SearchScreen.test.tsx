import { screen, userEvent } from '@testing-library/react-native';

import { REVIEWER } from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { buildPackageListItem } from '@dev/testing/trackingBuilders';

it('searches packages by the typed text and the chosen state', async () => {
  const { phone, backend } = await setUpPhone({ account: REVIEWER });
  backend.stub('GET /search/packages', ({ config: { params } }) => ({
    data: {
      items: [buildPackageListItem({ businessName: `${params.text}, ${params.state}` })],
      nextOffset: null,
    },
  }));
  await renderApp(phone, 'Search');

  await userEvent.press(screen.getByRole('radio', { name: 'Rejected' }));
  await userEvent.paste(screen.getByLabelText('Name, phone or agent'), ' bisi ');

  expect(await screen.findByText('bisi, rejected')).toBeOnTheScreen();
});
