// SCAFFOLD
export const map = {} as const;
