import { computeCropRectangle } from './cameraFrame';

it('crops a card to its frame plus 10%', () => {
  const rectangle = computeCropRectangle('card', { width: 3000, height: 4000 });

  expect(rectangle).toEqual({ x: 26, y: 1070, width: 2948, height: 1859 });
});

it('skips the part of a 9:16 photo that the viewfinder hides', () => {
  const rectangle = computeCropRectangle('page', { width: 900, height: 1600 });

  expect(rectangle).toEqual({ x: 34, y: 212, width: 832, height: 1176 });
});
