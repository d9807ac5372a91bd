import { selectDayTotals, selectGoalOverview, selectGoals } from '@/db/goals';
import { selectMonthTotals } from '@/db/reports';
import { addMonths, getMonthOf, type Month } from '@/domain/dates';
import {
  type Goal,
  type GoalOverview,
  type GoalPeriod,
  listGoalPeriods,
  type PeriodActivity,
} from '@/domain/goals';
import type { ManualTotals, MonthTotals } from '@/domain/reports';
import { getToday, type ServiceContext } from '@/services/context';
import { getManualTotals } from '@/services/reports';

interface GoalHistory {
  goal: Goal;
  /** Oldest first. */
  periods: GoalPeriod[];
}

export interface EarlierMonth {
  totals: MonthTotals;
  manualTotals: ManualTotals;
}

export function getGoalOverview(context: ServiceContext): Promise<GoalOverview> {
  return selectGoalOverview(context.database, getToday(context));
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
    days: monthCount === 1 ? await selectDayTotals(database, startMonth) : [],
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
