import { sql } from '@/db/kysely';
import { insertRows } from '@/db/queries';
import { createTestContext } from '@/tests/support/testContext';

import {
  addMembers,
  getCollectionProgress,
  listCollectionEntries,
  listMonthReports,
  recordReports,
  removeReport,
  restoreReport,
  shareMissingList,
  updateReport,
} from '.';

const month = '2026-12';
let context, publisherKey, pioneerKey;

beforeEach(async () => {
  context = await createTestContext({ currentTime: '2027-01-15T10:00' });
  const memberIds = await addMembers(context, [
    { displayName: 'Zoë Berg', group: 'Group 2' },
    { displayName: 'Álvaro Reis', group: 'Group 2', role: 'regular_pioneer' },
    { displayName: 'Ben Kim', group: 'Group 10' },
    { displayName: 'Abel Nair' },
  ]);
  [publisherKey, pioneerKey] = memberIds.map((memberId) => ({ memberId, month }));
});

async function listNames(filter, page = { offset: 0, limit: 50 }) {
  const entries = await listCollectionEntries(context, { month, status: 'all', ...filter }, page);
  return entries.map(({ displayName }) => displayName);
}

test('entries are ordered by group and name, and can be paged, searched and filtered', async () => {
  await recordReports(context, [publisherKey]);
  expect(await listNames({})).toEqual(['Álvaro Reis', 'Zoë Berg', 'Ben Kim', 'Abel Nair']);
  expect(await listNames({}, { offset: 1, limit: 2 })).toEqual(['Zoë Berg', 'Ben Kim']);
  expect(await listNames({ searchQuery: 'berg ZOE' })).toEqual(['Zoë Berg']);
  expect(await listNames({ searchQuery: '"%' })).toEqual([]);
  expect(await listNames({ status: 'received' })).toEqual(['Zoë Berg']);
  expect(await listNames({ status: 'missing' })).toEqual(['Álvaro Reis', 'Ben Kim', 'Abel Nair']);
  expect(await listNames({ status: 'missing', retainedMemberIds: [publisherKey.memberId] })).toHaveLength(4);

  await shareMissingList(context, month, 'Group 2');
  expect(context.device.shares).toEqual([
    { text: 'Reports still missing for December 2026\n\nGroup 2\n• Álvaro Reis' },
  ]);
});

test('updateReport merges concurrent changes, and "did not share" clears the figures', async () => {
  await Promise.all([
    updateReport(context, pioneerKey, { hours: '52' }),
    updateReport(context, pioneerKey, { studies: '2' }),
  ]);
  expect(await updateReport(context, pioneerKey, { participated: false })).toMatchObject({
    previousReport: { participated: true, hours: 52, studies: 2 },
    report: { participated: false, hours: null, studies: 0 },
  });
  expect((await updateReport(context, pioneerKey, { studies: '0' })).report.participated).toBe(false);
  expect((await updateReport(context, pioneerKey, { studies: '1' })).report.participated).toBe(true);
});

test('a report’s role applies to its month only', async () => {
  await updateReport(context, publisherKey, { role: 'auxiliary_pioneer' });
  await recordReports(context, [
    { ...publisherKey, hours: 30 },
    { ...publisherKey, month: '2027-01', hours: 5 },
  ]);
  expect(await listMonthReports(context, month)).toMatchObject([{ role: 'auxiliary_pioneer', hours: 30 }]);
  expect(await listMonthReports(context, '2027-01')).toMatchObject([{ role: 'publisher', hours: null }]);
});

test('restoreReport undoes a removal and a first recording', async () => {
  const { report, previousReport } = await updateReport(context, pioneerKey, { hours: 50, creditHours: 5 });
  await restoreReport(context, pioneerKey, await removeReport(context, pioneerKey));
  expect(await listMonthReports(context, month)).toEqual([report]);
  await restoreReport(context, pioneerKey, previousReport);
  expect(await listMonthReports(context, month)).toEqual([]);
});

test.each([
  [{ hours: 745 }, 'hours'],
  [{ hours: '1.5' }, 'hours'],
  [{ studies: -1 }, 'studies'],
  [{ participated: false, studies: 1 }, 'participated'],
  [{ month: '2027-02' }, 'month'],
  [{ memberId: 'unknown' }, 'memberId'],
])('recordReports records nothing if one input has %j', async (fields, fieldName) => {
  const inputs = [publisherKey, { ...pioneerKey, ...fields }];
  await expect(recordReports(context, inputs)).rejects.toMatchObject({ fieldName });
  expect(await listMonthReports(context, month)).toEqual([]);
});

test.each([
  ['members', 'memberReports'],
  ['memberReports', 'members'],
])('progress is rebuilt when a restore replaces %s before %s', async (...tables) => {
  await recordReports(context, [publisherKey, { ...pioneerKey, month: '2026-11' }]);
  const expectedProgress = await getCollectionProgress(context, month);
  expect(expectedProgress.groups).toContainEqual({ group: 'Group 2', memberCount: 2, receivedCount: 1 });

  await context.database.transaction().execute(async (transaction) => {
    await sql`PRAGMA defer_foreign_keys = ON`.execute(transaction);
    const rowsByTable = {};
    for (const table of tables)
      rowsByTable[table] = await transaction.selectFrom(table).selectAll().execute();
    for (const table of tables) await transaction.deleteFrom(table).execute();
    for (const table of tables) await insertRows(transaction, table, rowsByTable[table]);
  });

  expect(await getCollectionProgress(context, month)).toEqual(expectedProgress);
});
