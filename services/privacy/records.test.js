import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import readExcelFile from 'read-excel-file/universal';

import { selectTableNames } from '@/db/backup';
import { insertSampleData } from '@/dev/sampleData';
import { addMembers } from '@/services/congregation';
import { getLockController } from '@/services/lock';
import { saveReturnVisit } from '@/services/visits';
import { launchStorage } from '@/tests/support/installation';
import { saveMarkerRecords, TEXT_MARKERS } from '@/tests/support/markerRecords';
import { observeSql } from '@/tests/support/observeSql';
import { createTestPlatform } from '@/tests/support/testContext';

import { listRecordCounts } from '.';
import { exportRecords } from './export';

/** Sums of other tables, device state, and the file of each row in `territoryImages`. */
const UNEXPORTED_TABLES = [
  'derivedDayTotals',
  'derivedReceivedCounts',
  'derivedRosterCounts',
  'deviceImageFiles',
  'devicePendingVacuum',
  'deviceSettings',
  'images',
];

const TABLES_WITH_DERIVED_COUNTS = {
  entries: 'activityEntries',
  visits: 'visits',
  memberReports: 'memberReports',
};

/** Also the month sums, and settings with their history. */
const UNCOUNTED_TABLES = [
  ...UNEXPORTED_TABLES,
  ...Object.values(TABLES_WITH_DERIVED_COUNTS),
  'derivedMonthTotals',
  'carryOverChanges',
  'previousGoalTargets',
  'roleChanges',
  'settings',
];

let installation;
let context;
let executedSql;

beforeEach(async () => {
  installation = createTestPlatform();
  executedSql = '';
  observeSql(installation.platform, (source) => (executedSql += source));
  context = (await launchStorage(installation.platform)).getState().context;
});

async function exportWorkbook() {
  expect(await exportRecords(context)).toBe(true);
  const filePath = path.join(installation.rootDirectory, installation.device.shares.at(-1).path);
  const bytes = Uint8Array.from(readFileSync(filePath));
  const sheets = await readExcelFile(bytes.buffer);
  return { bytes, rowsBySheet: Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data])) };
}

test.each([
  ['listRecordCounts', listRecordCounts, UNCOUNTED_TABLES],
  ['exportRecords', exportRecords, UNEXPORTED_TABLES],
])('%s reads every table that is not exempt', async (_name, runService, exemptTables) => {
  const tableNames = await selectTableNames(context.database);
  executedSql = '';
  await runService(context);
  const unreadTables = tableNames.filter((name) => !executedSql.includes(`from "${name}"`));
  expect(unreadTables.sort()).toEqual([...exemptTables].sort());
});

test('the counts start at zero and include a record of every kind', async () => {
  const listCountsOtherThan = async (count) =>
    (await listRecordCounts(context))
      .filter(({ recordCount }) => recordCount !== count)
      .map(({ kind, recordCount }) => `${kind}: ${recordCount}`);
  expect(await listCountsOtherThan(0)).toEqual([]);
  await saveMarkerRecords(context);
  expect(await listCountsOtherThan(1)).toEqual(['visits: 2', 'goals: 2', 'badges: 3', 'members: 2']);
});

test('derived counts equal the row counts, including reports outside a membership', async () => {
  const { database } = context;
  await insertSampleData(context, 'year');
  const reports = await database
    .selectFrom('memberReports')
    .select('memberId')
    .where('month', '=', '2026-06')
    .execute();
  const memberships = [
    { membershipStartMonth: '2026-07' },
    { membershipEndMonth: '2026-05' },
    { absentMonths: '["2026-06"]' },
  ];
  for (const [index, membership] of memberships.entries())
    await database.updateTable('members').set(membership).where('id', '=', reports[index].memberId).execute();

  const recordCounts = await listRecordCounts(context);
  for (const [kind, table] of Object.entries(TABLES_WITH_DERIVED_COUNTS)) {
    const rows = await database.selectFrom(table).selectAll().execute();
    expect(recordCounts).toContainEqual(expect.objectContaining({ kind, recordCount: rows.length }));
  }
});

test('the workbook has all the typed text, with names and words instead of ids and codes', async () => {
  await saveMarkerRecords(context);
  const { rowsBySheet } = await exportWorkbook();
  const cells = Object.values(rowsBySheet).flat(2);
  expect(cells).toEqual(expect.arrayContaining(Object.values(TEXT_MARKERS)));
  expect(cells.filter((cell) => /[\da-f-]{36}|[_{]|undefined|\dT\d|[a-z]\.[a-z]/.test(cell))).toEqual([]);

  const { label, address, visitNote, memberName, group, rosterName, assignmentTitle } = TEXT_MARKERS;
  expect(rowsBySheet.Visits).toEqual([
    ['Date', 'Name', 'Address', 'What happened', 'Bible study', 'Note'],
    ['2026-12-05', label, address, 'Not at home', 'Yes', visitNote],
    ['2026-12-06', label, address, 'Visited', 'Yes', null],
  ]);
  const expectedRows = [
    ['Contents', ['Visits', 2]],
    ['Month totals', ['2026-12', '1 h 30 min', '0 h', 1, 1, 0, 0]],
    ['Highlights', ['John 3:16', 'Green']],
    ['Goals', ['Hours', 1, 'Month', '2026-12', '2026-12']],
    ['Goals', ['Hours', 10, 'Month', '2027-01', null]],
    [
      'Members’ reports',
      [memberName, '2026-12', group, 'Regular pioneer', 'Yes', 2, 52, null, '2026-12', '2027-01-15'],
    ],
    ['Totals of closed months', ['2026-12', group, 1, 2, 52]],
    ['Assignments', ['2027-01-21 19:00', assignmentTitle, memberName, rosterName, '1 hour before', 'No']],
    ['Settings', ['Weekly plan: Saturday', '2 h 30 min']],
  ];
  for (const [sheetName, row] of expectedRows) expect(rowsBySheet[sheetName]).toContainEqual(row);
});

test('the Members worksheet lists absentMonths', async () => {
  const member = { displayName: 'Ana', group: 'North', role: 'publisher', membershipStartMonth: '2026-01' };
  await addMembers(context, [{ ...member, absentMonths: ['2026-03', '2026-04'] }]);
  expect((await exportWorkbook()).rowsBySheet.Members).toEqual([
    ['Name', 'Group', 'Role', 'From', 'Until', 'Not on the roster in'],
    ['Ana', 'North', 'Publisher', '2026-01', null, '2026-03, 2026-04'],
  ]);
});

test('a name such as =1+1 is text, and empty worksheets are left out', async () => {
  await saveReturnVisit(context, { label: '=1+1', addressText: '@SUM(A1)', topic: '007' });
  const { bytes, rowsBySheet } = await exportWorkbook();
  expect(Object.keys(rowsBySheet)).toEqual(['Contents', 'People you call on', 'Settings']);
  expect(rowsBySheet['People you call on'][1].slice(0, 3)).toEqual(['=1+1', '@SUM(A1)', '007']);
  expect(strFromU8(unzipSync(bytes)['xl/worksheets/sheet2.xml'])).not.toContain('<f>');
});

test('with the lock on, nothing is read or written until the prompt succeeds', async () => {
  await getLockController(installation.platform).saveSetting(true);
  installation.device.authenticationResults.push('failed', 'cancelled');
  executedSql = '';
  expect([await exportRecords(context), await exportRecords(context)]).toEqual([false, false]);
  expect(executedSql).toBe('');
  expect(await installation.platform.files.listDirectory('cache')).toEqual([]);

  expect(await exportRecords(context)).toBe(true);
  expect(installation.device.shares).toHaveLength(1);
});
