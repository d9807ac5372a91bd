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

/**
 * Takes ownership of `connection` and runs the pending `migrations` in one transaction.
 * A database from a newer version is rejected before anything is written.
 */
export async function openDatabase(connection: SqlConnection, migrations = MIGRATIONS): Promise<Database> {
  const database = new Kysely<Schema>({ dialect: createDialect(createDriver(connection)) });
  try {
    const { rows } = await database.executeQuery<{ user_version: number }>(
      CompiledQuery.raw('PRAGMA user_version'),
    );
    const schemaVersion = rows[0].user_version;
    if (schemaVersion > migrations.length) throw new SchemaVersionError(schemaVersion, migrations.length);
    await connection.executeScript(CONNECTION_PRAGMAS);
    if (schemaVersion < migrations.length) {
      const script = [...migrations.slice(schemaVersion), `PRAGMA user_version = ${migrations.length}`].join(
        ';\n',
      );
      await database.transaction().execute(() => connection.executeScript(script));
    }
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}
