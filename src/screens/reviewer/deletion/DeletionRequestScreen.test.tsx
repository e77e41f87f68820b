import { screen, userEvent } from '@testing-library/react-native';

import { buildErrorResponse } from '@dev/fakes/fakeBackend';
import { buildProvider, REVIEWER } from '@dev/testing/builders';
import { failWithTimeout } from '@dev/testing/faults';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { getCurrentTimestamp } from '@utils/time';

const LEGAL_DUTY = 'Legal duty to keep the records';

async function openRequest(overrides = {}) {
  const { phone, backend } = await setUpPhone({ account: REVIEWER });
  const data = {
    ...buildProvider(),
    id: 'request-1',
    state: 'pending',
    requesterName: 'Amaka Okafor',
    requestedAt: getCurrentTimestamp(),
    inventory: { packageCount: 1, issueCount: 0 },
    ...overrides,
  };
  backend.stub('GET /deletion-requests/request-1', () => ({ data }));
  await renderApp(phone, 'DeletionRequest', { requestId: 'request-1' });
  await screen.findByText('What will be erased');
  return backend;
}

it('warns about a duty to retain when the provider was onboarded', async () => {
  await openRequest({ providerStatus: 'onboarded' });

  expect(screen.getByText(/must be kept by law/)).toBeOnTheScreen();
});

it('offers a call to the provider', async () => {
  await openRequest();

  expect(screen.getByRole('button', { name: 'Call' })).toBeOnTheScreen();
});

it('requires a reason to decline', async () => {
  await openRequest();

  await pressButton('Decline');
  await pressButton('Decline request');

  expect(await screen.findByText('Give a reason for declining.')).toBeOnTheScreen();
});

it('keeps the reason when the decline does not reach the server', async () => {
  (await openRequest()).stub('POST /deletion-requests', failWithTimeout);
  await pressButton('Decline');
  await userEvent.press(await screen.findByRole('radio', { name: LEGAL_DUTY }));

  await pressButton('Decline request');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue(LEGAL_DUTY);
});

it('says so when another reviewer decided first', async () => {
  const backend = await openRequest();
  backend.stub('POST /deletion-requests', () => buildErrorResponse(409, 'already_decided'));

  await pressButton('Erase data');
  await pressButton('Erase for good');

  expect(await screen.findByText('This request has already been decided.')).toBeOnTheScreen();
});
