import { CompiledQuery, sql } from '@/db/kysely';
import type { Database, Schema } from '@/db/schema';
import type { SqlValue } from '@/platform/sql';

import { selectArchivedTableNames, selectTableNames, type TableInfo } from './tableInfo';

const BATCH_ROW_COUNT = 250;

export type TableRow = Record<string, SqlValue>;

/** Keyed by table name. */
export type RowCounts = Record<string, number>;

export async function selectRowCounts(database: Database): Promise<RowCounts> {
  const rowCounts: RowCounts = {};
  for (const name of await selectArchivedTableNames(database)) {
    const query = sql<{ rowCount: number }>`select count(*) as rowCount from ${sql.id(name)}`;
    rowCounts[name] = (await query.execute(database)).rows[0].rowCount;
  }
  return rowCounts;
}

const joinIdentifiers = (names: string[]) => sql.join(names.map((name) => sql.id(name)));

/** Yields all rows in key order. Each row also has the table's `keyColumnNames`. */
export async function* selectRowBatches(database: Database, table: TableInfo): AsyncGenerator<TableRow[]> {
  const key = joinIdentifiers(table.keyColumnNames);
  // Without an alias, SQLite names `rowid` after an INTEGER PRIMARY KEY column.
  const columns = [...new Set([...table.columnNames, ...table.keyColumnNames])].map(
    (name) => sql`${sql.id(name)} as ${sql.id(name)}`,
  );
  let condition = sql`true`;
  while (true) {
    const { rows } = await sql<TableRow>`select ${sql.join(columns)} from ${sql.id(table.name)}
      where ${condition} order by ${key} limit ${sql.lit(BATCH_ROW_COUNT)}`.execute(database);
    if (rows.length > 0) yield rows;
    if (rows.length < BATCH_ROW_COUNT) return;
    const lastRow = rows[rows.length - 1];
    condition = sql`(${key}) > (${sql.join(table.keyColumnNames.map((name) => lastRow[name]))})`;
  }
}

/** Builds the placeholders as text, because compiling a Kysely node per value takes longer than the insert. */
export async function insertTableRows(database: Database, table: TableInfo, rows: TableRow[]): Promise<void> {
  const { name, columnNames } = table;
  const prefix = sql`insert into ${sql.id(name)} (${joinIdentifiers(columnNames)}) values`.compile(database);
  const placeholders = `(${columnNames.map(() => '?').join()})`;
  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    const batch = rows.slice(index, index + BATCH_ROW_COUNT);
    await database.executeQuery(
      CompiledQuery.raw(
        prefix.sql + batch.map(() => placeholders).join(),
        batch.flatMap((row) => columnNames.map((columnName) => row[columnName])),
      ),
    );
  }
}

/**
 * Empties every table but the `device` ones, and defers foreign key checks until `transaction` commits.
 * The `derived` tables come last, because the other tables' triggers write to them.
 */
export async function clearTablesForLoading(transaction: Database): Promise<void> {
  await sql`PRAGMA defer_foreign_keys = ON`.execute(transaction);
  const archivedNames = (await selectArchivedTableNames(transaction)).reverse();
  const derivedNames = (await selectTableNames(transaction)).filter((name) => name.startsWith('derived'));
  for (const name of [...archivedNames, ...derivedNames])
    await transaction.deleteFrom(name as keyof Schema).execute();
}
