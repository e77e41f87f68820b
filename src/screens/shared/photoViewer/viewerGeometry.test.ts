import { getSwipeStep, NO_ZOOM, scaleZoom, translateZoom } from './viewerGeometry';

const VIEWPORT = { width: 400, height: 600 };
const CARD_LAYOUT = { viewport: VIEWPORT, photo: { width: 400, height: 250 } };

it('keeps the detail under the fingers in position while zooming', () => {
  const zoom = scaleZoom(NO_ZOOM, 3, { x: 100, y: 0 }, CARD_LAYOUT);

  expect(zoom.x + 100 * zoom.scale).toBe(100);
});

it('centres the photo when it is zoomed all the way out', () => {
  const zoom = { scale: 3, x: 200, y: 50 };

  expect(scaleZoom(zoom, 0.1, { x: -80, y: 30 }, CARD_LAYOUT)).toEqual(NO_ZOOM);
});

it('stops a pan at the edges of the photo', () => {
  const zoom = translateZoom({ ...NO_ZOOM, scale: 2 }, { x: 900, y: 900 }, CARD_LAYOUT);

  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});

it.each([
  ['a long drag to the left', -200, 0, 1],
  ['a flick to the right', 30, 1200, -1],
  ['a short drag', -60, 0, 0],
])('turns %s into a step', (_name, translationX, velocityX, expectedStep) => {
  expect(getSwipeStep(translationX, velocityX, VIEWPORT.width)).toBe(expectedStep);
});
