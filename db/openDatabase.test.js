import { readFileSync } from 'node:fs';

import { createTestContext, createTestPlatform } from '@/tests/support/testContext';

import { sql } from './kysely';
import { openDatabase, SchemaVersionError } from './openDatabase';

const FIRST_MIGRATION = "CREATE TABLE items (name TEXT) STRICT; INSERT INTO items VALUES ('kept')";
const SECOND_MIGRATION = 'ALTER TABLE items ADD COLUMN size INTEGER DEFAULT 1';

async function readItems(platform, migrations) {
  const database = await openDatabase(
    await platform.sql.openEncrypted('test.db', 'ab'.repeat(32)),
    migrations,
  );
  const rows = await database.selectFrom('items').selectAll().execute();
  await database.destroy();
  return rows;
}

test('pending migrations run once and keep existing rows', async () => {
  const { platform } = createTestPlatform();
  await readItems(platform, [FIRST_MIGRATION]);
  expect(await readItems(platform, [FIRST_MIGRATION, SECOND_MIGRATION])).toEqual([{ name: 'kept', size: 1 }]);
});

test('a failing migration rolls back completely', async () => {
  const { platform } = createTestPlatform();
  await readItems(platform, [FIRST_MIGRATION]);
  await expect(
    readItems(platform, [FIRST_MIGRATION, SECOND_MIGRATION, 'DELETE FROM items; INVALID']),
  ).rejects.toThrow('syntax error');
  expect(await readItems(platform, [FIRST_MIGRATION])).toEqual([{ name: 'kept' }]);
});

test('a database from a newer version is rejected and its bytes are unchanged', async () => {
  const { platform, rootDirectory } = createTestPlatform();
  await readItems(platform, [FIRST_MIGRATION, SECOND_MIGRATION]);
  const filePath = `${rootDirectory}/documents/SQLite/test.db`;
  const originalBytes = readFileSync(filePath);
  await expect(readItems(platform, [FIRST_MIGRATION])).rejects.toThrow(SchemaVersionError);
  expect(readFileSync(filePath).equals(originalBytes)).toBe(true);
});

test('every table is strict and foreign keys are enforced', async () => {
  const { database } = await createTestContext();
  const { rows } =
    await sql`SELECT name FROM pragma_table_list WHERE NOT strict AND name NOT LIKE 'sqlite%'`.execute(
      database,
    );
  expect(rows).toEqual([]);
  const orphanVisit = {
    id: 'a',
    returnVisitId: 'missing',
    date: '2027-01-01',
    outcome: 'visited',
    isStudy: 0,
    note: '',
  };
  await expect(database.insertInto('visits').values(orphanVisit).execute()).rejects.toThrow('FOREIGN KEY');
  await expect(
    database
      .insertInto('visits')
      .values({ ...orphanVisit, date: '2027-02-30' })
      .execute(),
  ).rejects.toThrow('CHECK');
});

test('a failed transaction does not roll back a concurrent one', async () => {
  const { database } = await createTestContext();
  const insertRole = (month, role) =>
    database
      .transaction()
      .execute((transaction) => transaction.insertInto('roleChanges').values({ month, role }).execute());
  await Promise.allSettled([
    insertRole('2027-01', 'publisher'),
    insertRole('2027-02', 'invalid'),
    insertRole('2027-03', 'publisher'),
  ]);
  expect(await database.selectFrom('roleChanges').select('month').execute()).toEqual([
    { month: '2027-01' },
    { month: '2027-03' },
  ]);
});
