import { MIGRATIONS } from '@/db/migrations';
import { openDatabase, runMigrations, SchemaVersionError } from '@/db/openDatabase';
import type { Database } from '@/db/schema';
import type { Platform } from '@/platform';

import { createKeyRecord, writeKeyRecord } from './keyRecord';

/** Distinguishes an abandoned staging database from a live one whose key is gone. */
const STAGING_NAME_SECRET = 'sheaf.stagingDatabase';

/** A second database. Its key exists only in memory until it is promoted. */
export interface StagingDatabase {
  database: Database;
  /** Runs the migrations after the `schemaVersion` at which it was created. */
  migrate(): Promise<void>;
  /**
   * Closes the database and atomically makes it the live one. Reopen storage afterwards: the old
   * files are deleted only once the promoted database has opened intact.
   */
  promote(): Promise<void>;
  /** Closes and deletes the database. A promoted one is kept, so this suits a `finally` block. */
  discard(): Promise<void>;
}

/** Deletes the closed staging database, if there is one that was never promoted. */
export async function deleteAbandonedStagingDatabase(platform: Platform): Promise<void> {
  const stagingName = await platform.secrets.getItem(STAGING_NAME_SECRET);
  if (stagingName === null) return;
  await platform.sql.deleteDatabase(stagingName);
  await platform.secrets.removeItem(STAGING_NAME_SECRET);
}

/** Creates an empty database at `schemaVersion` under a new key. It needs no live database. */
export async function createStagingDatabase(
  platform: Platform,
  schemaVersion: number,
  migrations = MIGRATIONS,
): Promise<StagingDatabase> {
  if (schemaVersion > migrations.length) throw new SchemaVersionError(schemaVersion, migrations.length);
  const record = await createKeyRecord(platform);
  await platform.secrets.setItem(STAGING_NAME_SECRET, record.databaseName);

  async function deleteFiles(): Promise<void> {
    await platform.sql.deleteDatabase(record.databaseName);
    await platform.secrets.removeItem(STAGING_NAME_SECRET);
  }

  try {
    const connection = await platform.sql.openEncrypted(record.databaseName, record.keyHex);
    const database = await openDatabase(connection, migrations.slice(0, schemaVersion));
    let isPromoted = false;
    return {
      database,
      migrate: () => runMigrations(database, connection, migrations, schemaVersion),
      async promote() {
        await database.destroy();
        // Removed first, so that a launch with a missing key never deletes the live database as abandoned.
        await platform.secrets.removeItem(STAGING_NAME_SECRET);
        await writeKeyRecord(platform, record);
        isPromoted = true;
      },
      async discard() {
        if (isPromoted) return;
        await database.destroy();
        await deleteFiles();
      },
    };
  } catch (error) {
    await deleteFiles();
    throw error;
  }
}
