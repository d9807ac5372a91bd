import { goalSettings, selectAwayPeriods, selectDayCounts, selectDayTotals, selectGoals } from '@/db/goals';
import { selectMonthTotals } from '@/db/reports';
import { addDays, addMonths, getMonthOf, type Month } from '@/domain/dates';
import {
  getPeriodEndMonth,
  getWeekStartDate,
  type Goal,
  type GoalOverview,
  type GoalPeriod,
  listGoalPeriods,
  type PeriodActivity,
  type PeriodUnit,
} from '@/domain/goals';
import type { ManualTotals, MonthTotals } from '@/domain/reports';
import { getToday, type ServiceContext } from '@/services/context';
import { getManualTotals } from '@/services/reports';

export interface GoalHistory {
  goal: Goal;
  /** Oldest first. */
  periods: GoalPeriod[];
}

export interface EarlierMonth {
  totals: MonthTotals;
  manualTotals: ManualTotals;
}

export async function getGoalOverview(context: ServiceContext): Promise<GoalOverview> {
  const { database } = context;
  const currentDate = getToday(context);
  const currentMonth = getMonthOf(currentDate);
  const startDate = getWeekStartDate(currentDate);
  const { homeGoalId, plannedMinutes } = await goalSettings.read(database);
  const monthlyTotals = await selectMonthTotals(database, addMonths(currentMonth, -11), currentMonth);
  const weekCounts = await selectDayCounts(database, { startDate, endDate: addDays(startDate, 6) });
  const weekMinutesByDay = Object.fromEntries(
    weekCounts.map((counts) => [counts.date, counts.fieldMinutes + counts.creditMinutes]),
  );
  return {
    currentDate,
    goals: await selectGoals(database),
    homeGoalId,
    monthlyTotals,
    currentTotals: monthlyTotals.at(-1)!,
    weekMinutesByDay,
    todayMinutes: weekMinutesByDay[currentDate] ?? 0,
    schedule: { plannedMinutes, awayPeriods: await selectAwayPeriods(database, { startDate }) },
  };
}

export async function getGoalHistory(context: ServiceContext, goalId: string): Promise<GoalHistory | null> {
  const goal = (await selectGoals(context.database)).find(({ id }) => id === goalId);
  if (!goal) return null;
  const currentDate = getToday(context);
  const monthlyTotals = await selectMonthTotals(context.database, goal.startMonth, getMonthOf(currentDate));
  return { goal, periods: listGoalPeriods({ goal, monthlyTotals, currentDate }) };
}

export async function getPeriodActivity(
  { database }: ServiceContext,
  period: PeriodUnit,
  startMonth: Month,
): Promise<PeriodActivity> {
  return {
    monthlyTotals: await selectMonthTotals(database, startMonth, getPeriodEndMonth(period, startMonth)),
    days: period === 'month' ? await selectDayTotals(database, startMonth) : [],
  };
}

/** Returns the months of the year from `startMonth` that have begun. */
export async function listEarlierMonths(context: ServiceContext, startMonth: Month): Promise<EarlierMonth[]> {
  const currentMonth = getMonthOf(getToday(context));
  const monthlyTotals = await selectMonthTotals(context.database, startMonth, addMonths(startMonth, 11));
  return Promise.all(
    monthlyTotals
      .filter(({ month }) => month <= currentMonth)
      .map(async (totals) => ({ totals, manualTotals: await getManualTotals(context, totals.month) })),
  );
}
