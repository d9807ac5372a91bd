export * from './annotations';
export * from './books';
export * from './references';
export * from './search';
