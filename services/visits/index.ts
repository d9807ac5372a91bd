export { reconcileNextVisit } from './nextVisits';
export * from './returnVisits';
export * from './visits';
