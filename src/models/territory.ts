import type { Schemas } from './apiTypes';

export type Territory = Schemas['TerritoryRecord'];
