import { readFileSync } from 'node:fs';
import path from 'node:path';

import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';

import { addMembers, closeMonth, recordReports } from '@/services/congregation';
import { getLockController } from '@/services/lock';
import { createTestContext } from '@/tests/support/testContext';

import { exportRecordCards, exportSummary } from '.';

let context, pioneerId;

beforeEach(async () => {
  context = await createTestContext({ currentTime: '2026-11-10T10:00' });
  const membershipStartMonth = '2026-09';
  const memberIds = await addMembers(context, [
    { displayName: '<b>Ana</b>', group: '<i>North</i>', role: 'regular_pioneer', membershipStartMonth },
    { displayName: '=1+1', group: '=2+2', membershipStartMonth },
  ]);
  await addMembers(context, [
    { displayName: 'Left', membershipStartMonth: '2025-01', membershipEndMonth: '2026-08' },
  ]);
  [pioneerId] = memberIds;
  await closeMonth(context, '2026-09');
  for (const month of ['2026-09', '2026-10'])
    await recordReports(
      context,
      memberIds.map((memberId) => ({ memberId, month, studies: 2, hours: 50 })),
    );
});

/** Returns the rows of the last shared workbook by sheet name, and asserts that it has no formula. */
async function readSharedWorkbook() {
  const filePath = path.join(context.rootDirectory, context.device.shares.at(-1).path);
  for (const bytes of Object.values(unzipSync(readFileSync(filePath))))
    expect(strFromU8(bytes)).not.toMatch(/<f[ >]/);
  return Object.fromEntries((await readExcelFile(filePath)).map(({ sheet, data }) => [sheet, data]));
}

test('the summary workbook holds numbers, and names as text', async () => {
  await exportSummary(context, '2026-10', 'xlsx');
  const sheets = await readSharedWorkbook();
  expect(sheets['By role'].slice(1)).toEqual([
    ['Publishers', 2, 4, null],
    ['Auxiliary pioneers', 0, 0, 0],
    ['Regular pioneers', 2, 4, 100],
    ['Total', 4, 8, 100],
  ]);
  expect(sheets['By group'].map(([group]) => group)).toEqual(['Group', '<i>North</i>', '=2+2', 'Total']);
  expect(sheets['Late reports'].map(([name]) => name)).toEqual(['Name', '<b>Ana</b>', '=1+1']);
});

test('the record card workbook covers one member, a group or everyone in the year', async () => {
  async function exportNames(scope) {
    await exportRecordCards(context, scope, '2026-09', 'xlsx');
    return (await readSharedWorkbook())['Year totals'].slice(1).map(([name]) => name);
  }

  expect(await exportNames({})).toEqual(['<b>Ana</b>', '=1+1']);
  expect(await exportNames({ group: '=2+2' })).toEqual(['=1+1']);
  expect(await exportNames({ memberId: pioneerId })).toEqual(['<b>Ana</b>']);
  const [, firstRow, ...otherRows] = (await readSharedWorkbook())['Record cards'];
  expect(firstRow.slice(2)).toEqual([
    'September 2026',
    'Yes',
    2,
    50,
    null,
    'Regular pioneer',
    'Late, counted in October',
  ]);
  expect(otherRows).toHaveLength(11);
  await expect(exportRecordCards(context, {}, '2020-09', 'xlsx')).rejects.toThrow(
    'no record cards for 2020–21',
  );
});

test('a printed card labels the status, and says when the year’s hours include credit', async () => {
  await recordReports(context, [{ memberId: pioneerId, month: '2026-10', hours: 30, creditHours: 40 }]);
  await exportRecordCards(context, { memberId: pioneerId }, '2026-09', 'pdf');
  expect(context.device.shares[0].html).toMatch(/Status: \w+ · 105 of 600 h · Includes the credit/);
});

describe.each([
  ['exportSummary', (format) => exportSummary(context, '2026-10', format)],
  ['exportRecordCards', (format) => exportRecordCards(context, {}, '2026-09', format)],
])('%s', (_name, exportFile) => {
  test('escapes names and groups in the PDF', async () => {
    await exportFile('pdf');
    const [{ html }] = context.device.shares;
    expect(html).toContain('&#60;b&#62;Ana&#60;/b&#62;');
    expect(html).toContain('=1+1');
    expect(html).not.toMatch(/<[bi]>/);
  });

  test.each(['pdf', 'xlsx'])('shares %s only after the identity check succeeds', async (format) => {
    await getLockController(context.platform).saveSetting(true);
    context.device.authenticationResults = ['failed'];
    await exportFile(format);
    expect(context.device.shares).toHaveLength(0);
    await exportFile(format);
    expect(context.device.shares).toHaveLength(1);
  });
});
