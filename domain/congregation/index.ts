export * from './inputs';
export * from './memberReports';
export * from './members';
export * from './messages';
export * from './models';
export * from './recordCard';
export * from './summary';
