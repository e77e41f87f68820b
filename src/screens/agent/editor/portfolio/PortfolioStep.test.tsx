import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPhoto } from '@dev/testing/builders';
import { openEditor } from '@dev/testing/openEditor';
import { pressButton } from '@dev/testing/pressButton';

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

it('replaces the line breaks of a pasted caption with spaces', async () => {
  await openEditor('portfolio');

  fireEvent.changeText(
    screen.getByLabelText('Caption for Photo 1'),
    'Low fade\r\nwith a beard trim',
  );

  expect(
    await screen.findByDisplayValue('Low fade with a beard trim', { normalizer: (text) => text }),
  ).toBeOnTheScreen();
});

it('undoes the removal of a photo', async () => {
  await openEditor('portfolio');
  await pressButton('Remove Photo 1');
  await screen.findByRole('tab', { name: 'Portfolio step, not complete' });

  await pressButton('Undo');

  expect(await screen.findByDisplayValue('Low fade')).toBeOnTheScreen();
});
