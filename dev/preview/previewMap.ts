// SCAFFOLD
import type { MapAdapters } from '@device/map';

export async function createPreviewMap(): Promise<MapAdapters> {
  return {};
}
