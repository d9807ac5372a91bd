import { addMonths, type Month, toMonthIndex } from '@/domain/dates';
import { calculateCountedCredit, type MonthTotals } from '@/domain/reports';

export const GOAL_METRICS = ['hours', 'studies', 'return_visits', 'placements'] as const;
export type GoalMetric = (typeof GOAL_METRICS)[number];

export const PERIOD_UNITS = ['month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export const PERIOD_MONTH_COUNTS: Record<PeriodUnit, number> = { month: 1, year: 12 };

/** A superseded target. It applies to the periods that start in or before `endMonth`. */
interface PreviousTarget {
  endMonth: Month;
  target: number;
}

export interface Goal {
  id: string;
  metric: GoalMetric;
  period: PeriodUnit;
  /** The latest target: whole hours for `hours`, otherwise a count. */
  target: number;
  startMonth: Month;
  /** Shortens the first year, for a pioneer who starts mid-year. Null when every month counts. */
  firstCountedMonth: Month | null;
  /** False once the user has ended the goal. */
  active: boolean;
  /** The last month of the last period, or null while the goal repeats. */
  endMonth: Month | null;
  /** In ascending order of `endMonth`. */
  previousTargets: PreviousTarget[];
}

export type GoalDefinition = Pick<Goal, 'metric' | 'period' | 'target' | 'startMonth'> &
  Partial<Pick<Goal, 'firstCountedMonth' | 'endMonth' | 'previousTargets'>>;

/** Returns what a month contributes to a goal: minutes for `hours`, otherwise a count. */
export function getMetricValue(totals: MonthTotals, metric: GoalMetric): number {
  if (metric === 'hours') return totals.fieldMinutes + calculateCountedCredit(totals);
  return metric === 'return_visits' ? totals.returnVisits : totals[metric];
}

export function getValuesByMonth(monthlyTotals: MonthTotals[], metric: GoalMetric): Record<Month, number> {
  return Object.fromEntries(monthlyTotals.map((totals) => [totals.month, getMetricValue(totals, metric)]));
}

/** Returns the first month of the period that contains `month`, or `startMonth` if `month` precedes it. */
export function getPeriodStartMonth(goal: Pick<Goal, 'period' | 'startMonth'>, month: Month): Month {
  const monthOffset = Math.max(0, toMonthIndex(month) - toMonthIndex(goal.startMonth));
  return addMonths(goal.startMonth, monthOffset - (monthOffset % PERIOD_MONTH_COUNTS[goal.period]));
}

export function getPeriodEndMonth(period: PeriodUnit, periodStartMonth: Month): Month {
  return addMonths(periodStartMonth, PERIOD_MONTH_COUNTS[period] - 1);
}

/** Returns the months of a period that count toward the goal. */
export function getCountedRange(
  { period, firstCountedMonth }: Pick<GoalDefinition, 'period' | 'firstCountedMonth'>,
  periodStartMonth: Month,
) {
  const startMonth =
    firstCountedMonth && firstCountedMonth > periodStartMonth ? firstCountedMonth : periodStartMonth;
  const endMonth = getPeriodEndMonth(period, periodStartMonth);
  return {
    startMonth,
    endMonth,
    monthCount: toMonthIndex(endMonth) - toMonthIndex(startMonth) + 1,
    isPartial: startMonth > periodStartMonth,
  };
}

/** Returns the target of one period, in the unit of `goal.target`. */
export function getPeriodTarget(goal: GoalDefinition, periodStartMonth: Month): number {
  return goal.previousTargets?.find(({ endMonth }) => periodStartMonth <= endMonth)?.target ?? goal.target;
}

/** Returns the target of one period, in the unit of `getMetricValue`. */
export function getTargetValue(goal: GoalDefinition, periodStartMonth: Month): number {
  return getPeriodTarget(goal, periodStartMonth) * (goal.metric === 'hours' ? 60 : 1);
}

export function getGoalStatus(goal: Goal, currentMonth: Month): 'upcoming' | 'running' | 'ended' {
  if (!goal.active || (goal.endMonth !== null && goal.endMonth < currentMonth)) return 'ended';
  return goal.startMonth > currentMonth ? 'upcoming' : 'running';
}
