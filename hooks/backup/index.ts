// Home imports ./status directly, which keeps the archive code off the start-up path.
export * from './cloud';
export * from './useBackupTask';
