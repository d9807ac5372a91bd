export * from './monthlyChanges';
export * from './monthRecords';
export * from './totals';
