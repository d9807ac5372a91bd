// Home imports ./status directly, which keeps the archive code off the start-up path.
export * from './account';
export * from './archiveSources';
export * from './compareRowCounts';
export * from './createBackup';
export * from './describeError';
export type { Installation } from './installation';
export type { BackupProgress, TaskOptions } from './progress';
export * from './restoreArchive';
