/** The tile pack is rendered in this style: rebuild it after a change. */
const dark = {
  land: '#0F182B',
  foreignLand: '#0B1220',
  water: '#12304F',
  border: '#5C6C8C',
  grid: '#8FB0FF17',
  waterway: '#12304F',
  street: '#1F2B46',
  localRoad: '#283758',
  mainRoad: '#33446B',
  ring: '#3A4A6B',
  device: '#3D8BFF',
  deviceOutline: '#FFFFFF',
};

export type MapColors = typeof dark;

const light: MapColors = {
  land: '#E8EBF0',
  foreignLand: '#D9DDE5',
  water: '#BBD5EE',
  border: '#8F9DB6',
  grid: '#FFFFFF99',
  waterway: '#BBD5EE',
  street: '#FFFFFF',
  localRoad: '#FFFFFF',
  mainRoad: '#F7E3B0',
  ring: '#B9C2D2',
  device: '#3D8BFF',
  deviceOutline: '#FFFFFF',
};

export const mapColors = { light, dark };

const WIDTHS_AT_ZOOM_16 = { waterway: 3, street: 3.5, localRoad: 5, mainRoad: 7 };
const MIN_WIDTHS = { waterway: 0.6, street: 0.5, localRoad: 1, mainRoad: 1.5 };
const WIDTH_GROWTH_PER_ZOOM = 1.6;

export function getRoadWidth(layer: keyof typeof WIDTHS_AT_ZOOM_16, zoom: number): number {
  return Math.max(
    MIN_WIDTHS[layer],
    WIDTHS_AT_ZOOM_16[layer] * WIDTH_GROWTH_PER_ZOOM ** (zoom - 16),
  );
}
