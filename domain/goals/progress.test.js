import fc from 'fast-check';

import { addDays, listMonths } from '@/domain/dates';
import { buildMonthTotals } from '@/domain/reports';

import {
  buildMonthBars,
  calculateGoalProgress,
  calculatePercentage,
  createGoal,
  getValuesByMonth,
  goalSchema,
  listGoalPeriods,
  listGoalPresets,
} from '.';

const YEARLY_GOAL = {
  id: 'y',
  metric: 'hours',
  period: 'year',
  target: 600,
  startMonth: '2026-09',
  active: true,
};
const MONTHLY_GOAL = { ...YEARLY_GOAL, id: 'm', period: 'month', target: 10 };

/** Returns 2025-09 through 2027-08. */
function createMonthlyTotals(changesByMonth) {
  const roleChanges = [{ month: '2025-09', value: 'regular_pioneer' }];
  return buildMonthTotals(listMonths('2025-09', '2027-08'), [], roleChanges).map((totals) => ({
    ...totals,
    ...changesByMonth[totals.month],
  }));
}

describe('calculateGoalProgress', () => {
  test('180 h of 600 h on 1 January is 20 h behind and requires 52:30 a month', () => {
    const valuesByMonth = { '2026-08': 999, '2026-09': 100 * 60, '2026-12': 80 * 60 };
    expect(calculateGoalProgress({ goal: YEARLY_GOAL, valuesByMonth, currentDate: '2027-01-01' })).toEqual({
      periodStartMonth: '2026-09',
      actualValue: 180 * 60,
      targetValue: 600 * 60,
      progressRatio: 0.3,
      expectedValue: 200 * 60,
      requiredPerMonth: 52.5 * 60,
    });
  });

  test('the goal caps credit and the bars do not', () => {
    const monthlyTotals = createMonthlyTotals({
      '2026-09': { fieldMinutes: 30 * 60, creditMinutes: 40 * 60 },
      '2026-10': { fieldMinutes: 45 * 60 },
    });
    const valuesByMonth = getValuesByMonth(monthlyTotals, 'hours');
    const progress = calculateGoalProgress({ goal: YEARLY_GOAL, valuesByMonth, currentDate: '2026-11-01' });
    const bars = buildMonthBars({ metric: 'hours', monthlyTotals, goals: [], currentMonth: '2026-11' });
    expect(progress.actualValue).toBe(100 * 60);
    expect(bars.values[0] + bars.creditValues[0]).toBe(70 * 60);
  });

  test.each([
    [174, 29],
    [599, 99],
    [600, 100],
    [720, 100],
  ])(
    '%d minutes of 10 h is %d percent, and the bar shows every minute',
    (fieldMinutes, expectedPercentage) => {
      const monthlyTotals = createMonthlyTotals({ '2026-09': { fieldMinutes } });
      const valuesByMonth = getValuesByMonth(monthlyTotals, 'hours');
      const progress = calculateGoalProgress({
        goal: MONTHLY_GOAL,
        valuesByMonth,
        currentDate: '2026-09-20',
      });
      expect(calculatePercentage(progress)).toBe(expectedPercentage);
      expect(progress.progressRatio).toBe(Math.min(1, fieldMinutes / 600));
      const bars = buildMonthBars({ metric: 'hours', monthlyTotals, goals: [], currentMonth: '2026-09' });
      expect(bars.values.slice(0, 2)).toEqual([fieldMinutes, null]);
    },
  );

  test.each([
    [YEARLY_GOAL, '2026-07-10', '2026-09', 0],
    [YEARLY_GOAL, '2027-09-01', '2027-09', 0],
    [YEARLY_GOAL, '2026-09-16', '2026-09', 25 * 60],
    [{ ...MONTHLY_GOAL, target: 29 }, '2028-02-29', '2028-02', 28 * 60],
  ])('counts only completed days (case %#)', (goal, currentDate, periodStartMonth, expectedValue) => {
    const progress = calculateGoalProgress({ goal, valuesByMonth: {}, currentDate });
    expect(progress.periodStartMonth).toBe(periodStartMonth);
    expect(progress.expectedValue).toBeCloseTo(expectedValue);
  });

  test('every figure is finite and in range on any day', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(YEARLY_GOAL, MONTHLY_GOAL),
        fc.nat(1500),
        fc.nat(50_000),
        (goal, dayOffset, value) => {
          const currentDate = addDays('2026-09-01', dayOffset);
          const valuesByMonth = { [currentDate.slice(0, 7)]: value };
          const progress = calculateGoalProgress({ goal, valuesByMonth, currentDate });
          expect(progress.expectedValue).toBeLessThan(progress.targetValue);
          expect(Number.isFinite(progress.requiredPerMonth)).toBe(true);
          expect(calculatePercentage(progress) === 100).toBe(value >= progress.targetValue);
        },
      ),
    );
  });
});

test('listGoalPeriods uses the target of each period and stops at endMonth', () => {
  const goal = {
    ...MONTHLY_GOAL,
    endMonth: '2026-11',
    previousTargets: [{ endMonth: '2026-09', target: 5 }],
  };
  const monthlyTotals = createMonthlyTotals({
    '2026-09': { fieldMinutes: 300 },
    '2026-10': { fieldMinutes: 300 },
  });
  expect(listGoalPeriods({ goal, monthlyTotals, currentDate: '2026-10-31' })).toMatchObject([
    { startMonth: '2026-09', targetValue: 300, isMet: true, isRunning: false },
    { startMonth: '2026-10', targetValue: 600, isMet: false, isRunning: true },
  ]);
  expect(listGoalPeriods({ goal, monthlyTotals, currentDate: '2027-05-01' })).toHaveLength(3);
});

test('the target line takes the monthly goal, or else a twelfth of the yearly one', () => {
  const goals = [
    { ...YEARLY_GOAL, startMonth: '2026-10' },
    { ...MONTHLY_GOAL, startMonth: '2026-11', endMonth: '2026-11' },
  ];
  const monthlyTotals = createMonthlyTotals({ '2025-09': { fieldMinutes: 60, creditMinutes: 30 } });
  const bars = buildMonthBars({ metric: 'hours', monthlyTotals, goals, currentMonth: '2026-11' });
  expect(bars.targetValues.slice(0, 4)).toEqual([null, 3000, 600, 3000]);
  expect(bars.previousValues[0]).toBe(90);
});

describe('listGoalPresets', () => {
  const listPresets = (role, roleStartMonth) =>
    listGoalPresets([{ month: roleStartMonth, value: role }], '2027-01');

  test.each([
    ['auxiliary_pioneer', [15, 30]],
    ['regular_pioneer', [50, 600]],
    ['special_pioneer', [100]],
  ])('offers a %s %j hours', (role, expectedTargets) => {
    expect(listPresets(role, '2026-09').map(({ target }) => target)).toEqual(expectedTargets);
  });

  test('offers 50 h for each month left to a regular pioneer who starts mid-year', () => {
    const createLastPresetGoal = (roleStartMonth) =>
      createGoal(listPresets('regular_pioneer', roleStartMonth).at(-1));
    expect(createLastPresetGoal('2027-01')).toMatchObject({
      startMonth: '2026-09',
      previousTargets: [{ endMonth: '2027-08', target: 400 }],
    });
    expect(createLastPresetGoal('2026-11').previousTargets[0].target).toBe(500);
  });

  test('offers a publisher no hours', () => {
    expect(listPresets('publisher', '2026-09').map(({ metric }) => metric)).toEqual([
      'return_visits',
      'studies',
      'placements',
    ]);
  });
});

test.each([
  ['hours', 'month', ''],
  ['hours', 'month', 0],
  ['hours', 'month', '-5'],
  ['hours', 'month', '1.5'],
  ['hours', 'month', '1e2'],
  ['hours', 'month', 745],
  ['hours', 'year', 8761],
  ['studies', 'month', 10_000],
])('goalSchema rejects %s per %s with target %j', (metric, period, target) => {
  const { error } = goalSchema.safeParse({ metric, period, target, startMonth: '2027-01' });
  expect(error.issues.map(({ path }) => path)).toEqual([['target']]);
});
