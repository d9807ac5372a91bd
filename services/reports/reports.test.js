import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { listMonths } from '@/domain/dates';
import { calculateMonthReports, hasChangedSinceSubmission } from '@/domain/reports';
import { ROLES } from '@/domain/roles';
import { saveEntry } from '@/services/activity';
import { updateSettings } from '@/services/settings';
import { createTestContext } from '@/tests/support/testContext';

import {
  getDefaultReportMonth,
  getMonthReport,
  listMonthTotals,
  markParticipation,
  saveComment,
  saveManualTotals,
  saveReportTemplate,
  setCarryOver,
  setRole,
  shareReport,
  submitReport,
  unsubmitReport,
} from '.';

let context;
beforeEach(async () => (context = await createTestContext()));

async function readReportLines(month) {
  await shareReport(context, month, 'message');
  return context.device.shares.at(-1).text.split('\n').slice(1);
}

test('a publisher who only marks sharing sends that and the studies', async () => {
  await updateSettings(context, { onboardedDate: '2027-01-02' });
  context.device.currentTime = new Date('2027-02-01T08:00');
  await markParticipation(context, await getDefaultReportMonth(context), true);
  expect(await readReportLines('2027-01')).toEqual(['Shared in the ministry: Yes', 'Bible studies: 0']);
  expect((await getMonthReport(context, '2027-01')).submission).toBeNull();
});

test('typed totals add to entries, and credit has its own line', async () => {
  await saveManualTotals(context, { '2026-12': { hours: 36, creditHours: 12, studies: 2 } });
  await saveEntry(context, { date: '2026-12-30', hours: 2 });
  expect(await readReportLines('2026-12')).toEqual([
    'Shared in the ministry: Yes',
    'Hours: 38',
    'Bible studies: 2',
    'Credit: 12',
  ]);
});

test('credit alone does not count as sharing', async () => {
  await saveEntry(context, { date: '2027-01-02', hours: 2, kind: 'credit' });
  expect(await readReportLines('2027-01')).toContain('Shared in the ministry: No');
});

test('the template adds a name and hides lines, in the message and in the file', async () => {
  await saveEntry(context, { date: '2027-01-02', minutes: 90, placements: 2, videos: 1 });
  await saveComment(context, '2027-01', { comment: '<b>{{x}} $t(common.no)</b>' });
  await saveReportTemplate(context, { reporterName: 'José', hiddenLines: ['videos', 'participated'] });
  const expectedLines = [
    'Name: José',
    'Hours: 1 (and 30 min)',
    'Bible studies: 0',
    'Placements: 2',
    'Comment: <b>{{x}} $t(common.no)</b>',
  ];
  expect(await readReportLines('2027-01')).toEqual(expectedLines);
  await shareReport(context, '2027-01', 'file');
  expect(readFileSync(`${context.rootDirectory}/${context.device.shares.at(-1).path}`, 'utf8')).toContain(
    expectedLines.join('\n'),
  );
});

test('carrying holds for later months, passes through empty ones, and stops when turned off', async () => {
  await saveManualTotals(context, {
    '2026-09': { minutes: 50 },
    '2026-10': { minutes: 40 },
    '2026-12': { minutes: 30 },
  });
  await setCarryOver(context, '2026-10', true);
  expect(await readReportLines('2026-10')).toContain('Hours: 0 (40 min carried over)');
  expect(await readReportLines('2026-11')).toEqual(['Shared in the ministry: No', 'Bible studies: 0']);
  expect(await readReportLines('2026-12')).toContain('Hours: 1 (10 min carried over)');
  await setCarryOver(context, '2026-12', false);
  expect(await readReportLines('2026-12')).toContain('Hours: 1 (and 10 min)');
  expect((await getMonthReport(context, '2027-01')).carriedInMinutes).toBe(0);
});

test('the minutes carried in equal those of a month-by-month calculation', async () => {
  const months = listMonths('2024-07', '2026-10');
  await saveManualTotals(context, Object.fromEntries(months.map((month) => [month, { minutes: 7 }])));
  const changeArbitrary = fc.record({
    role: fc.constantFrom(undefined, undefined, undefined, ...ROLES),
    isEnabled: fc.constantFrom(undefined, undefined, undefined, undefined, true, true, false),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(changeArbitrary, { maxLength: 18, size: 'max' }), async (changes) => {
      for (const [index, { role, isEnabled }] of changes.entries()) {
        if (role) await setRole(context, { role, month: months[index] });
        if (isEnabled !== undefined) await setCarryOver(context, months[index], isEnabled);
      }
      const reports = await Promise.all(months.map((month) => getMonthReport(context, month)));
      const expectedReports = calculateMonthReports(
        reports.map((report) => ({ ...report, fieldMinutes: 7, creditMinutes: 0 })),
      );
      const getCarriedInMinutes = (report) => report.carriedInMinutes;
      expect(reports.map(getCarriedInMinutes)).toEqual(expectedReports.map(getCarriedInMinutes));
    }),
    { numRuns: 20 },
  );
});

test('a submission keeps the figures as sent until it is updated or undone', async () => {
  await saveEntry(context, { date: '2026-12-02', hours: 2 });
  await submitReport(context, '2026-12');
  context.device.currentTime = new Date('2027-01-18T08:00');
  await saveEntry(context, { date: '2026-12-03', hours: 1 });
  const changedReport = await getMonthReport(context, '2026-12');
  expect(changedReport).toMatchObject({
    figures: { minutes: 180 },
    submission: { figures: { minutes: 120 } },
  });
  expect(hasChangedSinceSubmission(changedReport)).toBe(true);
  await submitReport(context, '2026-12');
  expect((await getMonthReport(context, '2026-12')).submission).toMatchObject({
    submittedDate: '2027-01-15',
    figures: { minutes: 180 },
  });
  await unsubmitReport(context, '2026-12');
  expect((await getMonthReport(context, '2026-12')).submission).toBeNull();
});

test('the default month skips a previous month that is submitted, or empty and before onboarding', async () => {
  await updateSettings(context, { onboardedDate: '2027-01-10' });
  expect(await getDefaultReportMonth(context)).toBe('2027-01');
  await saveManualTotals(context, { '2026-12': { hours: 3 } });
  expect(await getDefaultReportMonth(context)).toBe('2026-12');
  await submitReport(context, '2026-12');
  expect(await getDefaultReportMonth(context)).toBe('2027-01');
});

test('a role applies onward or to one month, and earlier months keep theirs', async () => {
  const listRoles = async () =>
    (await listMonthTotals(context, '2026-09', '2026-12')).map((totals) => totals.role);
  await setRole(context, { role: 'auxiliary_pioneer', month: '2026-10', scope: 'month' });
  expect(await listRoles()).toEqual(['publisher', 'auxiliary_pioneer', 'publisher', 'publisher']);
  await setRole(context, { role: 'regular_pioneer', month: '2026-10' });
  await setRole(context, { role: 'special_pioneer', month: '2026-11', scope: 'month' });
  expect(await listRoles()).toEqual(['publisher', 'regular_pioneer', 'special_pioneer', 'regular_pioneer']);
});
