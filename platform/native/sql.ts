import { File } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { loadBibleAssetUri } from '@/platform/bibleAsset';
import {
  DATABASE_FILE_SUFFIXES,
  EncryptionUnavailableError,
  isDatabaseName,
  type SqlConnection,
  type SqlProvider,
} from '@/platform/sql';

import { files, resolveFile } from './files';

/** expo-sqlite's default directory is `SQLite` under the documents directory on both systems. */
const DATABASE_DIRECTORY = 'documents/SQLite';

function toConnection(database: SQLiteDatabase): SqlConnection {
  return {
    async prepare(source) {
      const statement = await database.prepareAsync(source);
      return {
        execute: async (parameters) => (await statement.executeAsync([...parameters])).getAllAsync(),
        finalize: () => statement.finalizeAsync(),
      };
    },
    executeScript: (source) => database.execAsync(source),
    close: () => database.closeAsync(),
  };
}

function openConnection(databaseName: string): Promise<SQLiteDatabase> {
  // Automatic finalization frees FTS5's internal statements twice; the driver finalizes its own.
  return openDatabaseAsync(databaseName, {
    useNewConnection: true,
    finalizeUnusedStatementsBeforeClosing: false,
  });
}

export const sql: SqlProvider = {
  async openEncrypted(databaseName, keyHex) {
    const database = await openConnection(databaseName);
    try {
      await database.execAsync(`PRAGMA key = "x'${keyHex}'"`);
      // Plain SQLite ignores `PRAGMA key` and would store plaintext.
      if (!(await database.getFirstAsync('PRAGMA cipher_version'))) throw new EncryptionUnavailableError();
    } catch (error) {
      await database.closeAsync();
      throw error;
    }
    return toConnection(database);
  },
  async openReadOnly(databaseName) {
    // SQLCipher reads a plain database when no key is set. expo-sqlite has no read-only open flag.
    const database = await openConnection(databaseName);
    await database.execAsync('PRAGMA query_only = ON');
    return toConnection(database);
  },
  async copyBibleAsset(databaseName) {
    await new File(await loadBibleAssetUri()).copy(resolveFile(`${DATABASE_DIRECTORY}/${databaseName}`));
  },
  listDatabases: async () => (await files.listDirectory(DATABASE_DIRECTORY)).filter(isDatabaseName),
  async deleteDatabase(databaseName) {
    // `deleteDatabaseAsync` leaves the WAL behind.
    for (const suffix of DATABASE_FILE_SUFFIXES)
      await files.deletePath(`${DATABASE_DIRECTORY}/${databaseName}${suffix}`);
  },
};
