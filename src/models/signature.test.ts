import { isValidSignature } from './signature';

function buildLine(startX, startY, endX, endY) {
  return [
    { x: startX, y: startY },
    { x: endX, y: endY },
  ];
}

it.each([
  ['an empty pad', []],
  ['two distant dots', [[{ x: 10, y: 10 }], [{ x: 200, y: 90 }]]],
  ['a short tick', [buildLine(0, 0, 40, 10)]],
  ['a scribble on one spot', Array(20).fill(buildLine(0, 0, 8, 8))],
])('rejects %s', (_name, strokes) => {
  expect(isValidSignature(strokes)).toBe(false);
});

it('accepts a cross as the mark of a provider who does not write', () => {
  expect(isValidSignature([buildLine(0, 0, 40, 40), buildLine(40, 0, 0, 40)])).toBe(true);
});
