import type { Platform } from '@/platform';
import { IMAGE_DIRECTORY } from '@/services/images/imageFiles';
import { clearLockSetting } from '@/services/lock';
import { deleteTemporaryFiles } from '@/services/sharing/temporaryFiles';

import { StorageError } from './faults';
import { deleteKeyRecord, DELETION_TOMBSTONE, listEncryptedDatabases, writeKeyRecord } from './keyRecord';
import { deleteAbandonedStagingDatabase } from './stagingDatabase';

/** The commit point of "Delete all data": it destroys the key, and the next `openStorage` does the rest. */
export function beginDeletion(platform: Platform): Promise<void> {
  return writeKeyRecord(platform, DELETION_TOMBSTONE);
}

/** Every step is idempotent, and the tombstone is removed last. No database may be open. */
export async function completeDeletion(platform: Platform): Promise<void> {
  try {
    await deleteAbandonedStagingDatabase(platform);
    for (const name of await listEncryptedDatabases(platform)) await platform.sql.deleteDatabase(name);
    await platform.files.deletePath(IMAGE_DIRECTORY);
    await deleteTemporaryFiles(platform);
    await platform.notifications.clearAll();
    await platform.backup?.account.eraseSession();
    await clearLockSetting(platform);
    await deleteKeyRecord(platform);
  } catch (cause) {
    throw new StorageError('deletionIncomplete', 'A step of completeDeletion failed', { cause });
  }
}
