import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { openEditor } from '@dev/testing/openEditor';
import { pressButton } from '@dev/testing/pressButton';

const NAME_LABEL = 'Full name, as on the ID';

it('opens the steps only after the privacy notice', async () => {
  await openEditor('identity', { fields: { noticeReadAt: null } });
  await screen.findByText(/registering you .* Example Services Ltd/);

  await pressButton('They agree to start');

  expect(await screen.findByLabelText('BVN')).toBeOnTheScreen();
});

it('keeps every keystroke while the database is busy', async () => {
  const { phone, readDraft } = await openEditor('identity', { fields: { fullName: '' } });
  let releaseDatabase;
  phone.agent.database.transact(() => new Promise((resolve) => (releaseDatabase = resolve)));

  await userEvent.type(screen.getByLabelText(NAME_LABEL), 'Ada Obi');
  releaseDatabase();

  await screen.findByText('Saved');
  expect((await readDraft()).fullName).toBe('Ada Obi');
});

it('saves an edit that failed on a full disk when the agent retries', async () => {
  const { phone, readDraft } = await openEditor('identity', {}, { freeBytes: 0 });
  fireEvent.changeText(screen.getByLabelText(NAME_LABEL), 'Ada Obi');
  await screen.findByText('Not saved');
  phone.controls.setState({ freeBytes: 4_000_000_000 });

  await pressButton('Retry');

  await screen.findByText('Saved');
  expect((await readDraft()).fullName).toBe('Ada Obi');
});

it("returns to the previous step on Android's back button", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openEditor('identity');
  await pressButton('Next');

  act(() => addListener.mock.lastCall[1]());

  expect(screen.getByRole('tab', { name: /Identity step/ })).toBeSelected();
});

it("replaces the local copy with the server's when a conflict is dismissed", async () => {
  const { changeServerCopy } = await openEditor('identity');
  await changeServerCopy({ version: 5, fullName: 'Kingsley Obi' });
  await screen.findByText('On this phone: Kingsley Chidi Obi');

  await pressButton('Continue with the latest version');

  expect(await screen.findByLabelText(NAME_LABEL)).toHaveDisplayValue('Kingsley Obi');
});

it('shows the return reason on the step to fix', async () => {
  const { changeServerCopy } = await openEditor('documents');

  await changeServerCopy({
    state: 'returned',
    reviewReason: 'NIN blurred',
    reviewSteps: ['documents'],
  });

  expect(await screen.findByText('NIN blurred')).toBeOnTheScreen();
});

it('does not call a returned package ready while its photos are unchanged', async () => {
  const { changeServerCopy, readDraft } = await openEditor('review');
  const { media } = await readDraft();

  await changeServerCopy({ state: 'returned', reviewSteps: ['documents'], media });

  expect(await screen.findByText('Not fixed yet')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Documents step, to fix' })).toBeOnTheScreen();
});
