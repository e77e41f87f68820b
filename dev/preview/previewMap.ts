import type { MapAdapters } from '@device/map';
import { SvgMapRenderer } from '@device/svgMap/SvgMapRenderer';

export async function createPreviewMap(): Promise<MapAdapters> {
  return { Renderer: SvgMapRenderer };
}
