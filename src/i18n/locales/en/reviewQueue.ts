// SCAFFOLD
export const reviewQueue = {} as const;
