import type { Compilable, Insertable, Kysely as KyselyDatabase, RawBuilder } from 'kysely';

import { createDialect } from './driver';
import { DummyDriver, Kysely, sql } from './kysely';
import type { Database, Schema } from './schema';

export interface Page {
  offset: number;
  limit: number;
}

const INSERT_BATCH_SIZE = 500;

/** Inserts any number of rows, in batches that stay under SQLite's parameter limit. */
export async function insertRows<Table extends keyof Schema>(
  database: Database,
  table: Table,
  rows: Insertable<Schema[Table]>[],
): Promise<void> {
  for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
    await database
      .insertInto(table)
      .values(rows.slice(index, index + INSERT_BATCH_SIZE))
      .execute();
  }
}

class Placeholder {
  readonly name: PropertyKey;

  constructor(name: PropertyKey) {
    this.name = name;
  }
}

type Bind<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

const queryBuilder = new Kysely<unknown>({ dialect: createDialect(new DummyDriver()) });

/**
 * Compiles a query on first use and reuses the SQL, because building a Kysely query takes longer
 * than running an indexed one. `bind(name)` marks where `values[name]` is bound.
 */
export function prepareQuery<Values = void, Tables = Schema>() {
  return <Row>(buildQuery: (builder: KyselyDatabase<Tables>, bind: Bind<Values>) => Compilable<Row>) => {
    let compiledQuery: ReturnType<Compilable<Row>['compile']> | undefined;
    return async (database: KyselyDatabase<Tables>, values: Values): Promise<Row[]> => {
      compiledQuery ??= buildQuery(
        queryBuilder as KyselyDatabase<Tables>,
        (name) => sql`${new Placeholder(name)}`,
      ).compile();
      const parameters = compiledQuery.parameters.map((parameter) =>
        parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
      );
      return (await database.executeQuery<Row>({ ...compiledQuery, parameters })).rows;
    };
  };
}
