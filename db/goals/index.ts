export * from './dayTotals';
export * from './goals';
export * from './schedule';
