// SCAFFOLD
export const capture = {} as const;
