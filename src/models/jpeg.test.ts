import { readJpegSize } from './jpeg';

const START_OF_IMAGE = [0xff, 0xd8];
const COMMENT_THAT_RESEMBLES_A_FRAME = [0xff, 0xfe, 0, 4, 0xff, 0xc0];
const FRAME_1600_BY_1008 = [0xff, 0xc0, 0, 17, 8, 0x03, 0xf0, 0x06, 0x40];

it('reads the size from the frame header after other segments', () => {
  const content = [...START_OF_IMAGE, ...COMMENT_THAT_RESEMBLES_A_FRAME, ...FRAME_1600_BY_1008];

  expect(readJpegSize(new Uint8Array(content))).toEqual({ width: 1600, height: 1008 });
});

it('returns null for a truncated frame header', () => {
  const content = [...START_OF_IMAGE, ...FRAME_1600_BY_1008.slice(0, -1)];

  expect(readJpegSize(new Uint8Array(content))).toBeNull();
});
