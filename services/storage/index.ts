export { MIN_FREE_BYTES, type StorageFault } from './faults';
export { openStorage } from './openStorage';
export { createStagingDatabase, type StagingDatabase } from './stagingDatabase';
export { createStorageController, type StorageActions } from './storageController';
