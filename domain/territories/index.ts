export * from './maps';
export * from './territories';
