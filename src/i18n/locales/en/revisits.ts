// SCAFFOLD
export const revisits = {} as const;
