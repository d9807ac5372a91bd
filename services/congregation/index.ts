export * from './memberReports';
export * from './members';
