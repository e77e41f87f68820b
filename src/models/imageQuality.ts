import { type DocumentShape, type FrameShape, isDocumentShape } from './cameraFrame';
import type { Size } from './dimensions';
import type { QualityDefect } from './media';
import { computeSharpness, type GrayImage } from './sharpness';

/** Rows of 8-bit pixels without padding. */
export interface PixelData extends Size {
  data: Uint8Array;
  /** One letter for each channel, such as "RGBA" or "BGRA". */
  channelOrder: string;
}

/** The thresholds apply to a photo that is scaled down to this size. */
export const ANALYSIS_LONG_EDGE_PX = 800;

const IGNORED_BORDER_RATIO = 0.1;
const MIN_MEAN_LUMINANCE = 42;
// From `npm run bench:image-quality`. A strip has the print size of a card.
// A page has smaller print than a card, so less blur makes it unreadable.
const MIN_SHARPNESS: Record<DocumentShape, number> = { card: 0.09, strip: 0.09, page: 0.198 };

/** Returns the luminance without the border, which shows the surface under the document. */
export function extractLuminance({ data, width, height, channelOrder }: PixelData): GrayImage {
  const bytesPerPixel = data.length / (width * height);
  const redOffset = channelOrder.indexOf('R');
  const greenOffset = channelOrder.indexOf('G');
  const blueOffset = channelOrder.indexOf('B');
  const left = Math.floor(width * IGNORED_BORDER_RATIO);
  const top = Math.floor(height * IGNORED_BORDER_RATIO);
  const innerWidth = width - 2 * left;
  const innerHeight = height - 2 * top;
  const values = new Uint8Array(innerWidth * innerHeight);
  for (let y = 0; y < innerHeight; y += 1) {
    let offset = ((top + y) * width + left) * bytesPerPixel;
    const endIndex = (y + 1) * innerWidth;
    for (let index = y * innerWidth; index < endIndex; index += 1) {
      const red = data[offset + redOffset] ?? 0;
      const green = data[offset + greenOffset] ?? 0;
      const blue = data[offset + blueOffset] ?? 0;
      values[index] = (299 * red + 587 * green + 114 * blue) / 1000;
      offset += bytesPerPixel;
    }
  }
  return { values, width: innerWidth, height: innerHeight };
}

function computeMeanLuminance({ values }: GrayImage): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** The sharpness measure needs print, so a face or a work photo is checked for darkness only. */
export function detectQualityDefect(pixels: PixelData, shape: FrameShape): QualityDefect | null {
  const image = extractLuminance(pixels);
  if (computeMeanLuminance(image) < MIN_MEAN_LUMINANCE) {
    return 'dark';
  }
  return isDocumentShape(shape) && computeSharpness(image) < MIN_SHARPNESS[shape] ? 'blurry' : null;
}
