import fc from 'fast-check';

import { listMonths } from '@/domain/dates';
import { ROLES } from '@/domain/roles';

import {
  buildMissingListText,
  buildRecordCard,
  buildSummaryText,
  calculateCongregationSummary,
  calculateMemberStatus,
  toSummaryFigures,
} from '.';

function createMember(id, fields) {
  return {
    id,
    displayName: id,
    group: 'A',
    role: 'publisher',
    membershipStartMonth: '2026-01',
    membershipEndMonth: null,
    ...fields,
  };
}

function createReport(memberId, month, fields) {
  return {
    memberId,
    month,
    countedMonth: month,
    participated: true,
    studies: 0,
    hours: null,
    creditHours: null,
    role: 'publisher',
    group: 'A',
    ...fields,
  };
}

describe('calculateCongregationSummary', () => {
  const month = '2026-10';

  test('totals omit special pioneers, credit, publisher hours and reports that did not share', () => {
    const reports = [
      createReport('a', month, { studies: 1, hours: 9 }),
      createReport('b', month, { participated: false }),
      createReport('c', month, { role: 'auxiliary_pioneer', studies: 2, hours: 30 }),
      createReport('d', month, { role: 'regular_pioneer', studies: 3, hours: 40, creditHours: 10 }),
      createReport('d', '2026-09', { role: 'regular_pioneer', countedMonth: month }),
      createReport('e', month, { role: 'special_pioneer', studies: 8, hours: 100 }),
    ];
    const members = [...'abcde'].map((id) => createMember(id));
    const summary = calculateCongregationSummary({ month, members, reports });
    expect(summary.totalsByRole).toEqual({
      publisher: { reportCount: 1, studies: 1, hours: 0 },
      auxiliary_pioneer: { reportCount: 1, studies: 2, hours: 30 },
      regular_pioneer: { reportCount: 2, studies: 3, hours: 40 },
    });
    expect(summary).toMatchObject({ missingMemberIds: [], missingHoursCount: 1 });
    expect(buildSummaryText(month, toSummaryFigures(summary)).split('\n\n')).toEqual([
      'Congregation report, October 2026\nActive publishers: 4',
      'Publishers\nReports: 1\nStudies: 1',
      'Auxiliary pioneers\nReports: 1\nHours: 30\nStudies: 2',
      'Regular pioneers\nReports: 2\nHours: 40\nStudies: 3',
      'Includes 1 late report.',
    ]);
  });

  test('active and missing members must be on the roster in the month', () => {
    const members = [
      createMember('sharedInMay'),
      createMember('sharedInApril'),
      createMember('sharedInNovember'),
      createMember('lastMonthOnRoster', { membershipEndMonth: month }),
      createMember('left', { membershipEndMonth: '2026-09' }),
      createMember('joinsLater', { membershipStartMonth: '2026-11' }),
    ];
    const reports = [
      createReport('sharedInMay', '2026-05'),
      createReport('sharedInApril', '2026-04'),
      createReport('sharedInNovember', '2026-11'),
      createReport('lastMonthOnRoster', month),
      createReport('left', '2026-09'),
      createReport('joinsLater', month, { countedMonth: null }),
    ];
    expect(calculateCongregationSummary({ month, members, reports })).toMatchObject({
      activePublisherCount: 2,
      missingMemberIds: ['sharedInMay', 'sharedInApril', 'sharedInNovember'],
      totals: { reportCount: 1 },
    });
  });

  test('group totals and role totals both add up to the whole', () => {
    const fieldsArbitrary = fc.record({
      group: fc.constantFrom('', 'A', 'Group 2', 'Group 10', '__proto__'),
      role: fc.constantFrom(...ROLES),
      participated: fc.boolean(),
      studies: fc.nat(99),
      hours: fc.option(fc.nat(744)),
      countedMonth: fc.constantFrom(month, '2026-11', null),
    });
    fc.assert(
      fc.property(fc.array(fieldsArbitrary, { maxLength: 60, size: 'max' }), (fieldSets) => {
        const reports = fieldSets.map((fields, index) => createReport(String(index), month, fields));
        const summary = calculateCongregationSummary({ month, members: [], reports });
        const counted = reports.filter(
          (report) =>
            report.countedMonth === month && report.participated && report.role !== 'special_pioneer',
        );
        const sumField = (items, name) => items.reduce((sum, item) => sum + item[name], 0);
        const pioneerReports = counted.filter(({ role }) => role !== 'publisher');
        expect(summary.totals).toEqual({
          reportCount: counted.length,
          studies: sumField(counted, 'studies'),
          hours: sumField(pioneerReports, 'hours'),
        });
        for (const [name, expectedSum] of Object.entries(summary.totals)) {
          expect(sumField(summary.totalsByGroup, name)).toBe(expectedSum);
          expect(sumField(Object.values(summary.totalsByRole), name)).toBe(expectedSum);
        }
      }),
    );
  });
});

// Each pattern covers May to October: `y` shared, `n` did not share, `-` has no report.
test.each([
  ['yyyyyy', '2026-01', 'regular'],
  ['-yyyyy', '2026-01', 'irregular'],
  ['yyyyyn', '2026-01', 'irregular'],
  ['y--nn-', '2026-01', 'irregular'],
  ['n--nn-', '2026-01', 'inactive'],
  ['----yy', '2026-09', 'regular'],
  ['-n--yy', '2026-09', 'irregular'],
  ['------', '2026-06', 'irregular'],
  ['nnnnnn', '2026-11', 'inactive'],
])('calculateMemberStatus: %s with a start in %s is %s', (pattern, membershipStartMonth, expectedStatus) => {
  const reports = listMonths('2026-05', '2026-10').flatMap((month, index) => [
    createReport('other', month),
    ...(pattern[index] === '-' ? [] : [createReport('a', month, { participated: pattern[index] === 'y' })]),
  ]);
  const member = createMember('a', { membershipStartMonth });
  expect(calculateMemberStatus({ member, reports, endMonth: '2026-10' })).toBe(expectedStatus);
});

describe('buildRecordCard', () => {
  const role = 'regular_pioneer';

  test('credit counts toward the year only up to 55 hours in a month', () => {
    const reports = [
      createReport('a', '2026-09', { role, hours: 30, creditHours: 40 }),
      createReport('a', '2026-10', { role, hours: 62, creditHours: 10 }),
    ];
    expect(buildRecordCard(createMember('a', { role }), reports, '2026-09')).toMatchObject({
      totals: { participatedMonthCount: 2, hours: 92, creditHours: 50 },
      pioneerProgress: { countedHours: 117, targetHours: 600, expectedHours: 100, remainingMonthCount: 10 },
    });
  });

  test('a pioneer who starts mid-year needs 50 hours for each month left', () => {
    const reports = [
      createReport('a', '2026-12', { role: 'auxiliary_pioneer', hours: 30 }),
      createReport('a', '2027-01', { role, hours: 48 }),
    ];
    const { pioneerProgress } = buildRecordCard(createMember('a', { role }), reports, '2026-09');
    expect(pioneerProgress).toEqual({
      countedHours: 48,
      targetHours: 400,
      expectedHours: 50,
      remainingMonthCount: 7,
    });
  });

  test('one month as an auxiliary pioneer does not change the role of an earlier missing month', () => {
    const reports = [createReport('a', '2026-10', { role: 'auxiliary_pioneer', hours: 30 })];
    const { entries } = buildRecordCard(createMember('a'), reports, '2026-09');
    expect(entries.slice(0, 3).map((entry) => entry.role)).toEqual([
      'publisher',
      'auxiliary_pioneer',
      'publisher',
    ]);
  });

  test('a publisher has no target', () => {
    expect(buildRecordCard(createMember('a'), [], '2026-09').pioneerProgress).toBeNull();
  });
});

test('buildMissingListText lists names under their groups', () => {
  const members = [
    createMember('Ana'),
    createMember('Ben'),
    createMember('Di', { group: '3' }),
    createMember('Cy', { group: '' }),
  ];
  expect(buildMissingListText('2026-10', members)).toBe(
    'Reports still missing for October 2026\n\nA\n• Ana\n• Ben\n\nGroup 3\n• Di\n\nNo group\n• Cy',
  );
});
