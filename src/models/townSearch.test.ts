import { createTownSearch, parseCoordinates } from './townSearch';

function searchNames(names: string[], searchText: string): string[] {
  const towns = names.map((name) => ({ name, lat: 7, lng: 4 }));
  return createTownSearch(towns)(searchText).map((town) => town.name);
}

it.each(['6.51, 3.38', '6.51 3.38', '6.51° N, 3.38° E', 'geo:6.51,3.38?z=17'])(
  'reads the coordinates in "%s"',
  (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 6.51, lng: 3.38 });
  },
);

it('reads no coordinates in a name that has a number', () => {
  expect(parseCoordinates('Mile 12')).toBeNull();
});

it('finds a town without its tone marks', () => {
  expect(searchNames(['Lagos', 'Ìbàdàn'], 'ibadan')).toEqual(['Ìbàdàn']);
});

it('ranks a whole name above a prefix, and a prefix above another match', () => {
  expect(searchNames(['Calabar', 'Abakaliki', 'Aba'], 'aba')).toEqual([
    'Aba',
    'Abakaliki',
    'Calabar',
  ]);
});
