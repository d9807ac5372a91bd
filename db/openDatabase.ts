import type { SqlConnection } from '@/platform/sql';

import { createDialect, createDriver } from './driver';
import { CompiledQuery, Kysely } from './kysely';
import { MIGRATIONS } from './migrations';
import type { Database, Schema } from './schema';

export class SchemaVersionError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`schemaVersion ${schemaVersion} exceeds supported version ${supportedVersion}`);
  }
}

// `synchronous = FULL` makes each commit durable. `temp_store` keeps unencrypted sort files off the disk.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;`;

/** Runs the `migrations` after `schemaVersion` in one transaction. `database` must wrap `connection`. */
export async function runMigrations(
  database: Database,
  connection: SqlConnection,
  migrations: readonly string[],
  schemaVersion: number,
): Promise<void> {
  if (schemaVersion === migrations.length) return;
  const statements = [...migrations.slice(schemaVersion), `PRAGMA user_version = ${migrations.length}`];
  await database.transaction().execute(() => connection.executeScript(statements.join(';\n')));
}

/** Reads every page, and rejects with the message of SQLITE_CORRUPT if the database is not intact. */
export async function checkIntegrity(database: Database): Promise<void> {
  const { rows } = await database.executeQuery<{ integrity_check: string }>(
    CompiledQuery.raw('PRAGMA integrity_check(1)'),
  );
  const result = rows[0].integrity_check;
  if (result !== 'ok') throw new Error(`database disk image is malformed: ${result}`);
}

/**
 * Takes ownership of `connection` and runs the pending `migrations`.
 * A database from a newer version is rejected before anything is written.
 */
export async function openDatabase(
  connection: SqlConnection,
  migrations = MIGRATIONS,
  onSqlError?: (error: unknown) => void,
): Promise<Database> {
  const database = new Kysely<Schema>({ dialect: createDialect(createDriver(connection, onSqlError)) });
  try {
    const { rows } = await database.executeQuery<{ user_version: number }>(
      CompiledQuery.raw('PRAGMA user_version'),
    );
    const schemaVersion = rows[0].user_version;
    if (schemaVersion > migrations.length) throw new SchemaVersionError(schemaVersion, migrations.length);
    await connection.executeScript(CONNECTION_PRAGMAS);
    await runMigrations(database, connection, migrations, schemaVersion);
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}
