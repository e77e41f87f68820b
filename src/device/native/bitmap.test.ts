import { createSourceBitmap } from './bitmap';

jest.mock('react-native-nitro-image', () => ({}));

const RECTANGLE = { x: 10, y: 20, width: 100, height: 50 };

function buildImages() {
  const cropped = { dispose: jest.fn() };
  const upright = { dispose: jest.fn(), cropAsync: jest.fn(async () => cropped) };
  const original = { dispose: jest.fn(), resizeAsync: async () => upright };
  return { original, upright, cropped };
}

it('crops the upright copy with start and end coordinates', async () => {
  const { original, upright } = buildImages();
  const bitmap = await createSourceBitmap(original);

  await bitmap.crop(RECTANGLE);

  expect(upright.cropAsync).toHaveBeenCalledWith(10, 20, 110, 70);
});

it('disposes of the derived images with their source', async () => {
  const images = buildImages();
  const bitmap = await createSourceBitmap(images.original);
  await bitmap.crop(RECTANGLE);

  bitmap.dispose();

  expect(Object.values(images).map(({ dispose }) => dispose.mock.calls.length)).toEqual([1, 1, 1]);
});
