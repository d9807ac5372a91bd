export * from './goal';
export * from './goalInput';
export * from './progress';
