// SCAFFOLD
export const prospects = {} as const;
