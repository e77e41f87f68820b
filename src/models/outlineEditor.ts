/** The editing of an outline, with undo. */
import type { Point } from './dimensions';
import { type Coordinates, listEdges, type Polygon, toCoordinates, type Vertex } from './geometry';
import { projectToWorld } from './mapRegion';
import { MAX_VERTEX_COUNT } from './outline';

const SNAP_DISTANCE = 14;

export interface OutlineDraft {
  polygon: Polygon;
  /** Earlier polygons, oldest first. */
  undoStack: Polygon[];
  selectedIndex: number | null;
  isDragging: boolean;
}

export type OutlineAction =
  | { type: 'insert' | 'drag' | 'drop'; index: number; vertex: Vertex }
  | { type: 'select'; index: number }
  | { type: 'deleteSelected' | 'undo' };

export function createOutlineDraft(polygon: Polygon): OutlineDraft {
  return { polygon, undoStack: [], selectedIndex: null, isDragging: false };
}

export function reduceOutlineDraft(draft: OutlineDraft, action: OutlineAction): OutlineDraft {
  const { polygon, undoStack, selectedIndex, isDragging } = draft;
  // A whole drag is one undo step.
  const edited = {
    undoStack: isDragging ? undoStack : [...undoStack, polygon],
    isDragging: action.type === 'drag',
  };
  switch (action.type) {
    case 'insert': {
      const { index, vertex } = action;
      return polygon.length < MAX_VERTEX_COUNT
        ? {
            ...edited,
            polygon: [...polygon.slice(0, index), vertex, ...polygon.slice(index)],
            selectedIndex: index,
          }
        : draft;
    }
    case 'drag':
    case 'drop':
      return {
        ...edited,
        polygon: polygon.map((vertex, index) => (index === action.index ? action.vertex : vertex)),
        selectedIndex: action.index,
      };
    case 'select':
      return { ...draft, selectedIndex: action.index };
    case 'deleteSelected':
      return {
        ...edited,
        polygon: polygon.filter((_, index) => index !== selectedIndex),
        selectedIndex: null,
      };
    case 'undo':
      return {
        ...createOutlineDraft(undoStack[undoStack.length - 1] ?? polygon),
        undoStack: undoStack.slice(0, -1),
      };
  }
}

function findIndexOfMinimum(values: number[]): number {
  return values.indexOf(values.reduce((minimum, value) => Math.min(minimum, value), Infinity));
}

function computeDistanceToSegment(point: Point, start: Point, end: Point): number {
  const [dx, dy] = [end.x - start.x, end.y - start.y];
  const projection = ((point.x - start.x) * dx + (point.y - start.y) * dy) / (dx ** 2 + dy ** 2);
  const fraction = Math.min(1, Math.max(0, projection || 0));
  return Math.hypot(point.x - start.x - fraction * dx, point.y - start.y - fraction * dy);
}

/** Returns the index at which a new vertex splits the side that is nearest to position. */
export function findInsertionIndex(polygon: Polygon, position: Coordinates): number {
  const project = (vertex: Vertex) => projectToWorld(toCoordinates(vertex), 0);
  const distances = listEdges(polygon).map(([start, end]) =>
    computeDistanceToSegment(projectToWorld(position, 0), project(start), project(end)),
  );
  return findIndexOfMinimum(distances) + 1;
}

/** Returns the nearest of corners if it is within SNAP_DISTANCE, so that neighbours meet exactly. */
export function snapToCorner(position: Coordinates, corners: Vertex[], zoom: number): Vertex {
  const pixel = projectToWorld(position, zoom);
  const distances = corners.map((corner) => {
    const { x, y } = projectToWorld(toCoordinates(corner), zoom);
    return Math.hypot(x - pixel.x, y - pixel.y);
  });
  const index = findIndexOfMinimum(distances);
  const isWithinSnapDistance = (distances[index] ?? Infinity) <= SNAP_DISTANCE;
  return (isWithinSnapDistance && corners[index]) || [position.lat, position.lng];
}
