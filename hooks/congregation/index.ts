export * from './collection';
export * from './members';
export * from './summary';
