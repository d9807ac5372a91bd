export * from './goals';
export * from './progress';
export * from './schedule';
