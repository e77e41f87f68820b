import { mkdirSync } from 'node:fs';
import sharp from 'sharp';

export const SCREENSHOT_DIRECTORY = 'build/screenshots';

const COLUMN_COUNT = 5;
const MARGIN = 16;
const LABEL_HEIGHT = 28;

export interface Screenshot {
  label: string;
  image: Buffer;
}

/** Writes screenshots side by side, COLUMN_COUNT to a file, as `<name>-<number>.png`. */
export async function writeContactSheets(
  name: string,
  screenshots: Screenshot[],
  size: { width: number; height: number },
): Promise<void> {
  mkdirSync(SCREENSHOT_DIRECTORY, { recursive: true });
  const getLeft = (index: number) => MARGIN + index * (size.width + MARGIN);
  for (let startIndex = 0; startIndex < screenshots.length; startIndex += COLUMN_COUNT) {
    const row = screenshots.slice(startIndex, startIndex + COLUMN_COUNT);
    const layers = row.flatMap(({ label, image }, index) => [
      { input: image, left: getLeft(index), top: LABEL_HEIGHT },
      { input: { text: { text: label, dpi: 84, rgba: true } }, left: getLeft(index), top: 7 },
    ]);
    await sharp({
      create: {
        width: getLeft(row.length),
        height: LABEL_HEIGHT + size.height + MARGIN,
        channels: 3,
        background: '#C9CFDA',
      },
    })
      .composite(layers)
      .toFile(`${SCREENSHOT_DIRECTORY}/${name}-${startIndex / COLUMN_COUNT + 1}.png`);
  }
}
