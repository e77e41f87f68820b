/** Pictures of a provider's work, each in a 300 x 400 box. */
import { buildColor, listIndexes, type Painter } from './painter';

const WOOD_COLOR = '#8A5A36';
const STEEL_COLOR = '#C5CDD8';
const GOLD_COLOR = '#E0B354';
const DRESS_PATH =
  'M118 92 Q150 118 182 92 L214 118 L198 142 L184 132 L176 182 Q222 260 228 322 Q150 346 72 322 Q78 260 124 182 L116 132 L102 142 L86 118 Z';

function drawRoom(painter: Painter, hue: number, floorY: number): void {
  painter.fillGradient(buildColor(hue, 34, 88), buildColor(hue, 28, 72), [0, 0, 300, floorY]);
  painter.fillGradient('#A9794F', '#6F4729', [0, floorY, 300, 400 - floorY]);
}

function drawShopFront(painter: Painter, hue: number): void {
  painter.fillGradient('#8CC8EE', '#FBEBD0', [0, 0, 300, 320]);
  painter.fillGradient('#C99B6B', '#9C6F45', [0, 320, 300, 80]);
  painter.fillEllipse('#FFF6D8', 248, 46, 22);
  painter.fillBox(buildColor(hue + 30, 42, 82), [24, 110, 252, 216]);
  painter.fillBox(buildColor(hue, 55, 28), [38, 92, 224, 46], 6);
  painter.fillText('white', 'SPECIMEN & SONS', [150, 122], 19, 'center');
  painter.fillBox('#27364B', [42, 190, 124, 92], 4);
  for (const index of listIndexes(12)) {
    const x = 52 + (index % 6) * 18;
    painter.fillBox(buildColor(hue + index * 47, 62, 62), [x, index < 6 ? 208 : 248, 13, 24], 3);
  }
  painter.strokePath(STEEL_COLOR, 3, 'M46 233 h116 M46 273 h116');
  painter.fillBox(buildColor(hue, 45, 34), [186, 190, 70, 136], 3);
  painter.fillBox('#FBF7EC', [199, 220, 44, 20], 3);
  painter.fillText('#1F7550', 'OPEN', [221, 234], 11, 'center');
  painter.fillEllipse(GOLD_COLOR, 196, 266, 3.5);
  for (const index of listIndexes(9)) {
    const color = index % 2 ? '#FBF7EC' : buildColor(hue, 62, 48);
    painter.fillBox(color, [15 + index * 30, 144, 30, 42], [0, 0, 15, 15]);
  }
  painter.fillEllipse('#2F7D4F', 40, 300, 20, 26);
  painter.fillPath('#B4552F', 'M22 314 h36 l-6 30 h-24 Z');
}

function drawDress(painter: Painter, hue: number): void {
  drawRoom(painter, hue + 180, 336);
  painter.fillEllipse('#3B2A1E', 150, 358, 44, 7);
  painter.strokePath('#3B2A1E', 7, 'M150 62 V356');
  painter.fillPath('#E8D9C2', 'M139 68 h22 v16 l24 10 v40 h-70 v-40 l24 -10 Z');
  painter.fillPath(buildColor(hue, 68, 42), DRESS_PATH);
  painter.drawClipped(DRESS_PATH, () => {
    for (const index of listIndexes(60)) {
      const row = Math.floor(index / 6);
      const [x, y] = [66 + (index % 6) * 32 + (row % 2) * 16, 96 + row * 27];
      painter.fillEllipse(GOLD_COLOR, x, y, 12);
      painter.fillEllipse(buildColor(hue + 150, 60, 26), x, y, 8);
      painter.fillEllipse('#FBF7EC', x, y, 3);
    }
  });
  painter.fillBox(buildColor(hue, 60, 20), [121, 174, 58, 13], 4);
}

function drawToolBoard(painter: Painter, hue: number): void {
  const handleColor = buildColor(hue, 70, 52);
  drawRoom(painter, hue + 180, 320);
  painter.fillBox(WOOD_COLOR, [16, 76, 268, 216], 8);
  painter.fillBox('#2C3A4E', [24, 84, 252, 200], 4);
  for (const index of listIndexes(154)) {
    painter.fillEllipse('#18222F', 33 + (index % 14) * 18, 94 + Math.floor(index / 14) * 18, 1.6);
  }
  painter.fillBox('#D19A5B', [54, 124, 13, 134], 5);
  painter.fillPath(STEEL_COLOR, 'M36 112 h38 q16 2 20 22 q-12 -8 -22 -2 h-36 Z');
  for (const index of listIndexes(3)) {
    const x = 114 + index * 28;
    painter.strokePath(
      STEEL_COLOR,
      6,
      `M${x - 7} 112 v6 a7 7 0 0 0 14 0 v-6 M${x} 126 v${56 - index * 12}`,
    );
    painter.strokePath(STEEL_COLOR, 3, `M${x} 230 v${42 - index * 6}`);
    painter.fillBox(handleColor, [x - 6, 200, 12, 36], 5);
  }
  painter.fillPath(STEEL_COLOR, 'M212 146 h44 l-24 120 h-20 Z');
  painter.strokePath(handleColor, 10, 'M216 112 h34 v32 h-34 Z');
  painter.strokePath('#2C3A4E', 5, 'M126 312 v-10 h48 v10');
  painter.fillBox(handleColor, [84, 312, 132, 48], 6);
  painter.fillBox('#00000033', [84, 328, 132, 3]);
  painter.fillBox(STEEL_COLOR, [142, 323, 16, 14], 2);
}

function drawCake(painter: Painter, hue: number): void {
  drawRoom(painter, hue + 180, 300);
  for (const index of listIndexes(8)) {
    painter.fillPath(buildColor(hue + index * 45, 66, 58), `M${index * 38} 34 h34 l-17 30 Z`);
  }
  painter.fillPath('#E9EDF3', 'M138 300 h24 l20 42 h-64 Z');
  painter.fillEllipse('white', 150, 296, 112, 12);
  for (const tier of listIndexes(3)) {
    const width = 180 - tier * 48;
    const [x, y] = [150 - width / 2, 238 - tier * 56];
    painter.fillGradient('#FFFBF2', '#F1E2C8', [x, y, width, 56], 6);
    for (const index of listIndexes(width / 12)) {
      painter.fillBox(
        buildColor(hue, 58, 50),
        [x + index * 12, y, 12.2, 14 + ((index * 7) % 15)],
        [0, 0, 6, 6],
      );
      painter.fillEllipse(GOLD_COLOR, x + 6 + index * 12, y + 52, 4);
    }
  }
  for (const x of [132, 150, 168]) {
    painter.fillEllipse('#C22F45', x, 119, 9);
    painter.strokePath('#2F7D4F', 2, `M${x} 111 q1 -7 6 -9`);
  }
}

export const WORK_SCENES = [drawShopFront, drawDress, drawToolBoard, drawCake];
