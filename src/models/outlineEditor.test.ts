import type { Polygon, Vertex } from './geometry';
import { MAX_VERTEX_COUNT } from './outline';
import {
  createOutlineDraft,
  findInsertionIndex,
  type OutlineAction,
  reduceOutlineDraft,
  snapToCorner,
} from './outlineEditor';

const SQUARE: Polygon = [
  [6, 3],
  [7, 3],
  [7, 4],
  [6, 4],
];

function editOutline(polygon: Polygon, ...actions: OutlineAction[]): Polygon {
  return actions.reduce(reduceOutlineDraft, createOutlineDraft(polygon)).polygon;
}

it('undoes a whole drag in one step', () => {
  const polygon = editOutline(
    SQUARE,
    { type: 'drag', index: 0, vertex: [5.9, 3] },
    { type: 'drag', index: 0, vertex: [5.8, 3] },
    { type: 'drop', index: 0, vertex: [5.7, 3] },
    { type: 'undo' },
  );

  expect(polygon).toEqual(SQUARE);
});

it('deletes the selected vertex', () => {
  const polygon = editOutline(SQUARE, { type: 'select', index: 0 }, { type: 'deleteSelected' });

  expect(polygon).toEqual(SQUARE.slice(1));
});

it('adds no vertex beyond the limit', () => {
  const fullPolygon = Array.from({ length: MAX_VERTEX_COUNT }, (_, index): Vertex => [6, index]);

  expect(editOutline(fullPolygon, { type: 'insert', index: 0, vertex: [7, 3] })).toEqual(
    fullPolygon,
  );
});

it('inserts a vertex between the ends of the nearest side', () => {
  expect(findInsertionIndex(SQUARE, { lat: 7.1, lng: 3.5 })).toBe(2);
});

it("snaps to a neighbour's corner a few pixels away", () => {
  expect(snapToCorner({ lat: 7.0005, lng: 4 }, SQUARE, 14)).toEqual([7, 4]);
});

it('does not snap to the same corner when the map is zoomed in', () => {
  expect(snapToCorner({ lat: 7.0005, lng: 4 }, SQUARE, 17)).toEqual([7.0005, 4]);
});
