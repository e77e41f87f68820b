import { readExifRotation } from './exifRotation';

const JFIF_HEADER = 'ffd8 ffe0 0004 0000';
const EXIF_HEADER = `${JFIF_HEADER} ffe1 0022 457869660000`;

it.each([
  [
    'big-endian orientation 6',
    `${EXIF_HEADER} 4d4d002a00000008 0001 0112 0003 00000001 00060000`,
    90,
  ],
  [
    'little-endian orientation 8',
    `${EXIF_HEADER} 49492a0008000000 0100 1201 0300 01000000 08000000`,
    270,
  ],
  ['a JPEG without EXIF', `${JFIF_HEADER} ffda`, 0],
  ['truncated EXIF', `${EXIF_HEADER} 4d4d002a`, 0],
  ['a PNG', '89504e470d0a1a0a', 0],
])('reads the rotation of %s', (_name, hex, expectedDegrees) => {
  expect(readExifRotation(Buffer.from(hex.replaceAll(' ', ''), 'hex'))).toBe(expectedDegrees);
});
