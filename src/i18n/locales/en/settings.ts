// SCAFFOLD
export const settings = {} as const;
