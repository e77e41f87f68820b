// SCAFFOLD
export const issues = {} as const;
