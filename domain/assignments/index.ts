export * from './assignments';
export * from './inputs';
export * from './reminderOffsets';
