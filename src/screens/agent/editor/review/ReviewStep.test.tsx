import { act, screen } from '@testing-library/react-native';

import { refuseEntity } from '@dev/testing/faults';
import { buildPhotosWithout, openEditor } from '@dev/testing/openEditor';
import { pressButton } from '@dev/testing/pressButton';
import { DAY_MS } from '@utils/time';

it('acceptance check 5: without a portfolio, Submit is disabled and Portfolio is marked', async () => {
  await openEditor('review', { photos: buildPhotosWithout('portfolio') });

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Portfolio' })).toHaveTextContent(
    /Needs at least 1 photo/,
  );
});

it('offers Check in once the visit has expired', async () => {
  await openEditor('review');

  jest.setSystemTime(Date.now() + 8 * DAY_MS);
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.getByRole('button', { name: 'Check in' })).toHaveTextContent(/over 7 days old/);
});

it('adds a row for a missing provider phone', async () => {
  await openEditor('review', { provider: { phone: undefined } });

  expect(screen.getByText('Needs the provider’s number')).toBeOnTheScreen();
});

it('queues a submission offline', async () => {
  await openEditor('review', {}, { connectionType: 'none' });

  await pressButton('Submit');

  expect(await screen.findByText(/will be sent when signal returns/)).toBeOnTheScreen();
});

it('shows the reason for a refused submission', async () => {
  const { backend } = await openEditor('review');
  refuseEntity(backend, 'package', 'already_submitted');
  await pressButton('Submit');

  await pressButton('Open to fix');

  await screen.findByText('Ready to submit');
  expect(await screen.findByText('Already submitted for this provider')).toBeOnTheScreen();
});
