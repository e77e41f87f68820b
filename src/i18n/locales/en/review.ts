// SCAFFOLD
export const review = {} as const;
