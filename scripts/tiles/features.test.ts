import { clipFeature, createFeature } from './features';
import { convertPosition } from './geoJson';

const BOUNDS = { south: 0, west: 0, north: 10, east: 10 };

function buildPath(...positions: [lng: number, lat: number][]) {
  return positions.map(convertPosition);
}

it('splits a line that leaves the bounds and returns', () => {
  const road = createFeature({ layer: 'street' }, [buildPath([2, 5], [2, 15], [8, 15], [8, 5])]);

  const paths = clipFeature(road, BOUNDS).flatMap((feature) => feature.paths);

  expect(paths).toEqual([buildPath([2, 5], [2, 10]), buildPath([8, 10], [8, 5])]);
});

it('reduces a polygon that surrounds the bounds to the bounds', () => {
  const ring = buildPath([-10, -10], [30, -10], [30, 30], [-10, 30], [-10, -10]);

  expect(clipFeature(createFeature({ layer: 'water' }, [ring]), BOUNDS)).toMatchObject([
    { bounds: BOUNDS },
  ]);
});
