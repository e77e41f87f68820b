// SCAFFOLD
export const checkIn = {} as const;
