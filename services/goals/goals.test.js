import {
  areEarlierMonthsEmpty,
  buildCumulativeSeries,
  filterGoals,
  findChartMetric,
  findHomeGoal,
  findPeriodActivity,
  listChartGoals,
} from '@/domain/goals';
import { saveEntry } from '@/services/activity';
import { saveManualTotals } from '@/services/reports';
import { createTestContext } from '@/tests/support/testContext';

import { deleteGoal, endGoal, getGoalHistory, getGoalOverview, saveGoal, setHomeGoal } from '.';

const MONTHLY_INPUT = { metric: 'hours', period: 'month', target: 10, startMonth: '2026-11' };
let context;
beforeEach(async () => (context = await createTestContext()));

const setDate = (date) => (context.device.currentTime = new Date(`${date}T10:00`));
const listTargets = async (goalId) =>
  (await getGoalHistory(context, goalId)).periods.map(({ targetValue }) => targetValue / 60);

test('a changed target applies from the current period on', async () => {
  const goalId = await saveGoal(context, MONTHLY_INPUT);
  await saveGoal(context, { ...MONTHLY_INPUT, target: 99 }, goalId);
  await saveGoal(context, { ...MONTHLY_INPUT, target: 20 }, goalId);
  setDate('2027-03-01');
  await saveGoal(context, { ...MONTHLY_INPUT, target: 30 }, goalId);
  expect(await listTargets(goalId)).toEqual([10, 10, 20, 20, 30]);
});

test('the metric can change only until a period has passed', async () => {
  const input = { ...MONTHLY_INPUT, startMonth: '2027-01' };
  const goalId = await saveGoal(context, input);
  await saveGoal(context, { ...input, metric: 'placements' }, goalId);
  setDate('2027-02-01');
  await expect(saveGoal(context, input, goalId)).rejects.toMatchObject({ fieldName: 'metric' });
  expect((await getGoalHistory(context, goalId)).goal.metric).toBe('placements');
});

test('a goal for one period ends with it', async () => {
  const goalId = await saveGoal(context, { ...MONTHLY_INPUT, startMonth: '2027-01', isRepeating: false });
  expect(filterGoals(await getGoalOverview(context), 'running')).toHaveLength(1);
  setDate('2027-02-01');
  expect(filterGoals(await getGoalOverview(context), 'ended')).toHaveLength(1);
  expect(await listTargets(goalId)).toEqual([10]);
  await expect(saveGoal(context, MONTHLY_INPUT, goalId)).rejects.toThrow('has ended');
});

test.each([
  [599, [false, false]],
  [600, [false, false, true]],
])('endGoal with %d minutes logged leaves the periods %j', async (minutes, expectedResults) => {
  const goalId = await saveGoal(context, MONTHLY_INPUT);
  await saveEntry(context, { date: '2027-01-02', minutes });
  await endGoal(context, goalId);
  setDate('2027-06-01');
  expect((await getGoalHistory(context, goalId)).periods.map(({ isMet }) => isMet)).toEqual(expectedResults);
});

test('Home falls back to a running goal when the chosen one is deleted', async () => {
  await saveGoal(context, { ...MONTHLY_INPUT, startMonth: '2027-04' });
  const runningId = await saveGoal(context, MONTHLY_INPUT);
  const chosenId = await saveGoal(context, { ...MONTHLY_INPUT, metric: 'studies' });
  await setHomeGoal(context, chosenId);
  expect(findHomeGoal(await getGoalOverview(context)).id).toBe(chosenId);
  await deleteGoal(context, chosenId);
  expect(findHomeGoal(await getGoalOverview(context)).id).toBe(runningId);
  expect(await getGoalHistory(context, chosenId)).toBeNull();
});

test('the pace line belongs to the goal on Home when two goals share a period', async () => {
  await saveGoal(context, MONTHLY_INPUT);
  setDate('2027-01-16');
  await saveGoal(context, { ...MONTHLY_INPUT, target: 30 });
  const overview = await getGoalOverview(context);
  const activity = findPeriodActivity(overview, '2027-01', 1);
  const goals = listChartGoals(overview);
  expect(buildCumulativeSeries({ metric: 'hours', activity, goals, context: overview }).pace.endValue).toBe(
    600,
  );
});

test('without a goal the charts default to a metric that has data', async () => {
  expect(findChartMetric(await getGoalOverview(context))).toBeUndefined();
  await saveManualTotals(context, { '2026-10': { placements: 2 } });
  expect(findChartMetric(await getGoalOverview(context))).toBe('placements');
});

test('earlier months count as empty until one has totals', async () => {
  expect(areEarlierMonthsEmpty(await getGoalOverview(context), '2027-01')).toBe(false);
  expect(areEarlierMonthsEmpty(await getGoalOverview(context), '2026-09')).toBe(true);
  await saveManualTotals(context, { '2026-10': { hours: 40 } });
  expect(areEarlierMonthsEmpty(await getGoalOverview(context), '2026-09')).toBe(false);
});
