import { computeHaversineDistanceM } from './geometry';
import {
  computeBounds,
  createProjection,
  fitCamera,
  getMetresPerPixel,
  transformCamera,
  unprojectPixel,
} from './mapRegion';

const SIZE = { width: 360, height: 600 };
const REGION = { ...SIZE, center: { lat: 12, lng: 8.5 }, zoom: 15 };

it('fits points between the padded edges', () => {
  const points = [
    { lat: 6.6, lng: 3.4 },
    { lat: 6.5, lng: 3.4 },
  ];
  const padding = { top: 50, right: 0, bottom: 200, left: 0 };

  const camera = fitCamera(computeBounds(points), SIZE, padding);

  const pixels = points.map(createProjection({ ...SIZE, ...camera }));
  expect(pixels.map(({ y }) => Math.round(y))).toEqual([50, 400]);
});

it('projects the old centre to its pixel after a pinch and a pan', () => {
  const camera = transformCamera(REGION, 2, { x: 30, y: -40 });

  const pixel = createProjection({ ...SIZE, ...camera })(REGION.center);

  expect(pixel).toEqual({ x: expect.closeTo(180 + 30), y: expect.closeTo(300 - 40) });
});

it('gives a scale that agrees with the haversine distance', () => {
  const distanceM = computeHaversineDistanceM(
    REGION.center,
    unprojectPixel({ x: 280, y: 300 }, REGION),
  );

  expect(100 * getMetresPerPixel(REGION)).toBeCloseTo(distanceM);
});
