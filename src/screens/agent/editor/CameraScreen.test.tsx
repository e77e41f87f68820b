import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { openEditor } from '@dev/testing/openEditor';
import { pressButton } from '@dev/testing/pressButton';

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

it('explains a hardware failure', async () => {
  await openEditor('documents', { photos: [] }, { cameraHardware: 'faulty' });

  await pressButton('Scan NIN card');

  expect(await screen.findByText('The camera is not working')).toBeOnTheScreen();
});

it('stops in the background', async () => {
  const { phone } = await openEditor('profile');
  await pressButton('Retake');
  await screen.findByText('Camera running');

  act(() => phone.controls.setState({ lifecycle: { isForeground: false, changedAt: Date.now() } }));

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
