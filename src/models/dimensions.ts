/** Positions and sizes on a screen or in an image. */

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

/** Returns the largest whole size inside bounds that has the aspect ratio of size. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Scales size down, never up, until its long edge is at most maxLength. */
export function limitLongEdge(size: Size, maxLength: number): Size {
  const length = Math.min(maxLength, Math.max(size.width, size.height));
  return fitSize(size, { width: length, height: length });
}
