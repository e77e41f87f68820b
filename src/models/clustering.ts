import { sumBy } from '@utils/collections';
import type { Point } from './dimensions';
import type { Coordinates } from './geometry';
import { MAX_ZOOM, projectToWorld, unprojectFromWorld } from './mapRegion';

const CLUSTER_RADIUS = 44;
const NEIGHBOR_OFFSETS = [-1, 0, 1].flatMap((x) => [-1, 0, 1].map((y) => ({ x, y })));

interface Positioned {
  id: string;
  position: Coordinates;
}

export interface Cluster<Item> {
  position: Coordinates;
  items: [Item, ...Item[]];
}

export function createSingleCluster<Item extends Positioned>(item: Item): Cluster<Item> {
  return { position: item.position, items: [item] };
}

/** A cluster stays at its first item, so no two clusters are closer than CLUSTER_RADIUS. */
function groupNearbyItems<Item extends Positioned>(items: Item[], zoom: number): Cluster<Item>[] {
  const clustersByCell = new Map<string, (Cluster<Item> & Point)[]>();
  for (const item of items) {
    const { x, y } = projectToWorld(item.position, zoom);
    const getCellKey = (offset: Point) =>
      `${Math.floor(x / CLUSTER_RADIUS) + offset.x}/${Math.floor(y / CLUSTER_RADIUS) + offset.y}`;
    const cluster = NEIGHBOR_OFFSETS.flatMap(
      (offset) => clustersByCell.get(getCellKey(offset)) ?? [],
    ).find((candidate) => Math.hypot(candidate.x - x, candidate.y - y) < CLUSTER_RADIUS);
    if (cluster) {
      cluster.items.push(item);
    } else {
      const cellKey = getCellKey({ x: 0, y: 0 });
      clustersByCell.set(cellKey, [
        ...(clustersByCell.get(cellKey) ?? []),
        { x, y, position: item.position, items: [item] },
      ]);
    }
  }
  return [...clustersByCell.values()].flat();
}

function spreadOnCircle<Item extends Positioned>(items: Item[], zoom: number): Item[] {
  const pixels = items.map((item) => projectToWorld(item.position, zoom));
  const centerX = sumBy(pixels, (pixel) => pixel.x) / items.length;
  const centerY = sumBy(pixels, (pixel) => pixel.y) / items.length;
  const radius = items.length > 1 ? CLUSTER_RADIUS / (2 * Math.sin(Math.PI / items.length)) : 0;
  return items.map((item, index) => {
    const angle = (2 * Math.PI * index) / items.length;
    const pixel = { x: centerX + radius * Math.cos(angle), y: centerY + radius * Math.sin(angle) };
    return { ...item, position: unprojectFromWorld(pixel, zoom) };
  });
}

/**
 * Groups the items that would overlap at zoom. At MAX_ZOOM it spreads them out instead, so that
 * providers who share a building can each be pressed.
 */
export function clusterItems<Item extends Positioned>(
  items: Item[],
  zoom: number,
): Cluster<Item>[] {
  // A fixed order keeps the clusters still when the caller sorts by distance from a moving phone.
  const sortedItems = [...items].sort((first, second) => (first.id < second.id ? -1 : 1));
  const clusters = groupNearbyItems(sortedItems, zoom);
  return zoom < MAX_ZOOM
    ? clusters
    : clusters.flatMap((cluster) => spreadOnCircle(cluster.items, zoom)).map(createSingleCluster);
}
