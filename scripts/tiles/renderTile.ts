import sharp from 'sharp';

import { projectToWorld, TILE_SIZE } from '@models/mapRegion';
import { MIN_STREET_ZOOM, TILE_PIXEL_RATIO, type TileIndex } from '@models/tilePack';
import { getRoadWidth, type MapColors } from '@theme/mapStyle';
import { type Feature, isAreaLayer, type LayerName } from './features';

const LAYER_ORDER: LayerName[] = [
  'foreignLand',
  'water',
  'waterway',
  'street',
  'localRoad',
  'mainRoad',
  'border',
];
const BORDER_WIDTH = 1;
const OVERVIEW_PALETTE_SIZE = 16;
// Street images are most of the pack, and one bit for each pixel keeps them small.
const STREET_PALETTE_SIZE = 2;
// A lower effort shifts the land colour, which shows beside a tile that the pack leaves out.
const MIN_EXACT_EFFORT = 4;

/** Rounds to image pixels and drops repeated points, which are most of a coast at a low zoom. */
function buildPathData({ paths }: Feature, { zoom, x, y }: TileIndex): string {
  const round = (value: number) => Math.round(value * TILE_PIXEL_RATIO) / TILE_PIXEL_RATIO;
  return paths
    .map((path) => {
      const points = path.map((position) => {
        const pixel = projectToWorld(position, zoom);
        return `${round(pixel.x - x * TILE_SIZE)} ${round(pixel.y - y * TILE_SIZE)}`;
      });
      return `M${points.filter((point, index) => index < 2 || point !== points[index - 1]).join('L')}`;
    })
    .join('');
}

function getStrokeWidth(layer: LayerName, zoom: number): number {
  switch (layer) {
    case 'foreignLand':
    case 'water':
      return 0;
    case 'border':
      return BORDER_WIDTH;
    default:
      return getRoadWidth(layer, zoom);
  }
}

export function buildTileSvg(features: Feature[], tile: TileIndex, colors: MapColors): string {
  const groups = LAYER_ORDER.map((layer) => {
    const paint = isAreaLayer(layer)
      ? `fill="${colors[layer]}"`
      : `fill="none" stroke="${colors[layer]}" stroke-width="${getStrokeWidth(layer, tile.zoom)}"`;
    const paths = features
      .filter((feature) => feature.layer === layer)
      .map((feature) => `<path d="${buildPathData(feature, tile)}"/>`);
    return `<g ${paint}>${paths.join('')}</g>`;
  });
  const size = TILE_SIZE * TILE_PIXEL_RATIO;
  const shapeRendering = tile.zoom >= MIN_STREET_ZOOM ? 'crispEdges' : 'auto';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="0 0 ${TILE_SIZE} ${TILE_SIZE}" shape-rendering="${shapeRendering}"
    fill-rule="evenodd" stroke-linecap="round" stroke-linejoin="round">
    <rect width="100%" height="100%" fill="${colors.land}"/>${groups.join('')}</svg>`;
}

export function renderPng(svg: string, zoom: number): Promise<Buffer> {
  const colours = zoom >= MIN_STREET_ZOOM ? STREET_PALETTE_SIZE : OVERVIEW_PALETTE_SIZE;
  return sharp(Buffer.from(svg), { unlimited: true })
    .png({ palette: true, colours, dither: 0, effort: MIN_EXACT_EFFORT, compressionLevel: 9 })
    .toBuffer();
}
