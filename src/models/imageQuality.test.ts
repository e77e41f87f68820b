import { buildScenePixels } from '@dev/fakes/fakeCapture';
import { detectQualityDefect, extractLuminance } from './imageQuality';

const SIZE = { width: 400, height: 300 };

it.each([
  ['sharp', 'card', null],
  ['sharp', 'page', null],
  ['blurry', 'card', 'blurry'],
  ['blurry', 'face', null],
  ['dark', 'card', 'dark'],
  ['dark', 'face', 'dark'],
])('reports a %s %s as %p', (scene, shape, expectedDefect) => {
  expect(detectQualityDefect(buildScenePixels(scene, SIZE), shape)).toBe(expectedDefect);
});

it('accepts faint print that is sharp', () => {
  const pixels = buildScenePixels('sharp', SIZE);
  const data = pixels.data.map((value) => 180 + value / 10);

  expect(detectQualityDefect({ ...pixels, data }, 'card')).toBeNull();
});

it('reports print that is smeared in one direction as blurry', () => {
  const pixels = buildScenePixels('sharp', SIZE);
  const rowLength = SIZE.width * 3;
  const data = pixels.data.map((_, index) => pixels.data[index - (index % rowLength) + 30]);

  expect(detectQualityDefect({ ...pixels, data }, 'card')).toBe('blurry');
});

it.each([
  ['RGBA', [200, 0, 0, 255]],
  ['BGRA', [0, 0, 200, 255]],
  ['ARGB', [255, 200, 0, 0]],
])('reads a red pixel in the channel order %s', (channelOrder, channels) => {
  const pixels = { width: 1, height: 1, channelOrder, data: Uint8Array.from(channels) };

  expect(extractLuminance(pixels).values[0]).toBe(59);
});
