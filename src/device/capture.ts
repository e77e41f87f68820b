// SCAFFOLD
export type CaptureAdapters = Record<string, never>;
