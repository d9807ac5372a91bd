export * from './format';
export * from './yearReview';
