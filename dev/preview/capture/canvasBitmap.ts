import { toByteArray } from 'base64-js';

import type { SourceBitmap } from '@device/capture';
import type { Rectangle, Size } from '@models/dimensions';

export const FILL_PARENT = { position: 'absolute', width: '100%', height: '100%' } as const;

export function getContext(canvas: HTMLCanvasElement | null): CanvasRenderingContext2D {
  const context = canvas?.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error('canvas is not mounted or has no 2d context');
  }
  return context;
}

export function createContext({ width, height }: Size): CanvasRenderingContext2D {
  return getContext(Object.assign(document.createElement('canvas'), { width, height }));
}

/** Copies region of source, by default all of it, to a bitmap of the given size. */
export function copyCanvasBitmap(
  source: HTMLCanvasElement,
  { width, height }: Size = source,
  region: Rectangle = { x: 0, y: 0, width: source.width, height: source.height },
): SourceBitmap {
  const context = createContext({ width, height });
  const { canvas } = context;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(source, region.x, region.y, region.width, region.height, 0, 0, width, height);
  return {
    width,
    height,
    resize: async (size) => copyCanvasBitmap(canvas, size),
    crop: async (rectangle) => copyCanvasBitmap(canvas, rectangle, rectangle),
    encodeJpeg: async (quality) =>
      toByteArray(canvas.toDataURL('image/jpeg', quality / 100).replace(/^.*,/, '')),
    async readPixels() {
      const { buffer } = context.getImageData(0, 0, width, height).data;
      return { data: new Uint8Array(buffer), width, height, channelOrder: 'RGBA' };
    },
    dispose: () => undefined,
  };
}
