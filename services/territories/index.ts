export * from './maps';
export * from './pickMaps';
export * from './territories';
