import { addDays, addMonths, type Day, getMonthOf, getWeekday, listMonths, type Month } from '@/domain/dates';
import { buildMonthTotals, type MonthTotals } from '@/domain/reports';

import { type DayCounts, type DayTotals, type PeriodActivity, sumDayMinutes } from './periodActivity';
import { calculateForecast, type Forecast, type ForecastContext } from './forecast';
import { getGoalStatus, getPeriodEndMonth, getValuesByMonth, type Goal } from './goal';
import { calculatePace, type Pace } from './pace';
import { calculateGoalProgress, type GoalProgress } from './progress';
import { listScheduledDays } from './schedule';

/** Everything that the current period of any goal depends on. */
export interface GoalOverview extends ForecastContext {
  goals: Goal[];
  homeGoalId: string | null;
  /** The 24 months that end with the current one, which cover the current year and the year before. */
  monthlyTotals: MonthTotals[];
  /** Every day of the current month. */
  days: DayTotals[];
  /** The days of the current month and week that have activity. */
  recentDayCounts: DayCounts[];
}

export interface GoalSummary {
  goal: Goal;
  progress: GoalProgress;
  pace: Pace;
  forecast: Forecast | null;
}

export function getForecastPeriod({ metric, period }: Goal, progress: GoalProgress) {
  const { periodStartMonth: startMonth, actualValue, targetValue } = progress;
  return { metric, startMonth, endMonth: getPeriodEndMonth(period, startMonth), actualValue, targetValue };
}

/** `goal` must be running or upcoming. */
export function summarizeGoal(goal: Goal, overview: GoalOverview): GoalSummary {
  const { currentDate, schedule } = overview;
  const valuesByMonth = getValuesByMonth(overview.monthlyTotals, goal.metric);
  const progress = calculateGoalProgress({ goal, valuesByMonth, currentDate });
  return {
    goal,
    progress,
    pace: calculatePace({ goal, progress, schedule, currentDate }),
    forecast: calculateForecast(getForecastPeriod(goal, progress), overview),
  };
}

export function filterGoals(
  { goals, currentDate }: GoalOverview,
  status: ReturnType<typeof getGoalStatus>,
): Goal[] {
  return goals.filter((goal) => getGoalStatus(goal, getMonthOf(currentDate)) === status);
}

/** Returns the goals that have not ended, running ones first. */
export function listOpenGoals(overview: GoalOverview): Goal[] {
  return [...filterGoals(overview, 'running'), ...filterGoals(overview, 'upcoming')];
}

/** Returns the user's choice or, if that has ended or was never made, the oldest open goal. */
export function findHomeGoal(overview: GoalOverview): Goal | undefined {
  const openGoals = listOpenGoals(overview);
  return openGoals.find(({ id }) => id === overview.homeGoalId) ?? openGoals.at(0);
}

/** True when months lie between `startMonth` and the current month, and none of them has activity. */
export function areEarlierMonthsEmpty({ monthlyTotals }: GoalOverview, startMonth: Month): boolean {
  const earlierTotals = monthlyTotals.slice(0, -1).filter(({ month }) => month >= startMonth);
  return (
    earlierTotals.length > 0 &&
    earlierTotals.every((totals) => !totals.participated && totals.placements + totals.creditMinutes === 0)
  );
}

/** Returns the activity of `monthCount` months from `startMonth`, or undefined if `overview` does not contain it. */
export function findPeriodActivity(
  { monthlyTotals, currentTotals, days }: GoalOverview,
  startMonth: Month,
  monthCount: number,
): PeriodActivity | undefined {
  if (monthCount === 1)
    return startMonth === currentTotals.month ? { monthlyTotals: [currentTotals], days } : undefined;
  if (startMonth < monthlyTotals[0].month) return undefined;
  const months = listMonths(startMonth, addMonths(startMonth, monthCount - 1));
  const roles = monthlyTotals.map(({ month, role }) => ({ month, value: role }));
  return { monthlyTotals: buildMonthTotals(months, monthlyTotals, roles), days: [] };
}

export function getWeekStartDate(day: Day): Day {
  return addDays(day, 1 - getWeekday(day));
}

/** Returns Monday to Sunday of the current week. */
export function listWeekDays({ currentDate, schedule, recentDayCounts }: GoalOverview) {
  const startDate = getWeekStartDate(currentDate);
  return listScheduledDays(schedule, startDate, addDays(startDate, 6)).map((scheduledDay, offset) => {
    const date = addDays(startDate, offset);
    return {
      ...scheduledDay,
      date,
      loggedMinutes: sumDayMinutes(recentDayCounts.find((counts) => counts.date === date)),
    };
  });
}
