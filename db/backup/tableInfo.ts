import { sql } from '@/db/kysely';
import type { Database } from '@/db/schema';

export interface TableInfo {
  name: string;
  /** Excludes generated columns. */
  columnNames: string[];
  /** The columns of the table's b-tree key. Lists break ties by `rowid`, so a restore preserves its order. */
  keyColumnNames: string[];
}

/** Returns the ordinary tables, each after the tables that it references. */
export async function selectTableNames(database: Database): Promise<string[]> {
  const { rows } = await sql<{ name: string; parentName: string | null }>`
    select list.name, reference."table" as parentName
    from pragma_table_list as list left join pragma_foreign_key_list(list.name) as reference
    where list.schema = 'main' and list.type = 'table' and list.name not glob 'sqlite_*'
    order by list.name`.execute(database);
  const visitedNames = new Set<string>();
  const sortedNames: string[] = [];

  function visitTable(name: string): void {
    if (visitedNames.has(name)) return;
    visitedNames.add(name);
    for (const row of rows) if (row.name === name && row.parentName) visitTable(row.parentName);
    sortedNames.push(name);
  }

  for (const row of rows) visitTable(row.name);
  return sortedNames;
}

async function selectTableInfo(database: Database, name: string): Promise<TableInfo> {
  const { rows } = await sql<{ name: string; pk: number; wr: number }>`
    select info.name, info.pk, list.wr
    from pragma_table_info(${name}) as info, pragma_table_list(${name}) as list
    order by info.cid`.execute(database);
  const primaryKey = rows.filter((row) => row.pk > 0).sort((left, right) => left.pk - right.pk);
  return {
    name,
    columnNames: rows.map((row) => row.name),
    keyColumnNames: rows[0].wr ? primaryKey.map((row) => row.name) : ['rowid'],
  };
}

/** Returns every table but the `derived` and `device` ones, each after the tables that it references. */
export async function selectArchivedTableNames(database: Database): Promise<string[]> {
  return (await selectTableNames(database)).filter((name) => !/^(derived|device)/.test(name));
}

export async function selectArchivedTables(database: Database): Promise<TableInfo[]> {
  const tables: TableInfo[] = [];
  for (const name of await selectArchivedTableNames(database))
    tables.push(await selectTableInfo(database, name));
  return tables;
}
