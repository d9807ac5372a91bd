export * from './returnVisits';
export * from './visits';
