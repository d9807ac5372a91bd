export * from './models';
export * from './planReminders';
export * from './reminderText';
export * from './settings';
