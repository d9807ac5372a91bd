import fc from 'fast-check';

import { addDays, getWeekday } from '@/domain/dates';

import { calculateMonthStreak } from '.';
import { calculateStreak } from './streaks';

describe('calculateStreak', () => {
  test.each([
    ['the end of a year', ['2026-12-30', '2026-12-31', '2027-01-01'], '2027-01-01', 3, 3],
    ['the start of daylight saving', ['2027-03-27', '2027-03-28', '2027-03-29'], '2027-03-29', 3, 3],
    ['the end of daylight saving', ['2026-10-24', '2026-10-25', '2026-10-26'], '2026-10-26', 3, 3],
    ['29 February', ['2028-02-28', '2028-02-29', '2028-03-01'], '2028-03-01', 3, 3],
    ['an empty 29 February', ['2028-02-28', '2028-03-01'], '2028-03-01', 1, 1],
    ['a February of 28 days', ['2027-02-28', '2027-03-01'], '2027-03-01', 2, 2],
    ['an empty current day', ['2027-01-13', '2027-01-14'], '2027-01-15', 2, 2],
    ['an empty previous day', ['2027-01-12', '2027-01-13'], '2027-01-15', 0, 2],
    ['no dates', [], '2027-01-15', 0, 0],
  ])('counts days with %s', (_name, dates, currentDate, currentLength, bestLength) => {
    expect(calculateStreak('day', dates, currentDate)).toEqual({ currentLength, bestLength });
  });

  test.each([
    ['a Sunday and the next Monday', ['2027-01-10', '2027-01-11'], '2027-01-11', 2, 2],
    ['a Monday and the next Sunday', ['2027-01-04', '2027-01-10'], '2027-01-10', 1, 1],
    ['ISO week 53', ['2026-12-21', '2026-12-28', '2027-01-03', '2027-01-04'], '2027-01-04', 3, 3],
    ['a daylight-saving change', ['2027-03-15', '2027-03-28', '2027-03-29'], '2027-03-29', 3, 3],
    ['29 February', ['2028-02-21', '2028-02-29', '2028-03-12'], '2028-03-12', 3, 3],
    ['an empty current week', ['2026-12-28', '2027-01-04'], '2027-01-17', 2, 2],
    ['an empty previous week', ['2026-12-28', '2027-01-04'], '2027-01-18', 0, 2],
  ])('counts weeks with %s', (_name, dates, currentDate, currentLength, bestLength) => {
    expect(calculateStreak('week', dates, currentDate)).toEqual({ currentLength, bestLength });
  });

  test.each([
    ['day', 1, (day) => day],
    ['week', 7, (day) => addDays(day, 1 - getWeekday(day))],
  ])('matches a backward scan of the calendar by %s', (unit, dayCount, getUnitStart) => {
    const currentDate = '2028-03-29';
    const dateArbitrary = fc.nat(15 * dayCount).map((offset) => addDays(currentDate, -offset));
    fc.assert(
      fc.property(fc.array(dateArbitrary, { maxLength: 30, size: 'max' }), (dates) => {
        const unitStarts = new Set(dates.map(getUnitStart));
        const countFrom = (day) => (unitStarts.has(day) ? 1 + countFrom(addDays(day, -dayCount)) : 0);
        const currentStart = getUnitStart(currentDate);
        expect(calculateStreak(unit, dates, currentDate)).toEqual({
          currentLength: countFrom(currentStart) || countFrom(addDays(currentStart, -dayCount)),
          bestLength: Math.max(0, ...[...unitStarts].map(countFrom)),
        });
      }),
    );
  });
});

test.each([
  ['crosses the end of a year', ['2027-01', '2026-11', '2026-12'], '2027-01-25', 3],
  ['survives an empty current month', ['2026-11', '2026-12'], '2027-01-31', 2],
  ['survives an empty previous month on the 20th', ['2026-10', '2026-11'], '2027-01-20', 2],
  ['ends at an empty previous month on the 21st', ['2026-10', '2026-11'], '2027-01-21', 0],
  ['spans an empty previous month on the 20th', ['2026-10', '2026-11', '2027-01'], '2027-01-20', 3],
  ['restarts after an empty previous month on the 21st', ['2026-10', '2026-11', '2027-01'], '2027-01-21', 1],
  ['ends at an earlier empty month', ['2026-09', '2026-10'], '2027-01-03', 0],
])('calculateMonthStreak %s', (_name, participatedMonths, currentDate, expectedLength) => {
  expect(calculateMonthStreak({ participatedMonths, currentDate })).toBe(expectedLength);
});

test('bestLength does not span an empty previous month', () => {
  expect(calculateStreak('month', ['2026-10', '2026-11', '2027-01'], '2027-01-20')).toEqual({
    currentLength: 3,
    bestLength: 2,
  });
});
