import Sqlite from 'better-sqlite3-multiple-ciphers';
import { copyFileSync, existsSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { BIBLE_DATABASE_NAME } from '@/constants/bible';
import { DATABASE_FILE_SUFFIXES, isDatabaseName, type SqlConnection, type SqlProvider } from '@/platform/sql';

const BIBLE_ASSET_PATH = path.join(__dirname, '../../assets/bible', BIBLE_DATABASE_NAME);

/**
 * The addon keeps the error class of the first module registry that loaded it. Rethrowing gives each
 * Jest test file an `Error` of its own realm.
 */
async function callSqlite<Result>(operation: () => Result): Promise<Result> {
  try {
    return operation();
  } catch (error) {
    throw new Error((error as Error).message, { cause: error });
  }
}

function toConnection(database: Sqlite.Database): SqlConnection {
  return {
    async prepare(source) {
      const statement = await callSqlite(() => database.prepare(source));
      return {
        execute: (parameters) =>
          callSqlite(() => {
            if (statement.reader) return statement.all(parameters);
            statement.run(parameters);
            return [];
          }),
        finalize: async () => {},
      };
    },
    executeScript: (source) => callSqlite(() => void database.exec(source)),
    close: () => callSqlite(() => void database.close()),
  };
}

export function createSqlProvider(rootDirectory: string): SqlProvider {
  const directory = path.join(rootDirectory, 'documents/SQLite');
  return {
    async openEncrypted(databaseName, keyHex) {
      mkdirSync(directory, { recursive: true });
      const database = new Sqlite(path.join(directory, databaseName));
      // `legacy = 4` selects the file format of SQLCipher 4, which the phone writes.
      database.exec(`PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; PRAGMA key = "x'${keyHex}'"`);
      return toConnection(database);
    },
    openReadOnly: (databaseName) =>
      callSqlite(() => toConnection(new Sqlite(path.join(directory, databaseName), { readonly: true }))),
    copyBibleAsset: async (databaseName) =>
      copyFileSync(BIBLE_ASSET_PATH, path.join(directory, databaseName)),
    listDatabases: async () => (existsSync(directory) ? readdirSync(directory).filter(isDatabaseName) : []),
    async deleteDatabase(databaseName) {
      for (const suffix of DATABASE_FILE_SUFFIXES)
        rmSync(path.join(directory, databaseName + suffix), { force: true });
    },
  };
}
