import {
  findHomeGoal,
  fitWeeklyPlan,
  formatForecast,
  formatPaceAdvice,
  formatPaceStatus,
  getForecastPeriod,
  listWeekDays,
  summarizeGoal,
} from '@/domain/goals';
import { saveEntry } from '@/services/activity';
import { saveManualTotals } from '@/services/reports';
import { createTestContext } from '@/tests/support/testContext';

import { addAwayPeriod, getGoalOverview, saveGoal, saveWeeklyPlan } from '.';

// 2027-01-18 is a Monday, so exactly two weeks of January remain.
let context;
beforeEach(async () => (context = await createTestContext({ currentTime: '2027-01-18T10:00' })));

const setDate = (date) => (context.device.currentTime = new Date(`${date}T10:00`));
const addGoal = (fields) =>
  saveGoal(context, { metric: 'hours', period: 'month', startMonth: '2027-01', ...fields });
const planMondayAndSaturday = () => saveWeeklyPlan(context, { plannedMinutes: [120, 0, 0, 0, 0, 180, 0] });

async function getSummary() {
  const overview = await getGoalOverview(context);
  return summarizeGoal(findHomeGoal(overview), overview);
}

describe('pace', () => {
  test('a yearly goal states its deficit and what each month, week and day requires', async () => {
    setDate('2027-01-01');
    await addGoal({ period: 'year', target: 600, startMonth: '2026-09' });
    await saveManualTotals(context, { '2026-09': { hours: 180 } });
    const summary = await getSummary();
    expect(formatPaceStatus(summary)).toBe('20 h behind');
    expect(formatPaceAdvice(summary)).toBe('12 h 6 min a week gets you to 600 hours.');
    expect(summary.pace).toMatchObject({ requiredPerMonth: 3150, requiredPerWeek: 726, requiredPerDay: 104 });
    setDate('2027-08-01');
    expect((await getSummary()).pace).toMatchObject({ requiredPerMonth: null, isReachable: true });
    setDate('2027-08-31');
    expect(formatPaceAdvice(await getSummary())).toBe('Every hour still counts.');
  });

  test('days away raise the requirement, which never exceeds the remainder', async () => {
    await addGoal({ target: 14 });
    expect((await getSummary()).pace).toMatchObject({
      requiredPerMonth: null,
      requiredPerWeek: 420,
      requiredPerDay: 60,
    });
    await addAwayPeriod(context, { startDate: '2027-01-22', endDate: '2027-01-28' });
    await addAwayPeriod(context, { startDate: '2027-01-25', endDate: '2027-02-10' });
    expect((await getSummary()).pace).toMatchObject({ requiredPerWeek: 840, requiredPerDay: 210 });
  });

  test('a count is never behind by a fraction, nor required in fractions', async () => {
    await addGoal({ metric: 'studies', target: 1 });
    const summary = await getSummary();
    expect(summary.pace).toMatchObject({ status: 'onPace', requiredPerWeek: null, requiredPerDay: null });
    expect(formatPaceAdvice(summary)).toBe('1 more gets you to 1 Bible study.');
  });
});

describe('forecast', () => {
  test('the plan gives the total and the day, and time logged today is not counted twice', async () => {
    await addGoal({ target: 7 });
    await planMondayAndSaturday();
    await saveEntry(context, { date: '2027-01-18', minutes: 90 });
    expect((await getSummary()).forecast).toMatchObject({
      basis: 'plan',
      totalValue: 600,
      metDate: '2027-01-25',
    });
    const [monday] = listWeekDays(await getGoalOverview(context));
    expect(monday).toEqual({ date: '2027-01-18', isAway: false, plannedMinutes: 120, loggedMinutes: 90 });
  });

  test('a day away delays the day on which the goal is met', async () => {
    await addGoal({ target: 7 });
    await planMondayAndSaturday();
    await addAwayPeriod(context, { startDate: '2027-01-25', endDate: '2027-01-25' });
    expect((await getSummary()).forecast).toMatchObject({ totalValue: 480, metDate: '2027-01-30' });
  });

  test('a plan that falls short says by how much a week, and can be fitted', async () => {
    await addGoal({ target: 14 });
    await planMondayAndSaturday();
    const summary = await getSummary();
    expect(formatForecast(summary)).toBe('Your plan brings you to 10 h. Add 2 h a week to meet the goal.');
    const period = getForecastPeriod(summary.goal, summary.progress);
    expect(fitWeeklyPlan(period, await getGoalOverview(context))).toEqual([180, 0, 0, 0, 0, 240, 0]);
    setDate('2027-01-31');
    expect(fitWeeklyPlan(period, await getGoalOverview(context))).toBeNull();
  });

  test('planned field time displaces credit at the cap', async () => {
    await addGoal({ target: 60 });
    await planMondayAndSaturday();
    await saveManualTotals(context, { '2027-01': { hours: 30, creditHours: 22 } });
    expect((await getSummary()).forecast).toMatchObject({ totalValue: 55 * 60, metDate: null });
  });

  test('an upcoming goal counts only the days of its own period', async () => {
    await addGoal({ target: 28, startMonth: '2027-02' });
    await planMondayAndSaturday();
    const { pace, forecast } = await getSummary();
    expect(pace).toMatchObject({ status: 'upcoming', requiredPerDay: 60 });
    expect(forecast).toMatchObject({ totalValue: 20 * 60, shortfallPerWeek: 120 });
  });

  test('without a plan the trend continues, once a week has passed', async () => {
    await addGoal({ metric: 'placements', target: 20 });
    await saveEntry(context, { date: '2027-01-02', minutes: 5, placements: 18 });
    expect((await getSummary()).forecast).toMatchObject({
      basis: 'trend',
      totalValue: 31,
      metDate: '2027-01-20',
    });
    setDate('2027-01-06');
    expect((await getSummary()).forecast).toBeNull();
  });

  test('a month’s studies have no trend', async () => {
    await addGoal({ metric: 'studies', target: 3 });
    await saveManualTotals(context, { '2027-01': { studies: 2 } });
    expect((await getSummary()).forecast).toBeNull();
  });
});

test('invalid days away and plans are rejected', async () => {
  for (const [startDate, endDate] of [
    ['2027-02-02', '2027-02-01'],
    ['2027-01-01', '2027-01-17'],
  ])
    await expect(addAwayPeriod(context, { startDate, endDate })).rejects.toMatchObject({
      fieldName: 'endDate',
    });
  await expect(saveWeeklyPlan(context, { plannedMinutes: [1441, 0, 0, 0, 0, 0, 0] })).rejects.toMatchObject({
    fieldName: 'plannedMinutes.0',
  });
});
