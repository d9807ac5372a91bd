import fc from 'fast-check';

import { addMonths, formatMonth, listMonths } from '@/domain/dates';
import { buildReportText, REPORT_LINES } from '@/domain/reports';
import { ROLES } from '@/domain/roles';

import { parseChatReports } from '.';
import { readSheafReport } from './sheafText';

const CURRENT_MONTH = '2027-01';
const NAMES = [
  'May',
  'April May',
  'June Hours',
  'Will Credit',
  'No Studies',
  'Ana Reis',
  'Ana Reis Costa',
  'Reis Ana',
  'John Smith 2',
  "Siobhán O'Neill",
  'Ольга Петрова',
  '陈美',
  '=1+1',
  '<b>Ana</b>',
];
const members = NAMES.map((displayName) => ({ id: displayName, displayName, group: '', role: 'publisher' }));
const parseText = (text) => parseChatReports({ text, members, currentDate: `${CURRENT_MONTH}-15` });

const countArbitrary = fc.oneof(fc.constant(0), fc.nat(99));
const minutesArbitrary = fc.oneof(fc.constant(0), fc.nat(2 * 744 * 60));
const commentLineArbitrary = fc.oneof(
  fc.string(),
  fc.constantFrom(
    '',
    '12',
    'Hours: 99',
    'Bible studies: 7',
    'Credit: 30',
    'Shared in the ministry: No',
    'Name: Ana Reis',
    'Comment: 5 hrs',
    'Away in May, 3 studies paused',
    'Worked with April May for 4 hours',
    'Ana Reis 5 hours',
    'Ministry report: March 2019',
    'Ministry report: March 2019\nName: Ana Reis\nShared in the ministry: Yes\nHours: 99',
    '[03/01/2027, 09:14:22] Ana Reis: December 99 hours',
    'Ana Reis, [03.01.2027 09:14]\rDecember 99 hours\u2028Ana Reis December shared',
  ),
);
const reportArbitrary = fc.record({
  month: fc.nat(60).map((age) => addMonths(CURRENT_MONTH, -age)),
  role: fc.constantFrom(...ROLES),
  carriedInMinutes: fc.constant(0),
  figures: fc
    .record({
      participated: fc.boolean(),
      minutes: minutesArbitrary,
      carriedOutMinutes: fc.nat(1),
      creditMinutes: minutesArbitrary,
      studies: countArbitrary,
      returnVisits: fc.oneof(fc.constant(0), fc.nat(9999)),
      placements: countArbitrary,
      videos: countArbitrary,
      comment: fc.array(commentLineArbitrary, { maxLength: 5 }).map((lines) => lines.join('\n').trim()),
    })
    .map((figures) => ({
      ...figures,
      participated: figures.participated || figures.minutes + figures.studies + figures.returnVisits > 0,
    })),
  reporterName: fc.constantFrom(...NAMES),
  hiddenLines: fc.oneof(fc.constant([]), fc.subarray([...REPORT_LINES])),
});

function getExpectedReport({ month, role, figures, reporterName, hiddenLines }) {
  const isShown = (line) => !hiddenLines.includes(line);
  return {
    memberId: reporterName,
    month,
    ...(isShown('participated') && { participated: figures.participated, confidence: 'certain' }),
    studies: isShown('studies') ? figures.studies : 0,
    hours:
      isShown('hours') && (figures.minutes > 0 || role !== 'publisher')
        ? Math.floor(figures.minutes / 60)
        : null,
    creditHours:
      isShown('credit') && figures.creditMinutes > 0 ? Math.floor(figures.creditMinutes / 60) : null,
  };
}

test('readSheafReport reads back every figure that buildReportText wrote', () => {
  fc.assert(
    fc.property(reportArbitrary, (report) => {
      const { statement, reporterName } = readSheafReport(
        buildReportText(report, report).split('\n'),
        0,
        CURRENT_MONTH,
      );
      const values = Object.fromEntries(statement.figures);
      const { minutes, creditMinutes, studies, returnVisits, placements, videos } = report.figures;
      const expectedValues = {
        hours: minutes / 60,
        credit: creditMinutes / 60,
        studies,
        returnVisits,
        placements,
        videos,
      };
      for (const [line, value] of Object.entries(expectedValues))
        expect(values[line] ?? 0).toBeCloseTo(report.hiddenLines.includes(line) ? 0 : value, 6);
      expect([reporterName, statement.months]).toEqual([report.reporterName, [report.month]]);
    }),
    { numRuns: 300 },
  );
});

test('pasted report texts give their members, months and figures, and a comment adds nothing', () => {
  const formatArbitrary = fc.constantFrom(
    (report) => buildReportText(report, report),
    (report) => `${buildReportText(report, report)}\n`,
    (report) => `03/01/2027, 09:14 - Ana Reis: ${buildReportText(report, report)}`,
    (report) =>
      `[03/01/2027, 09:14:22] ${report.reporterName}: ${buildReportText(report, { ...report, reporterName: '' })}`,
  );
  fc.assert(
    fc.property(
      fc.uniqueArray(reportArbitrary, {
        minLength: 1,
        maxLength: 4,
        selector: (report) => report.reporterName,
      }),
      formatArbitrary,
      (reports, formatReport) => {
        const parsedReports = parseText(reports.map(formatReport).join('\n'));
        expect(parsedReports).toMatchObject(reports.map(getExpectedReport));
      },
    ),
    { numRuns: 500 },
  );
});

test.each([
  'en-US',
  'es-MX',
  'pt-BR',
  'fr',
  'de',
  'ru',
  'pl',
  'hr',
  'hu',
  'ja',
  'ko',
  'zh-TW',
  'th',
  'ar-EG',
  'vi',
])('reads the month that a phone in locale %s wrote', (locale) => {
  const formatter = new Intl.DateTimeFormat(locale, { month: 'long', year: 'numeric', timeZone: 'UTC' });
  const [report] = fc.sample(reportArbitrary, 1);
  for (const month of listMonths('2026-02', CURRENT_MONTH)) {
    const text = buildReportText({ ...report, month }, report).replace(
      formatMonth(month),
      formatter.format(new Date(`${month}-01`)),
    );
    expect(parseText(text)[0].month).toBe(month);
  }
});

test('asks for a month in an unknown language, and for participation when its line is hidden', () => {
  expect(parseText('Ministry report: Rhagfyr 2026\nName: May\nBible studies: 2')).toMatchObject([
    { memberId: 'May', month: null, studies: 2, confidence: 'certain' },
  ]);
  expect(parseText('Ministry report: December 2026\nName: May\nBible studies: 0')).toMatchObject([
    { month: '2026-12', confidence: 'uncertain' },
  ]);
});
