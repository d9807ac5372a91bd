export { SchemaVersionError } from '@/db/openDatabase';

export type { StorageFault } from './faults';
export { openStorage } from './openStorage';
export { createStagingDatabase, type StagingDatabase } from './stagingDatabase';
