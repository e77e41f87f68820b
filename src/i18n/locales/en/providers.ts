// SCAFFOLD
export const providers = {} as const;
