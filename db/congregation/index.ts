export * from './closedMonths';
export * from './collection';
export * from './memberReports';
export * from './members';
export * from './summary';
