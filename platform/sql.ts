export type SqlValue = string | number | null;

export interface SqlStatement {
  /** Runs the statement to completion and returns its rows, if any. */
  execute(parameters: readonly SqlValue[]): Promise<unknown[]>;
  finalize(): Promise<void>;
}

/** One SQLite connection. The caller serializes access; errors contain SQLite's message. */
export interface SqlConnection {
  prepare(sql: string): Promise<SqlStatement>;
  executeScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

export interface SqlProvider {
  /** Opens or creates `databaseName` under a raw 256-bit key. A wrong key fails on the first read. */
  openEncrypted(databaseName: string, keyHex: string): Promise<SqlConnection>;
  /** Opens an unencrypted database that rejects writes. An absent one fails here or on the first read. */
  openReadOnly(databaseName: string): Promise<SqlConnection>;
  /** Copies the bundled Bible database to `databaseName`, which must be absent. The copy is not atomic. */
  copyBibleAsset(databaseName: string): Promise<void>;
  /** Returns the names of the existing databases. Every database name ends in `.db`. */
  listDatabases(): Promise<string[]>;
  /** Deletes a closed database and its journal files. Does nothing if it is absent. */
  deleteDatabase(databaseName: string): Promise<void>;
}

export class EncryptionUnavailableError extends Error {
  constructor() {
    super('PRAGMA cipher_version returned no row: SQLite was built without SQLCipher');
  }
}

/** Suffixes that SQLite appends to a database name for the files that belong to it. */
export const DATABASE_FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

export function isDatabaseName(fileName: string): boolean {
  return fileName.endsWith('.db');
}
