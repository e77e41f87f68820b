const dark = {
  land: '#0F182B',
  foreignLand: '#0B1220',
  water: '#12304F',
  border: '#5C6C8C',
  grid: '#1A2540',
  street: '#212E4A',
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
  grid: '#F6F7FA',
  street: '#FFFFFF',
  mainRoad: '#F7E3B0',
  ring: '#B9C2D2',
  device: '#3D8BFF',
  deviceOutline: '#FFFFFF',
};

/** The tile pack is rendered in these colours: rebuild it after a change. */
export const mapColors = { light, dark };
