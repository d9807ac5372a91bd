import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import {
  DATABASE_FILE_SUFFIXES,
  EncryptionUnavailableError,
  type SqlConnection,
  type SqlProvider,
} from '@/platform/sql';

/** expo-sqlite's default directory is `SQLite` under the documents directory on both systems. */
function getDatabaseFile(fileName: string): File {
  return new File(Paths.document, 'SQLite', fileName);
}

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
  hasDatabase: async (databaseName) => getDatabaseFile(databaseName).exists,
  async deleteDatabase(databaseName) {
    // `deleteDatabaseAsync` leaves the WAL behind.
    for (const suffix of DATABASE_FILE_SUFFIXES) {
      const file = getDatabaseFile(databaseName + suffix);
      if (file.exists) file.delete();
    }
  },
};
