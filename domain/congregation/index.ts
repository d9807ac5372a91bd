export * from './inputs';
export * from './members';
export * from './memberReports';
export * from './models';
export * from './summary';
