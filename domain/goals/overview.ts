import {
  addDays,
  addMonths,
  type Day,
  getMonthOf,
  getWeekday,
  listMonths,
  type Month,
  toMonthIndex,
} from '@/domain/dates';
import { buildMonthTotals, type MonthlyChange, type MonthTotals } from '@/domain/reports';
import type { Role } from '@/domain/roles';

import { calculateForecast, type Forecast, type ForecastContext } from './forecast';
import {
  getCountedRange,
  getGoalStatus,
  getValuesByMonth,
  type Goal,
  GOAL_METRICS,
  type GoalMetric,
} from './goal';
import type { GoalFields } from './goalInput';
import { calculatePace, type Pace } from './pace';
import {
  type DayCounts,
  type DayTotals,
  getUncappedValue,
  type PeriodActivity,
  sumDayMinutes,
} from './periodActivity';
import { findCoveringGoal, listGoalPresets } from './presets';
import { calculateGoalProgress, type GoalProgress } from './progress';
import { listScheduledDays } from './schedule';

/** Everything that the current period of any goal depends on. */
export interface GoalOverview extends ForecastContext {
  goals: Goal[];
  homeGoalId: string | null;
  roleChanges: MonthlyChange<Role>[];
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

export function getForecastPeriod(goal: Goal, { periodStartMonth, actualValue, targetValue }: GoalProgress) {
  const { startMonth, endMonth } = getCountedRange(goal, periodStartMonth);
  return { metric: goal.metric, startMonth, endMonth, actualValue, targetValue };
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

/** Returns the role's presets that no open goal covers. */
export function listAvailablePresets({
  goals,
  roleChanges,
  currentTotals: { month },
}: GoalOverview): GoalFields[] {
  return listGoalPresets(roleChanges, month).filter((preset) => !findCoveringGoal(goals, preset, month));
}

/** Returns the goals in ascending order of precedence for a chart's target: the goal on Home is last. */
export function listChartGoals(overview: GoalOverview): Goal[] {
  const homeGoal = findHomeGoal(overview);
  return homeGoal ? [...overview.goals.filter((goal) => goal !== homeGoal), homeGoal] : overview.goals;
}

/** Returns the metric of the goal on Home, or else the first metric that has a value in `overview`. */
export function findChartMetric(overview: GoalOverview): GoalMetric | undefined {
  return (
    findHomeGoal(overview)?.metric ??
    GOAL_METRICS.find((metric) =>
      overview.monthlyTotals.some((totals) => getUncappedValue(totals, metric) > 0),
    )
  );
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
  { monthlyTotals, currentTotals, days, roleChanges }: GoalOverview,
  startMonth: Month,
  monthCount: number,
): PeriodActivity | undefined {
  if (monthCount === 1)
    return startMonth === currentTotals.month ? { monthlyTotals: [currentTotals], days } : undefined;
  const startIndex = toMonthIndex(startMonth) - toMonthIndex(monthlyTotals[0].month);
  if (startIndex < 0) return undefined;
  const elapsedTotals = monthlyTotals.slice(startIndex, startIndex + monthCount);
  const futureMonths = listMonths(
    addMonths(startMonth, elapsedTotals.length),
    addMonths(startMonth, monthCount - 1),
  );
  return { monthlyTotals: [...elapsedTotals, ...buildMonthTotals(futureMonths, [], roleChanges)], days: [] };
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
