import { sumBy } from '@utils/collections';
import type { Point } from './dimensions';

/** The points of one touch, in density-independent pixels. */
export type Stroke = Point[];

// A small cross passes, because a provider who does not write signs with a mark.
const MIN_INK_LENGTH_DP = 80;
const MIN_EXTENT_DP = 30;

function computeStrokeLength(stroke: Stroke): number {
  return stroke.reduce((length, point, index) => {
    const previousPoint = stroke[index - 1] ?? point;
    return length + Math.hypot(point.x - previousPoint.x, point.y - previousPoint.y);
  }, 0);
}

function computeExtent(points: Point[], axis: keyof Point): number {
  const values = points.map((point) => point[axis]);
  return Math.max(...values) - Math.min(...values);
}

/** Rejects dots, a short tick and a scribble on one spot. */
export function isValidSignature(strokes: Stroke[]): boolean {
  const points = strokes.flat();
  return (
    sumBy(strokes, computeStrokeLength) >= MIN_INK_LENGTH_DP &&
    Math.max(computeExtent(points, 'x'), computeExtent(points, 'y')) >= MIN_EXTENT_DP
  );
}
