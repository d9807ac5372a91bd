export * from './contexts';
export * from './queries';
export * from './time';
