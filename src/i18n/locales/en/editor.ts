// SCAFFOLD
export const editor = {} as const;
