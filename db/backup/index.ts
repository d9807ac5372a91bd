export * from './rows';
export * from './status';
export * from './tableInfo';
