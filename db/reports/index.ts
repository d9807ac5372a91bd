export * from './monthlyChanges';
export * from './monthRecords';
export * from './reportSources';
export * from './totals';
