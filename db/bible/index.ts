export * from './annotations';
export * from './text';
export * from './textDatabase';
