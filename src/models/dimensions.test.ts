import { fitSize, limitLongEdge } from './dimensions';

it('fits a tall photo to the height of the bounds', () => {
  const size = fitSize({ width: 800, height: 1600 }, { width: 400, height: 600 });

  expect(size).toEqual({ width: 300, height: 600 });
});

it('does not enlarge a small photo', () => {
  expect(limitLongEdge({ width: 640, height: 480 }, 1600)).toEqual({ width: 640, height: 480 });
});
