export * from './closedMonths';
export * from './memberReports';
export * from './members';
