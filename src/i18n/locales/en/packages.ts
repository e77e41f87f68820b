// SCAFFOLD
export const packages = {} as const;
