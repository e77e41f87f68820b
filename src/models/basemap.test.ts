import { planBasemap, type TilePack } from './basemap';
import { getTileKey } from './tilePack';

const YABA = { lat: 6.5095, lng: 3.3792 };
const KANO = { lat: 12, lng: 8.52 };
const YABA_STREET_TILE = '14/8345/7895';

const PACK: TilePack = {
  attribution: '',
  maxOverviewZoom: 9,
  imageTileKeys: new Set([YABA_STREET_TILE]),
  vectorTileKeys: new Set([YABA_STREET_TILE]),
  towns: [],
};

function planView(zoom: number, center = YABA) {
  return planBasemap(PACK, { center, zoom, width: 360, height: 600 });
}

it('asks only for images that the pack has', () => {
  expect(planView(14).imageTiles.map(getTileKey)).toEqual([YABA_STREET_TILE]);
});

it('changes to vectors instead of enlarging the closest image', () => {
  expect(planView(14.5)).toMatchObject({ imageTiles: [], vectorTileKeys: [YABA_STREET_TILE] });
});

it('reports streets only where the pack has them', () => {
  expect([planView(16, YABA).hasStreets, planView(16, KANO).hasStreets]).toEqual([true, false]);
});
