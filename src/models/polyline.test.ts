import { decodePath, encodePath } from './polyline';

it('decodes a path as it was encoded', () => {
  const path = [
    { lat: 6.5095, lng: 3.3792 },
    { lat: 12, lng: 8.52 },
    { lat: -0.00001, lng: 0 },
  ];

  expect(decodePath(encodePath(path))).toEqual(path);
});
