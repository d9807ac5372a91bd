export * from './annotations';
export * from './references';
