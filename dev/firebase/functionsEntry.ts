// The Functions emulator's entry: the production functions, on a local directory instead of the bucket.
import { initializeApp } from 'firebase-admin/app';
import path from 'node:path';

import { createBackupFunctions } from '@/functions/src/backupFunctions';

import { createDirectoryStorage } from './directoryStorage';

initializeApp();

// `__dirname` is the generated project's functions directory, where this file is bundled.
export const { backupList, backupPut, backupGet, backupDelete, deleteAccountBackups } = createBackupFunctions(
  () => createDirectoryStorage(path.join(__dirname, '../objects')),
);
