import { buildColor, generateRandomNumber, listIndexes, type Painter } from './painter';

const HAIR_COLOR = '#1B1310';
const SHIRT_PATH = 'M10 400 Q16 318 112 298 Q150 338 188 298 Q284 318 290 400 Z';

/** Draws a head and shoulders in a 300 x 400 box. */
export function drawPortrait(painter: Painter, hue: number): void {
  const skinLightness = generateRandomNumber(28, 40);
  const skinColor = buildColor(22, 44, skinLightness);
  const shadowColor = buildColor(20, 44, skinLightness - 7);
  painter.fillGradient(
    buildColor(hue + 160, 30, 84),
    buildColor(hue + 160, 26, 66),
    [0, 0, 300, 400],
  );

  painter.fillBox(shadowColor, [116, 240, 68, 100], 20);
  painter.fillPath(buildColor(hue, 52, 36), SHIRT_PATH);
  painter.drawClipped(SHIRT_PATH, () => {
    for (const index of listIndexes(44)) {
      const row = Math.floor(index / 11);
      painter.fillEllipse(
        buildColor(hue + 40, 70, 62),
        (index % 11) * 30 + (row % 2) * 15,
        316 + row * 26,
        5,
      );
    }
  });
  painter.strokePath('#F0CB7E', 6, 'M112 299 Q150 340 188 299');

  painter.fillEllipse(
    HAIR_COLOR,
    150,
    152,
    generateRandomNumber(68, 78),
    generateRandomNumber(60, 70),
  );
  painter.fillEllipse(shadowColor, 150, 198, 76, 18);
  painter.fillPath(
    skinColor,
    'M86 176 Q86 122 150 122 Q214 122 214 176 C216 246 186 280 150 280 C114 280 84 246 86 176 Z',
  );
  for (const x of [123, 177]) {
    painter.fillEllipse('#F8F3EC', x, 188, 12, 6.5);
    painter.fillEllipse(HAIR_COLOR, x, 188, 6);
    painter.fillEllipse('white', x + 2, 186, 1.5);
    painter.strokePath(HAIR_COLOR, 4, `M${x - 14} 172 q14 -8 28 0`);
  }
  painter.strokePath(shadowColor, 4, 'M137 216 q-2 8 6 8 q7 4 14 0 q8 0 6 -8');
  painter.fillPath('#5E2A25', 'M125 240 q25 -5 50 0 q-8 20 -25 20 q-17 0 -25 -20 Z');
  painter.fillPath('#F8F3EC', 'M131 242 h38 q-6 8 -19 8 q-13 0 -19 -8 Z');
}
