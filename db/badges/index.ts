export * from './awards';
export * from './records';
