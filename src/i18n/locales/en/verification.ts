// SCAFFOLD
export const verification = {} as const;
