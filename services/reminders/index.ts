export * from './permission';
export * from './plan';
export * from './reconcileReminders';
export * from './scheduler';
