// SCAFFOLD
export const territories = {} as const;
