import type { Cluster } from '@models/clustering';
import type { Coordinates } from '@models/geometry';
import { projectToWorld, unprojectFromWorld } from '@models/mapRegion';

/** In pixels. At this distance the device's dot can touch a cluster's outline but not its count. */
export const MIN_DEVICE_DISTANCE = 24;

/** Moves a cluster out from under the device's dot. A single pin keeps its exact position. */
export function offsetCluster<Item>(
  cluster: Cluster<Item>,
  device: Coordinates,
  zoom: number,
): Cluster<Item> {
  const origin = projectToWorld(device, zoom);
  const { x, y } = projectToWorld(cluster.position, zoom);
  const [dx, dy] = [x - origin.x, y - origin.y];
  if (cluster.items.length === 1 || Math.hypot(dx, dy) >= MIN_DEVICE_DISTANCE) {
    return cluster;
  }
  const angle = Math.atan2(dy, dx);
  const pixel = {
    x: origin.x + MIN_DEVICE_DISTANCE * Math.cos(angle),
    y: origin.y + MIN_DEVICE_DISTANCE * Math.sin(angle),
  };
  return { ...cluster, position: unprojectFromWorld(pixel, zoom) };
}
