export * from './annotations';
export * from './reading';
export * from './search';
