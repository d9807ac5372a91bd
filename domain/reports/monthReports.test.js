import fc from 'fast-check';

import { addMonths } from '@/domain/dates';
import { ROLES } from '@/domain/roles';

import { calculateMonthReports } from '.';

function calculateFrom(startMonth, months) {
  return calculateMonthReports(
    months.map((totals, index) => ({
      month: addMonths(startMonth, index),
      role: 'regular_pioneer',
      fieldMinutes: 0,
      creditMinutes: 0,
      isCarryOverEnabled: true,
      ...totals,
    })),
  );
}

test('49:40 then 50:30 report as 49 h and 51 h, carrying 40 and 10 minutes', () => {
  const [september, october] = calculateFrom('2026-09', [{ fieldMinutes: 2980 }, { fieldMinutes: 3030 }]);
  expect(september).toMatchObject({ hours: 49, carriedOutMinutes: 40 });
  expect(october).toMatchObject({ hours: 51, carriedInMinutes: 40, carriedOutMinutes: 10 });
  expect((september.hours + october.hours) * 60 + october.remainderMinutes).toBe(100 * 60 + 10);
});

test('credit is neither added to hours nor carried', () => {
  expect(calculateFrom('2026-09', [{ fieldMinutes: 620, creditMinutes: 330 }])).toMatchObject([
    { hours: 10, carriedOutMinutes: 20 },
  ]);
});

test.each([
  ['regular_pioneer', 30, 40, 55],
  ['regular_pioneer', 62, 10, 62],
  ['special_pioneer', 30, 40, 70],
])('a %s with %i field and %i credit hours counts %i', (role, fieldHours, creditHours, expectedHours) => {
  const [report] = calculateFrom('2026-09', [
    { role, fieldMinutes: fieldHours * 60, creditMinutes: creditHours * 60 },
  ]);
  expect(fieldHours + report.countedCreditMinutes / 60).toBe(expectedHours);
});

test('the credit cap ignores carried minutes', () => {
  expect(
    calculateFrom('2026-09', [{ fieldMinutes: 50 }, { fieldMinutes: 3000, creditMinutes: 600 }])[1]
      .countedCreditMinutes,
  ).toBe(300);
});

test.each([
  ['regular_pioneer', 0],
  ['special_pioneer', 0],
  ['auxiliary_pioneer', 30],
  ['publisher', 30],
])('a %s carries %i minutes out of August', (role, expectedMinutes) => {
  expect(calculateFrom('2027-08', [{ role, fieldMinutes: 90 }])[0].carriedOutMinutes).toBe(expectedMinutes);
});

test('carrying never creates or loses a minute', () => {
  const monthArbitrary = fc.record({
    role: fc.constantFrom(...ROLES),
    fieldMinutes: fc.nat(9000),
    creditMinutes: fc.nat(4000),
    isCarryOverEnabled: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(monthArbitrary, { minLength: 1, maxLength: 40, size: 'max' }), (months) => {
      const reports = calculateFrom('2026-05', months);
      const reportedMinutes = reports.reduce(
        (total, report) => total + report.hours * 60 + report.remainderMinutes - report.carriedOutMinutes,
        0,
      );
      expect(reportedMinutes + reports.at(-1).carriedOutMinutes).toBe(
        months.reduce((total, month) => total + month.fieldMinutes, 0),
      );
    }),
    { numRuns: 500 },
  );
});
