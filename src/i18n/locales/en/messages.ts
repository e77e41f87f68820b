// SCAFFOLD
export const messages = {} as const;
