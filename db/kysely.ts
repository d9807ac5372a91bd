import type * as KyselyModule from 'kysely';

// Kysely's ES module build contains a dynamic `import()` that the Hermes compiler rejects.
// `require` selects its CommonJS build.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const kysely: typeof KyselyModule = require('kysely');

export const {
  CompiledQuery,
  DummyDriver,
  Kysely,
  sql,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} = kysely;
