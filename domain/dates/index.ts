export * from './calendar';
export * from './format';
export * from './localTime';
export * from './periods';
