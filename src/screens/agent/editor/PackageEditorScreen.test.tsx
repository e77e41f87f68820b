import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildPhoto } from '@dev/testing/builders';
import { refuseEntity } from '@dev/testing/faults';
import { readPackage } from '@dev/testing/inspection';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { createDraft, REQUIRED_MEDIA_KINDS } from '@dev/testing/workflows';
import { requestVerification } from '@services/packages/packageLifecycle';
import { DAY_MS } from '@utils/time';

const NAME_LABEL = 'Full name, as on the ID';
const UNSIGNED = { fields: { consentAt: null }, photos: buildPhotosWithout('signature') };

function buildPhotosWithout(omittedKind) {
  return REQUIRED_MEDIA_KINDS.filter((kind) => kind !== omittedKind).map((kind) =>
    buildPhoto(kind),
  );
}

/** Opens a draft that is complete unless draftOptions says otherwise. */
async function openEditor(step, draftOptions = {}, deviceState = {}) {
  const { phone, backend } = await setUpPhone();
  const { packageId } = await createDraft(phone.agent, draftOptions);
  await phone.agent.syncEngine.sync();
  phone.controls.setState(deviceState);
  await renderApp(phone, 'PackageEditor', { packageId, step });
  await screen.findByText(/^Step \d of 7|^Before you start/);
  const changeServerCopy = (changes) =>
    act(async () => {
      await requestVerification(phone.agent, packageId);
      await phone.agent.syncEngine.sync();
      backend.store.save({ packages: [{ ...backend.store.listRows('packages')[0], ...changes }] });
      await phone.agent.syncEngine.sync();
    });
  return {
    phone,
    backend,
    changeServerCopy,
    readDraft: () => readPackage(phone, packageId),
  };
}

describe('the editor', () => {
  it('opens the steps only after the privacy notice', async () => {
    await openEditor('identity', { fields: { noticeReadAt: null } });
    await screen.findByText(/registering you .* Example Services Ltd/);

    await pressButton('They agree to start');

    expect(await screen.findByLabelText('BVN')).toBeOnTheScreen();
  });

  it('deletes the draft when the provider declines', async () => {
    const { readDraft } = await openEditor('consent');

    await pressButton('The provider declines');
    await pressButton('Delete draft');

    await screen.findByText('Draft and photos deleted');
    expect(await readDraft()).toBeNull();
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
});

describe('Identity', () => {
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
    const { backend } = await openEditor('identity', UNSIGNED);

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
});

describe('the camera', () => {
  it.each(['blurry', 'dark'])('flags a %s photo that is used anyway', async (cameraScene) => {
    const { readDraft } = await openEditor('documents', { photos: [] }, { cameraScene });
    await pressButton('Add NIN card');
    await pressButton('Take photo');

    await pressButton('Use anyway');

    await screen.findByRole('button', { name: 'Retake NIN card' });
    expect((await readDraft()).media).toMatchObject([{ qualityDefect: cameraScene }]);
  });

  it("returns from a photo to the viewfinder on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openEditor('documents', { photos: [] });
    await pressButton('Scan NIN card');
    await pressButton('Take photo');
    await screen.findByLabelText('The photo you took');

    act(() => addListener.mock.lastCall[1]());

    expect(screen.getByText('Fit the card inside the frame')).toBeOnTheScreen();
  });

  it('keeps a photo on the screen when it cannot be saved', async () => {
    await openEditor('portfolio', { photos: [] }, { freeBytes: 0 });
    await pressButton('Take photos');

    await pressButton('Take photo');

    await screen.findByText(/storage is full, so this was not saved/);
    expect(screen.getByLabelText('The photo you took')).toBeOnTheScreen();
  });

  it('stops in the background', async () => {
    const { phone } = await openEditor('profile');
    await pressButton('Retake');
    await screen.findByText('Camera running');

    act(() =>
      phone.controls.setState({ lifecycle: { isForeground: false, changedAt: Date.now() } }),
    );

    expect(screen.getByText('Camera stopped')).toBeOnTheScreen();
  });

  it.each([
    ['blocked', 'Camera access is off'],
    ['unavailable', 'This phone has no camera'],
  ])('blocks the step with an explanation when it is %s', async (camera, explanation) => {
    await openEditor('documents', { photos: [] }, { permissions: { camera } });

    expect(await screen.findByText(explanation)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add NIN card' })).toBeDisabled();
  });
});

describe('Portfolio', () => {
  it('saves several shots in a row', async () => {
    await openEditor('portfolio', { photos: [] });
    await pressButton('Take photos');

    await pressButton('Take photo');
    await pressButton('Take photo');

    expect(await screen.findByText('2 of 20 saved')).toBeOnTheScreen();
  });

  it('marks picked photos as past work', async () => {
    await openEditor('portfolio');

    await pressButton('From gallery');

    await waitFor(() => expect(screen.getAllByText('Past work')).toHaveLength(2));
  });

  it('passes once a suggested caption is chosen', async () => {
    await openEditor('portfolio', { photos: [buildPhoto('portfolio', { caption: null })] });

    await pressButton('Finished job');

    expect(screen.getByRole('tab', { name: 'Portfolio step, complete' })).toBeOnTheScreen();
  });

  it('undoes the removal of a photo', async () => {
    await openEditor('portfolio');
    await pressButton('Remove Photo 1');
    await screen.findByRole('tab', { name: 'Portfolio step, not complete' });

    await pressButton('Undo');

    expect(await screen.findByDisplayValue('Low fade')).toBeOnTheScreen();
  });
});

describe('Consent', () => {
  it('allows no signature before the box is ticked', async () => {
    await openEditor('consent', UNSIGNED);

    expect(screen.getByRole('button', { name: 'Tick the box to sign' })).toBeDisabled();
  });

  it('refuses a dot as a signature', async () => {
    await openEditor('consent', UNSIGNED);
    await userEvent.press(screen.getByRole('checkbox'));
    await pressButton('Sign');
    await pressButton('Draw a dot');

    await pressButton('Save signature');

    expect(screen.getByText(/too small for a signature/)).toBeOnTheScreen();
  });
});

describe('Review', () => {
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
});
