import type { CompiledQuery, DatabaseConnection, Dialect, Driver } from 'kysely';

import type { SqlConnection, SqlStatement, SqlValue } from '@/platform/sql';

import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from './kysely';

const STATEMENT_CACHE_SIZE = 128;
const IDLE_CHECKPOINT_DELAY_MS = 1000;

export const TRUNCATE_WAL_SQL = 'PRAGMA wal_checkpoint(TRUNCATE)';

export function createDialect(driver: Driver): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => driver,
    createIntrospector: (database) => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}

/**
 * Runs Kysely on one connection behind a mutex, with an LRU cache of prepared statements.
 *
 * Until the WAL is checkpointed and truncated, the files still hold the earlier versions of each page.
 * A DELETE therefore truncates it before resolving. Other writes, which may overwrite text, truncate
 * it once the connection is idle, which keeps the extra fsync calls out of a save.
 */
export function createDriver(connection: SqlConnection, onSqlError?: (error: unknown) => void): Driver {
  const statements = new Map<string, SqlStatement>();
  let mutexTail = Promise.resolve();
  let releaseMutex = () => {};
  let isCheckpointDue = false;
  let mayHaveWritten = false;
  let idleTimeoutId: ReturnType<typeof setTimeout> | undefined;

  async function evictStatement(sql: string): Promise<void> {
    const statement = statements.get(sql);
    statements.delete(sql);
    // sqlite3_finalize repeats the error of the statement's last execution, which was already thrown.
    await statement?.finalize().catch(() => {});
  }

  async function executeSql(sql: string, parameters: readonly unknown[] = []): Promise<unknown[]> {
    try {
      const statement = statements.get(sql) ?? (await connection.prepare(sql));
      statements.delete(sql);
      statements.set(sql, statement);
      if (statements.size > STATEMENT_CACHE_SIZE) await evictStatement(statements.keys().next().value!);
      return await statement.execute(parameters as SqlValue[]);
    } catch (error) {
      onSqlError?.(error);
      throw error;
    }
  }

  const databaseConnection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters, query }: CompiledQuery) {
      isCheckpointDue ||= query.kind === 'DeleteQueryNode';
      mayHaveWritten ||= query.kind !== 'SelectQueryNode';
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

  async function releaseConnection(): Promise<void> {
    if (isCheckpointDue) {
      // The write is already committed, so a failed checkpoint must not reject it; the next release retries.
      await connection.executeScript(TRUNCATE_WAL_SQL).then(
        () => (isCheckpointDue = false),
        (error) => onSqlError?.(error),
      );
    } else if (mayHaveWritten) {
      clearTimeout(idleTimeoutId);
      idleTimeoutId = setTimeout(runIdleCheckpoint, IDLE_CHECKPOINT_DELAY_MS);
    }
    mayHaveWritten = false;
    releaseMutex();
  }

  async function runIdleCheckpoint(): Promise<void> {
    await acquireConnection();
    isCheckpointDue = true;
    await releaseConnection();
  }

  return {
    init: async () => {},
    acquireConnection,
    releaseConnection,
    beginTransaction: async () => void (await executeSql('BEGIN IMMEDIATE')),
    commitTransaction: async () => void (await executeSql('COMMIT')),
    // SQLite rolls back by itself on SQLITE_FULL and SQLITE_IOERR. ROLLBACK then fails, and its
    // error would replace the original one.
    rollbackTransaction: () => connection.executeScript('ROLLBACK').catch(() => {}),
    async destroy() {
      await acquireConnection();
      clearTimeout(idleTimeoutId);
      for (const sql of [...statements.keys()]) await evictStatement(sql);
      await connection.close();
    },
  };
}
