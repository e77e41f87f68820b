import { offsetCoordinates } from '@models/geometry';
import { projectToWorld } from '@models/mapRegion';
import { MIN_DEVICE_DISTANCE, offsetCluster } from './offsetCluster';

const DEVICE = { lat: 6.5, lng: 3.4 };
const ZOOM = 14;

it('moves a cluster that the device would cover', () => {
  const position = offsetCoordinates(DEVICE, 0, 10);

  const cluster = offsetCluster({ position, items: ['a', 'b'] }, DEVICE, ZOOM);

  const eastOffset = projectToWorld(cluster.position, ZOOM).x - projectToWorld(DEVICE, ZOOM).x;
  expect(eastOffset).toBeCloseTo(MIN_DEVICE_DISTANCE);
});

it('keeps the position of a cluster that is clear of the device', () => {
  const position = offsetCoordinates(DEVICE, 0, 1000);

  const cluster = offsetCluster({ position, items: ['a', 'b'] }, DEVICE, ZOOM);

  expect(cluster.position).toEqual(position);
});

it('keeps the position of a single pin under the device', () => {
  const cluster = offsetCluster({ position: DEVICE, items: ['a'] }, DEVICE, ZOOM);

  expect(cluster.position).toEqual(DEVICE);
});
