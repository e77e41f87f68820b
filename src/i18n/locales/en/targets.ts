// SCAFFOLD
export const targets = {} as const;
