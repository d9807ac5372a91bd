import { goalSettings, selectAwayPeriods, selectDayCounts, selectGoals, selectStudyVisits } from '@/db/goals';
import { selectMonthTotals } from '@/db/reports';
import type { Database } from '@/db/schema';
import { addMonths, getFirstDay, getLastDay, getMonthOf, type Month } from '@/domain/dates';
import {
  buildDayTotals,
  getWeekStartDate,
  type Goal,
  type GoalOverview,
  type GoalPeriod,
  listGoalPeriods,
  type PeriodActivity,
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

/** `counts` starts on the Monday of the month's first week. */
async function readMonthDays(database: Database, month: Month) {
  const range = { startDate: getFirstDay(month), endDate: getLastDay(month) };
  const counts = await selectDayCounts(database, { ...range, startDate: getWeekStartDate(range.startDate) });
  return { counts, days: buildDayTotals(month, counts, await selectStudyVisits(database, range)) };
}

export async function getGoalOverview(context: ServiceContext): Promise<GoalOverview> {
  const { database } = context;
  const currentDate = getToday(context);
  const currentMonth = getMonthOf(currentDate);
  const { homeGoalId, plannedMinutes } = await goalSettings.read(database);
  const awayPeriods = await selectAwayPeriods(database, { startDate: getWeekStartDate(currentDate) });
  const monthlyTotals = await selectMonthTotals(database, addMonths(currentMonth, -23), currentMonth);
  const { counts, days } = await readMonthDays(database, currentMonth);
  const minutesByDay = Object.fromEntries(
    counts.map((day) => [day.date, day.fieldMinutes + day.creditMinutes]),
  );
  return {
    currentDate,
    goals: await selectGoals(database),
    homeGoalId,
    monthlyTotals,
    currentTotals: monthlyTotals.at(-1)!,
    days,
    minutesByDay,
    todayMinutes: minutesByDay[currentDate] ?? 0,
    schedule: { plannedMinutes, awayPeriods },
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
  startMonth: Month,
  monthCount: number,
): Promise<PeriodActivity> {
  return {
    monthlyTotals: await selectMonthTotals(database, startMonth, addMonths(startMonth, monthCount - 1)),
    days: monthCount === 1 ? (await readMonthDays(database, startMonth)).days : [],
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
