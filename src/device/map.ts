// SCAFFOLD
export type MapAdapters = Record<string, never>;
