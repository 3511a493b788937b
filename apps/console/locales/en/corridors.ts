export const corridors = {} as const;
