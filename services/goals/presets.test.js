import {
  buildCumulativeSeries,
  buildMonthBars,
  findHomeGoal,
  findPeriodActivity,
  formatGoalTitle,
  formatPaceStatus,
  listGoalPresets,
  summarizeGoal,
} from '@/domain/goals';
import { awardBadges } from '@/services/badges';
import { saveManualTotals, setRole } from '@/services/reports';
import { createTestContext } from '@/tests/support/testContext';

import { addPresetGoal, getGoalHistory, getGoalOverview, saveGoal } from '.';

let context;
beforeEach(async () => (context = await createTestContext({ currentTime: '2027-03-01T10:00' })));

const setDate = (date) => (context.device.currentTime = new Date(`${date}T10:00`));

async function addLastPreset() {
  const { roleChanges } = await getGoalOverview(context);
  return addPresetGoal(context, listGoalPresets(roleChanges, '2027-03').at(-1));
}

async function getSummary() {
  const overview = await getGoalOverview(context);
  return summarizeGoal(findHomeGoal(overview), overview);
}

test('adding a preset twice creates one goal', async () => {
  expect(await addLastPreset()).toBe(await addLastPreset());
  expect((await getGoalOverview(context)).goals).toHaveLength(1);
});

test.each([
  ['month', '30 hours in March', 1],
  ['onward', '30 hours a month', 3],
])(
  'an auxiliary role with scope "%s" gives the goal "%s"',
  async (scope, expectedTitle, expectedPeriodCount) => {
    await setRole(context, { role: 'auxiliary_pioneer', month: '2027-03', scope });
    const goalId = await addLastPreset();
    setDate('2027-05-10');
    const { goal, periods } = await getGoalHistory(context, goalId);
    expect(formatGoalTitle(goal, '2027-03')).toBe(expectedTitle);
    expect(periods).toHaveLength(expectedPeriodCount);
  },
);

describe('a regular pioneer from March, with 40 h logged in October', () => {
  let goalId;
  beforeEach(async () => {
    await saveManualTotals(context, { '2026-10': { hours: 40 } });
    await setRole(context, { role: 'regular_pioneer', month: '2027-03' });
    goalId = await addLastPreset();
  });

  test('has a pace and a trend that start in March', async () => {
    const summary = await getSummary();
    expect(formatGoalTitle(summary.goal, '2026-09')).toBe('300 hours by August');
    expect(summary.progress).toMatchObject({ actualValue: 0, expectedValue: 0, requiredPerMonth: 50 * 60 });

    await saveManualTotals(context, { '2027-03': { hours: 32 } });
    setDate('2027-04-01');
    const aprilSummary = await getSummary();
    expect(formatPaceStatus(aprilSummary)).toBe('18 h behind');
    // 1 h a day over the 184 days from March through August.
    expect(aprilSummary.forecast.totalValue).toBe(184 * 60);
  });

  test('has a target line and a pace line that start in March', async () => {
    const overview = await getGoalOverview(context);
    const options = { metric: 'hours', goals: overview.goals };
    const bars = buildMonthBars({
      ...options,
      ...findPeriodActivity(overview, '2025-09', 24),
      currentMonth: '2027-03',
    });
    expect(bars.targetValues).toEqual([...Array(6).fill(null), ...Array(6).fill(50 * 60)]);
    const activity = findPeriodActivity(overview, '2026-09', 12);
    const { pace, actualValues } = buildCumulativeSeries({ ...options, activity, context: overview });
    expect(pace.values.slice(5).map((minutes) => Math.round(minutes / 60))).toEqual([
      0, 0, 100, 150, 200, 250, 300,
    ]);
    expect([pace.startPosition, actualValues[6]]).toEqual([6, 0]);
  });

  test('earns goal_met from the counted months only', async () => {
    setDate('2027-06-01');
    await saveManualTotals(context, { '2027-03': { hours: 270 }, '2027-05': { hours: 30 } });
    const badges = await awardBadges(context);
    expect(badges.find(({ code }) => code === 'goal_met').earnedDate).toBe('2027-05-31');
  });

  test.each([300, 320])('has 600 h in the next year after saving a target of %d', async (target) => {
    await saveGoal(context, { metric: 'hours', period: 'year', target, startMonth: '2026-09' }, goalId);
    setDate('2027-10-01');
    const { periods } = await getGoalHistory(context, goalId);
    expect(periods.map(({ targetValue }) => targetValue / 60)).toEqual([target, 600]);
    expect(formatPaceStatus(await getSummary())).toBe('50 h behind');
  });
});
