// SCAFFOLD
export const performance = {} as const;
