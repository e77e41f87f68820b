import { createFakeBitmap } from '@dev/fakes/fakeCapture';
import { encodeCameraPhoto, encodePhoto } from './encodePhoto';

it('compresses a cropped card to a 1600 px long edge at quality 70', async () => {
  const { content } = await encodeCameraPhoto(createFakeBitmap('sharp'), 'card');

  expect(String.fromCharCode(...content)).toBe('1600x1009 q70');
});

it('makes a thumbnail with a 400 px long edge', async () => {
  const { thumbnail } = await encodePhoto(createFakeBitmap('sharp'));

  expect(String.fromCharCode(...thumbnail)).toBe('300x400 q70');
});

it('frees the source when processing fails', async () => {
  const source = {
    ...createFakeBitmap('sharp'),
    crop: () => Promise.reject(new Error('out of memory')),
    dispose: jest.fn(),
  };

  await expect(encodeCameraPhoto(source, 'card')).rejects.toThrow('out of memory');

  expect(source.dispose).toHaveBeenCalledTimes(1);
});
