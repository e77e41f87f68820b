import { screen, userEvent } from '@testing-library/react-native';

import { buildErrorResponse } from '@dev/fakes/fakeBackend';
import { renderApp } from '@dev/testing/renderApp';
import { setUpPhone } from '@dev/testing/setUpPhone';

async function submitCredentials(password) {
  await userEvent.paste(screen.getByLabelText('Agent ID'), 'AG-1');
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('opens the agent tabs after a successful sign-in', async () => {
  const { phone, password } = await setUpPhone({ isSignedOut: true });
  await renderApp(phone);

  await submitCredentials(password);

  expect(await screen.findByRole('tab', { name: 'Prospects' })).toBeOnTheScreen();
});

it('shows "Credentials not recognised" when the server refuses them', async () => {
  const { phone, backend, password } = await setUpPhone({ isSignedOut: true });
  backend.stub('POST /auth/login', () => buildErrorResponse(401, 'invalid_credentials'));
  await renderApp(phone);

  await submitCredentials(password);

  expect(await screen.findByText('Credentials not recognised')).toBeOnTheScreen();
});
