// SCAFFOLD
export const deletion = {} as const;
