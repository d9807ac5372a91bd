export const witnessing = {} as const;
