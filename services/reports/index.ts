export * from './monthInputs';
export * from './monthReport';
export * from './roles';
export * from './shareReport';
