import type { Size } from './dimensions';

const MARKER_BYTE_COUNT = 2;
// Start of frame: baseline, extended and progressive.
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const FRAME_HEIGHT_OFFSET = 5;
const FRAME_WIDTH_OFFSET = 7;

/** Reads the pixel size from the frame header. Returns null if content has none. */
export function readJpegSize(content: Uint8Array): Size | null {
  const view = new DataView(content.buffer, content.byteOffset, content.byteLength);
  let offset = MARKER_BYTE_COUNT;
  while (offset + FRAME_WIDTH_OFFSET + 1 < content.length) {
    if (FRAME_MARKERS.includes(view.getUint16(offset))) {
      return {
        width: view.getUint16(offset + FRAME_WIDTH_OFFSET),
        height: view.getUint16(offset + FRAME_HEIGHT_OFFSET),
      };
    }
    offset += MARKER_BYTE_COUNT + view.getUint16(offset + MARKER_BYTE_COUNT);
  }
  return null;
}
