import type { InferResult, RawBuilder, SelectQueryBuilder } from 'kysely';
import type * as SqliteHelpers from 'kysely/helpers/sqlite';

import { prepareQuery } from './queries';
import type { Database, Schema } from './schema';

// Loaded with `require` for the same reason as in kysely.ts.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const { jsonArrayFrom, jsonBuildObject } = require('kysely/helpers/sqlite') as typeof SqliteHelpers;

type BuildArguments<Values> = Parameters<Parameters<ReturnType<typeof prepareQuery<Values>>>[0]>;
type SelectQuery = Parameters<typeof jsonArrayFrom>[0] &
  Pick<SelectQueryBuilder<Schema, never, unknown>, 'compile'>;
type BatchResult<Query> =
  Query extends RawBuilder<infer Value> ? Value : Query extends SelectQuery ? InferResult<Query> : never;

/**
 * Like `prepareQuery`, for several selects that run as one statement and return as one JSON value.
 * For small results, a statement's round trip costs more than its rows. Each select must name its columns.
 * A raw expression must evaluate to JSON; rows as JSON arrays take half the time of rows as objects.
 */
export function prepareBatchQuery<Values = void>() {
  return <Queries extends Record<string, SelectQuery | RawBuilder<unknown>>>(
    buildQueries: (...args: BuildArguments<Values>) => Queries,
  ) => {
    const selectJson = prepareQuery<Values>()((builder, bind) => {
      const arrays = Object.entries(buildQueries(builder, bind)).map(([name, query]) => [
        name,
        'isRawBuilder' in query ? query : jsonArrayFrom(query),
      ]);
      return builder.selectNoFrom(jsonBuildObject(Object.fromEntries(arrays)).$castTo<string>().as('json'));
    });
    return async (
      database: Database,
      values: Values,
    ): Promise<{ [Name in keyof Queries]: BatchResult<Queries[Name]> }> =>
      JSON.parse((await selectJson(database, values))[0].json);
  };
}
