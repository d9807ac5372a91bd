export const yearReview = {} as const;
