export * from './entries';
export * from './timer';
