import { type DocumentShape, FRAMES } from '@models/cameraFrame';
import type { Size } from '@models/dimensions';
import { buildColor, generateRandomNumber, listIndexes, type Painter } from './painter';
import { drawPortrait } from './portraitScene';

const ACCENT_COLOR = '#1F7550';
const INK_COLOR = '#1C2B24';
const FIELDS = [
  ['SURNAME', 'SPECIMEN'],
  ['GIVEN NAMES', 'SAMPLE PERSON'],
  ['DATE OF BIRTH', '01 JAN 1990'],
] as const;
const PAGE_LINES = [
  'This page was drawn for the Tabbas preview.',
  'It describes no real person or business, and',
  'no bank, registry or commission issued it.',
];

function drawTable(painter: Painter): void {
  const hue = generateRandomNumber(20, 34);
  painter.fillGradient(buildColor(hue, 34, 40), buildColor(hue, 36, 27), [0, 0, 300, 400]);
  for (const index of listIndexes(34)) {
    const path = `M0 ${index * 12} q150 ${generateRandomNumber(-12, 12)} 300 ${generateRandomNumber(-4, 4)}`;
    painter.strokePath('#0000001A', generateRandomNumber(0.4, 1.8), path);
  }
}

function drawFields(painter: Painter, x: number, top: number, rowHeight: number): void {
  FIELDS.forEach(([label, value], index) => {
    painter.fillText('#5B7266', label, [x, top + index * rowHeight], 5.5);
    painter.fillText(INK_COLOR, value, [x, top + index * rowHeight + 10], 9);
  });
}

function drawIdCard(painter: Painter, { width, height }: Size, number: string): void {
  const portraitHeight = height - 64;
  painter.fillGradient('#F1F7F0', '#D5E8D8', [0, 0, width, height], 9);
  for (const index of listIndexes(10)) {
    painter.fillEllipse('#1F75500A', width - 42, height / 2 + 6, 34 - index * 3);
  }
  painter.fillBox(ACCENT_COLOR, [0, 0, width, 26], [9, 9, 0, 0]);
  painter.fillText('white', 'SPECIMEN IDENTITY CARD', [12, 17], 10);
  painter.drawTransformed({ x: 12, y: 34, scale: portraitHeight / 400 }, () =>
    drawPortrait(painter, generateRandomNumber(0, 360)),
  );
  drawFields(painter, 24 + portraitHeight * 0.75, 40, Math.max(18, portraitHeight / 3));
  painter.fillText(INK_COLOR, number, [12, height - 9], 14);
  painter.fillText(ACCENT_COLOR, 'NOT A REAL DOCUMENT', [width - 12, height - 11], 6, 'right');
}

function drawPage(painter: Painter, { width, height }: Size, number: string, title: string): void {
  const centerX = width / 2;
  painter.fillGradient('#FBF7EC', '#EEE6D2', [0, 0, width, height], 2);
  painter.strokePath(ACCENT_COLOR, 1.5, `M9 9 H${width - 9} V${height - 9} H9 Z`);
  painter.fillEllipse(ACCENT_COLOR, centerX, 42, 17);
  painter.strokePath('#FBF7EC', 3, `M${centerX - 7} 42 l5 6 l10 -12`);
  painter.fillText(ACCENT_COLOR, 'SPECIMEN', [centerX, 82], 19, 'center');
  painter.fillText(INK_COLOR, title.toUpperCase(), [centerX, 98], 10, 'center');
  painter.fillText(INK_COLOR, number, [centerX, 124], 15, 'center');
  drawFields(painter, 32, 148, 26);
  PAGE_LINES.forEach((line, index) => painter.fillText(INK_COLOR, line, [32, 236 + index * 11], 7));
  painter.strokePath('#27408B', 1, 'M34 298 c10 -26 16 -20 8 2 c14 -20 12 4 24 -8 s8 8 34 -4');
  painter.strokePath(INK_COLOR, 0.5, 'M32 304 h80');
  painter.fillEllipse('#B23A3A', width - 50, 292, 20);
  painter.fillText('#FBF7EC', 'SAMPLE', [width - 50, 295], 8, 'center');
}

/** Draws a document that lies slightly askew inside the frame of shape. */
export function drawDocument(
  painter: Painter,
  shape: DocumentShape,
  title: string,
  serialNumber: string,
): void {
  const frame = FRAMES[shape];
  const number = `000 0000 ${serialNumber}`;
  const placement = {
    x: frame.x + frame.width * 0.03,
    y: frame.y + frame.height * 0.03,
    scale: 0.94,
    degrees: generateRandomNumber(-0.8, 0.8),
  };
  drawTable(painter);
  painter.drawTransformed(placement, () => {
    painter.fillBox('#00000040', [1.5, 2.5, frame.width, frame.height], 9);
    if (shape === 'page') {
      drawPage(painter, frame, number, title);
    } else {
      drawIdCard(painter, frame, number);
    }
  });
}
