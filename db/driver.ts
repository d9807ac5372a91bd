import type { CompiledQuery, DatabaseConnection, Dialect, Driver } from 'kysely';

import type { SqlConnection, SqlStatement, SqlValue } from '@/platform/sql';

import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from './kysely';

const STATEMENT_CACHE_SIZE = 128;

export function createDialect(driver: Driver): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => driver,
    createIntrospector: (database) => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}

/** Runs Kysely on one connection behind a mutex, with an LRU cache of prepared statements. */
export function createDriver(connection: SqlConnection): Driver {
  const statements = new Map<string, SqlStatement>();
  let mutexTail = Promise.resolve();
  let releaseMutex = () => {};
  let hasDeletedRows = false;

  async function evictStatement(sql: string): Promise<void> {
    const statement = statements.get(sql);
    statements.delete(sql);
    // sqlite3_finalize repeats the error of the statement's last execution, which was already thrown.
    await statement?.finalize().catch(() => {});
  }

  async function executeSql(sql: string, parameters: readonly unknown[] = []): Promise<unknown[]> {
    const statement = statements.get(sql) ?? (await connection.prepare(sql));
    statements.delete(sql);
    statements.set(sql, statement);
    if (statements.size > STATEMENT_CACHE_SIZE) await evictStatement(statements.keys().next().value!);
    return statement.execute(parameters as SqlValue[]);
  }

  const databaseConnection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters, query }: CompiledQuery) {
      hasDeletedRows ||= query.kind === 'DeleteQueryNode';
      return { rows: (await executeSql(sql, parameters)) as Row[] };
    },
    streamQuery() {
      throw new Error('streamQuery is not supported: page the query with LIMIT');
    },
  };

  async function acquireConnection(): Promise<DatabaseConnection> {
    const previousTail = mutexTail;
    let release = () => {};
    mutexTail = new Promise((resolve) => (release = resolve));
    await previousTail;
    releaseMutex = release;
    return databaseConnection;
  }

  return {
    init: async () => {},
    acquireConnection,
    async releaseConnection() {
      if (hasDeletedRows) {
        // Older WAL frames still contain the deleted rows. The delete is already committed, so a
        // failed checkpoint must not reject it; the next release retries.
        await connection.executeScript('PRAGMA wal_checkpoint(TRUNCATE)').then(
          () => (hasDeletedRows = false),
          () => {},
        );
      }
      releaseMutex();
    },
    beginTransaction: async () => void (await executeSql('BEGIN IMMEDIATE')),
    commitTransaction: async () => void (await executeSql('COMMIT')),
    // SQLite rolls back by itself on SQLITE_FULL and SQLITE_IOERR. ROLLBACK then fails, and its
    // error would replace the original one.
    rollbackTransaction: () => connection.executeScript('ROLLBACK').catch(() => {}),
    async destroy() {
      await acquireConnection();
      for (const sql of [...statements.keys()]) await evictStatement(sql);
      await connection.close();
    },
  };
}
