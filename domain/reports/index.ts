export * from './inputs';
export * from './monthReports';
export * from './monthTotals';
export * from './reportFigures';
export * from './reportText';
