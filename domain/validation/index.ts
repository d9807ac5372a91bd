export * from './fieldSchemas';
export * from './ValidationError';
