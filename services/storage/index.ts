export { SchemaVersionError } from '@/db/openDatabase';

export * from './openStorage';
