import type { Phone } from './phone';

const MOVE_COUNT = 8;

/** Drags one finger for each [startX, endX] pair along the line at y. */
export async function dragFingers(
  { page }: Phone,
  y: number,
  fingers: [number, number][],
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let moveIndex = 0; moveIndex <= MOVE_COUNT; moveIndex += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: moveIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * moveIndex) / MOVE_COUNT,
        y,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
