import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildUnsignedDraftOptions, openEditor } from '@dev/testing/openEditor';
import { pressButton } from '@dev/testing/pressButton';

it('acceptance check 7: a 10-digit BVN shows an error and the step does not pass', async () => {
  await openEditor('identity', { fields: { bvn: '' } });

  await userEvent.paste(screen.getByLabelText('BVN'), '2200000482');
  await pressButton('Next');

  expect(screen.getByText('A BVN has 11 digits. This one has 10.')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Identity step, not complete' })).toBeSelected();
});

it('accepts a pasted number with spaces, and masks it', async () => {
  await openEditor('identity', { fields: { nin: '' } });

  await userEvent.paste(screen.getByLabelText('NIN'), ' 7000 000 5568 ');

  expect(screen.getByLabelText('NIN')).toHaveDisplayValue('••• •••• 5568');
});

it('does not reveal a saved number on focus', async () => {
  await openEditor('identity');

  fireEvent(screen.getByLabelText('BVN'), 'focus');

  expect(screen.getByLabelText('BVN')).toHaveDisplayValue('');
});

it('keeps the saved number when a new entry is abandoned', async () => {
  await openEditor('identity');

  await userEvent.type(screen.getByLabelText('BVN'), '9{Backspace}');

  expect(screen.getByLabelText('BVN')).toHaveDisplayValue('••• •••• 4821');
});

it('stores a CAC number with the chosen prefix', async () => {
  const { readDraft } = await openEditor('identity');
  await userEvent.paste(screen.getByLabelText('CAC number (optional)'), '3104472');

  await userEvent.press(screen.getByRole('radio', { name: 'BN' }));

  await waitFor(async () => expect((await readDraft()).cacNumber).toBe('BN3104472'));
});

it('asks for consent before it sends anything to verify', async () => {
  const { backend } = await openEditor('identity', buildUnsignedDraftOptions());

  await pressButton('Verify now');

  await screen.findByText('The check needs the provider’s signed consent first.');
  expect(backend.store.listRows('packages')).toEqual([]);
});

it('sends a check that "Wi-Fi only" holds when the agent allows mobile data', async () => {
  const { phone, backend } = await openEditor('identity', {}, { connectionType: 'cellular' });
  await act(async () => phone.services.settingsStore.setState({ isWifiOnly: true }));
  await pressButton('Verify now');

  await pressButton('Send now on mobile data');

  await waitFor(() => expect(backend.store.listRows('packages')).toHaveLength(1));
});
