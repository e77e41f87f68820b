import type { Schemas } from './apiTypes';

export type Category = Schemas['CategoryRecord'];

export const MAX_CATEGORY_COUNT = 5;
