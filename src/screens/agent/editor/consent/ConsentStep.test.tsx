import { screen, userEvent } from '@testing-library/react-native';

import { buildUnsignedDraftOptions, openEditor } from '@dev/testing/openEditor';
import { pressButton } from '@dev/testing/pressButton';

it('allows no signature before the box is ticked', async () => {
  await openEditor('consent', buildUnsignedDraftOptions());

  expect(screen.getByRole('button', { name: 'Tick the box to sign' })).toBeDisabled();
});

it('refuses a dot as a signature', async () => {
  await openEditor('consent', buildUnsignedDraftOptions());
  await userEvent.press(screen.getByRole('checkbox'));
  await pressButton('Sign');
  await pressButton('Draw a dot');

  await pressButton('Save signature');

  expect(screen.getByText(/too small for a signature/)).toBeOnTheScreen();
});

it('deletes the draft when the provider declines', async () => {
  const { readDraft } = await openEditor('consent');

  await pressButton('The provider declines');
  await pressButton('Delete draft');

  await screen.findByText('Draft and photos deleted');
  expect(await readDraft()).toBeNull();
});
