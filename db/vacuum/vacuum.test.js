import { selectArchivedTables } from '@/db/backup';
import { sql } from '@/db/kysely';
import { saveEntry } from '@/services/activity';
import { saveReturnVisit, saveVisit } from '@/services/visits';
import { launchStorage } from '@/tests/support/installation';
import { saveMarkerRecords } from '@/tests/support/markerRecords';
import { observeSql } from '@/tests/support/observeSql';
import { createTestPlatform } from '@/tests/support/testContext';

import { runPendingVacuum } from '.';

let context;
let onSqlExecuted;

beforeEach(async () => {
  const { platform } = createTestPlatform();
  onSqlExecuted = jest.fn();
  observeSql(platform, onSqlExecuted);
  context = (await launchStorage(platform)).getState().context;
});

test('new records need no VACUUM, and an edit does', async () => {
  await saveEntry(context, { date: '2027-01-10', kind: 'field', minutes: 30 });
  const returnVisitId = await saveReturnVisit(context, { label: 'Ana' });
  await saveVisit(context, returnVisitId, { date: '2027-01-10' });
  await runPendingVacuum(context.database);
  expect(onSqlExecuted).not.toHaveBeenCalledWith('VACUUM');

  await saveReturnVisit(context, { label: 'Ben' }, returnVisitId);
  await runPendingVacuum(context.database);
  expect(onSqlExecuted).toHaveBeenCalledWith('VACUUM');
});

test('a DELETE or an UPDATE on any archived table makes a VACUUM pending', async () => {
  await saveMarkerRecords(context);
  const untrackedStatements = [];
  await context.database.transaction().execute(async (transaction) => {
    const executeSql = async (source) => (await sql.raw(source).execute(transaction)).rows;
    await executeSql('DELETE FROM devicePendingVacuum');
    await executeSql('SAVEPOINT original');
    for (const { name } of await selectArchivedTables(transaction)) {
      const [columnName] = Object.keys((await executeSql(`SELECT * FROM ${name}`))[0]);
      for (const statement of [`DELETE FROM ${name}`, `UPDATE ${name} SET ${columnName} = ${columnName}`]) {
        await executeSql(statement);
        if ((await executeSql('SELECT id FROM devicePendingVacuum')).length === 0)
          untrackedStatements.push(statement);
        await executeSql('ROLLBACK TO original');
      }
    }
  });
  expect(untrackedStatements).toEqual([]);
});

test('a failed VACUUM leaves an empty WAL and stays pending', async () => {
  const { database, platform } = context;
  await saveReturnVisit(context, { label: 'Ben' }, await saveReturnVisit(context, { label: 'Ana' }));
  onSqlExecuted.mockImplementation((source) => {
    if (source === 'VACUUM') throw new Error('database or disk is full');
  });
  await runPendingVacuum(database);
  const [databaseName] = await platform.sql.listDatabases();
  expect((await platform.files.openFile(`documents/SQLite/${databaseName}-wal`)).sizeBytes).toBe(0);
  expect(await database.selectFrom('devicePendingVacuum').selectAll().execute()).toHaveLength(1);
});
