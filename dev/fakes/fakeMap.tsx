// SCAFFOLD
import type { MapAdapters } from '@device/map';

export const fakeMap: MapAdapters = {};
