export const junctions = {} as const;
