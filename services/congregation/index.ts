export * from './collection';
export * from './dashboard';
export * from './memberReports';
export * from './members';
export * from './recordCards';
export * from './summary';
