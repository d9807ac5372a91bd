import { checkIntegrity } from '@/db/openDatabase';
import type { Platform } from '@/platform';
import type { ServiceContext } from '@/services/context';
import { listUnreferencedImagePaths } from '@/services/images/imageBatch';
import { deleteTemporaryFiles } from '@/services/sharing/temporaryFiles';

import { DELETION_TOMBSTONE, listEncryptedDatabases, readKeyRecord } from './keyRecord';
import { deleteAbandonedStagingDatabase } from './stagingDatabase';

/** Deletes the scratch files of earlier launches. They hold no live data, so this is safe after any fault. */
export async function deleteScratchFiles(platform: Platform): Promise<void> {
  await Promise.allSettled([deleteTemporaryFiles(platform), deleteAbandonedStagingDatabase(platform)]);
}

/**
 * Deletes superseded databases and image files without a row, provided that the live database is
 * intact. The integrity check reads every page, so it runs only when there is something to delete.
 */
export async function deleteUnreferencedFiles(context: ServiceContext): Promise<void> {
  const { database, platform } = context;
  const allDatabaseNames = await listEncryptedDatabases(platform);
  const record = await readKeyRecord(platform);
  if (record === null || record === DELETION_TOMBSTONE) return;
  const databaseNames = allDatabaseNames.filter((name) => name !== record.databaseName);
  const imagePaths = await listUnreferencedImagePaths(context);
  if (databaseNames.length === 0 && imagePaths.length === 0) return;

  await checkIntegrity(database);
  for (const name of databaseNames) await platform.sql.deleteDatabase(name);
  for (const path of imagePaths) await platform.files.deletePath(path);
}
