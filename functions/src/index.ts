import { initializeApp } from 'firebase-admin/app';
import { getStorage } from 'firebase-admin/storage';

import { createBackupFunctions } from './backupFunctions';
import { createBucketStorage } from './bucketStorage';

initializeApp();

export const { backupList, backupPut, backupGet, backupDelete, deleteAccountBackups } = createBackupFunctions(
  () => createBucketStorage(getStorage().bucket()),
);
