import type { MapAdapters } from '@device/map';
import { SvgMapRenderer } from '@device/svgMap/SvgMapRenderer';

export function createNativeMap(_hasGoogleMapsKey: boolean): MapAdapters {
  return { Renderer: SvgMapRenderer };
}
