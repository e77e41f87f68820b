import type { MapAdapters, TileFiles } from '@device/map';
import { SvgMapRenderer } from '@device/svgMap/SvgMapRenderer';

const tileFiles: TileFiles = {
  getImageUri: (path) => `/tiles/${path}`,
  readText: async (path) => (await fetch(`/tiles/${path}`)).text(),
};

export const previewMap: MapAdapters = { Renderer: SvgMapRenderer, tileFiles };
