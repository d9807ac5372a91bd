export const congregation = {} as const;
