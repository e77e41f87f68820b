const START_OF_IMAGE_MARKER = 0xffd8;
const START_OF_SCAN_MARKER = 0xffda;
const APP1_MARKER = 0xffe1;
const EXIF_SIGNATURE = 0x45786966;
const TIFF_HEADER_OFFSET = 10;
const LITTLE_ENDIAN_SIGNATURE = 0x4949;
const ENTRY_LENGTH = 12;
const ORIENTATION_TAG = 0x0112;

// A mirrored orientation gets the rotation that makes it upright, and stays mirrored.
const DEGREES_BY_ORIENTATION: Record<number, number> = {
  3: 180,
  4: 180,
  5: 90,
  6: 90,
  7: 270,
  8: 270,
};

function findTiffOffset(view: DataView): number | null {
  if (view.getUint16(0) !== START_OF_IMAGE_MARKER) {
    return null;
  }
  let offset = 2;
  while (view.getUint16(offset) !== START_OF_SCAN_MARKER) {
    if (view.getUint16(offset) === APP1_MARKER && view.getUint32(offset + 4) === EXIF_SIGNATURE) {
      return offset + TIFF_HEADER_OFFSET;
    }
    offset += 2 + view.getUint16(offset + 2);
  }
  return null;
}

function readOrientation(view: DataView, tiffOffset: number): number {
  const isLittleEndian = view.getUint16(tiffOffset) === LITTLE_ENDIAN_SIGNATURE;
  const directoryOffset = tiffOffset + view.getUint32(tiffOffset + 4, isLittleEndian);
  const entryCount = view.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index += 1) {
    const entryOffset = directoryOffset + 2 + index * ENTRY_LENGTH;
    if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(entryOffset + 8, isLittleEndian);
    }
  }
  return 1;
}

/** Returns the clockwise degrees that make a JPEG upright; 0 without a readable orientation. */
export function readExifRotation(content: Uint8Array): number {
  const view = new DataView(content.buffer, content.byteOffset, content.byteLength);
  try {
    const tiffOffset = findTiffOffset(view);
    return tiffOffset === null
      ? 0
      : (DEGREES_BY_ORIENTATION[readOrientation(view, tiffOffset)] ?? 0);
  } catch {
    // DataView throws when damaged metadata points outside content.
    return 0;
  }
}
