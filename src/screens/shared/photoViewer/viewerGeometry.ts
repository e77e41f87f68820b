/** The photo viewer's arithmetic. Positions are relative to the centre of the viewport. */
import type { Point, Size } from '@models/dimensions';

export type Zoom = { scale: number; x: number; y: number };

export interface ViewerLayout {
  viewport: Size;
  /** The size of the photo on screen at scale 1. */
  photo: Size;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 6;
// A swipe counts the distance that it would cover in this time after release.
const SWIPE_PROJECTION_SECONDS = 0.15;
const MIN_SWIPE_FRACTION = 0.3;

function clampOffset(offset: number, photoLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = (photoLength - viewportLength) / 2;
  return maxOffset > 0 ? Math.min(maxOffset, Math.max(-maxOffset, offset)) : 0;
}

/** Moves the photo by change, stopping where its edge meets the viewport's. */
export function translateZoom(zoom: Zoom, change: Point, { viewport, photo }: ViewerLayout): Zoom {
  'worklet';
  return {
    scale: zoom.scale,
    x: clampOffset(zoom.x + change.x, photo.width * zoom.scale, viewport.width),
    y: clampOffset(zoom.y + change.y, photo.height * zoom.scale, viewport.height),
  };
}

/** Multiplies the scale by factor, keeping the detail at focalPoint where it is. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focalPoint: Point,
  layout: ViewerLayout,
): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  const change = { x: (zoom.x - focalPoint.x) * growth, y: (zoom.y - focalPoint.y) * growth };
  return translateZoom({ x: zoom.x, y: zoom.y, scale }, change, layout);
}

/** Returns 1 for the next photo, -1 for the previous one, and 0 to stay. */
export function getSwipeStep(translationX: number, velocityX: number, width: number): number {
  'worklet';
  const distance = translationX + velocityX * SWIPE_PROJECTION_SECONDS;
  return Math.abs(distance) < width * MIN_SWIPE_FRACTION ? 0 : -Math.sign(distance);
}
