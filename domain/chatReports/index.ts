export * from './models';
export * from './parseChatReports';
export * from './review';
