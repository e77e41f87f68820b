import { clusterItems } from './clustering';
import { offsetCoordinates } from './geometry';
import { MAX_ZOOM } from './mapRegion';

function buildItems(...eastOffsetsM: number[]) {
  return eastOffsetsM.map((eastM, index) => ({
    id: String(index),
    position: offsetCoordinates({ lat: 6.5, lng: 3.4 }, 0, eastM),
  }));
}

it('merges only the items that would overlap', () => {
  const clusters = clusterItems(buildItems(0, 100, 2000), 14);

  expect(clusters.map(({ items }) => items.length)).toEqual([2, 1]);
});

it('forms the same clusters in any order of the items', () => {
  const items = buildItems(0, 300, 600, 900, 1200);

  expect(clusterItems([...items].reverse(), 14)).toEqual(clusterItems(items, 14));
});

it('separates items that share a position at the closest zoom', () => {
  const clusters = clusterItems(buildItems(0, 0, 0), MAX_ZOOM);

  expect(new Set(clusters.map(({ position }) => JSON.stringify(position))).size).toBe(3);
});
