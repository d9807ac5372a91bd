import { addDays, getLastDay, type Month, toDayIndex } from '@/domain/dates';
import type { MonthTotals } from '@/domain/reports';

import { type ForecastContext, projectValues } from './forecast';
import {
  getCountedRange,
  getMetricValue,
  getPeriodStartMonth,
  getTargetValue,
  type Goal,
  type GoalMetric,
  type PeriodUnit,
} from './goal';
import { type DayTotals, getUncappedValue, type PeriodActivity } from './periodActivity';
import { countElapsedMonths } from './progress';

/** Returns the period that contains `month`, of the last of `goals` that has one. */
function findGoalPeriod(goals: Goal[], metric: GoalMetric, period: PeriodUnit, month: Month) {
  const goal = goals.findLast(
    (other) =>
      other.metric === metric &&
      other.period === period &&
      other.startMonth <= month &&
      month <= (other.endMonth ?? month),
  );
  if (!goal) return null;
  const startMonth = getPeriodStartMonth(goal, month);
  return {
    startMonth,
    countedRange: getCountedRange(goal, startMonth),
    targetValue: getTargetValue(goal, startMonth),
  };
}

/** A month without a monthly goal takes an equal share of a yearly one. */
function getMonthTargetValue(goals: Goal[], metric: GoalMetric, month: Month): number | null {
  const monthPeriod = findGoalPeriod(goals, metric, 'month', month);
  if (monthPeriod) return monthPeriod.targetValue;
  const yearPeriod = findGoalPeriod(goals, metric, 'year', month);
  if (!yearPeriod || month < yearPeriod.countedRange.startMonth) return null;
  return yearPeriod.targetValue / yearPeriod.countedRange.monthCount;
}

/** `monthlyTotals` is the year before and the year to show: 24 months. Future months have null values. */
export function buildMonthBars({
  metric,
  monthlyTotals,
  goals,
  currentMonth,
}: {
  metric: GoalMetric;
  monthlyTotals: MonthTotals[];
  goals: Goal[];
  currentMonth: Month;
}) {
  const yearTotals = monthlyTotals.slice(12);
  const mapElapsedMonths = (getValue: (totals: MonthTotals) => number) =>
    yearTotals.map((totals) => (totals.month > currentMonth ? null : getValue(totals)));
  const getCredit = (totals: MonthTotals) => (metric === 'hours' ? totals.creditMinutes : 0);
  return {
    months: yearTotals.map(({ month }) => month),
    values: mapElapsedMonths((totals) => getUncappedValue(totals, metric) - getCredit(totals)),
    creditValues: mapElapsedMonths(getCredit),
    previousValues: monthlyTotals.slice(0, 12).map((totals) => getUncappedValue(totals, metric)),
    targetValues: yearTotals.map(({ month }) => getMonthTargetValue(goals, metric, month)),
  };
}

/**
 * Returns the month's value at the end of each day. It subtracts backwards from the month's totals,
 * so totals that belong to no day count from the first, and the credit cap applies on every day.
 */
function accumulateDays(monthTotals: MonthTotals, days: DayTotals[], metric: GoalMetric): number[] {
  const totals = { ...monthTotals };
  const values: number[] = [];
  for (const day of [...days].reverse()) {
    values.unshift(getMetricValue(totals, metric));
    totals.fieldMinutes -= day.fieldMinutes;
    totals.creditMinutes -= day.creditMinutes;
    totals.placements -= day.placements;
    totals.returnVisits -= day.returnVisits;
    totals.studies -= day.firstVisitStudies;
  }
  return values;
}

function accumulateMonths(monthlyTotals: MonthTotals[], metric: GoalMetric, startMonth: Month): number[] {
  let total = 0;
  return monthlyTotals.map((totals) =>
    totals.month < startMonth ? 0 : (total += getMetricValue(totals, metric)),
  );
}

/** A column is a day of a month, or a month of a year. Its values are those at its end. */
export function buildCumulativeSeries({
  metric,
  activity: { monthlyTotals, days },
  goals,
  context,
}: {
  metric: GoalMetric;
  activity: PeriodActivity;
  goals: Goal[];
  context: ForecastContext;
}) {
  const { currentDate } = context;
  const period: PeriodUnit = monthlyTotals.length === 1 ? 'month' : 'year';
  const isMonth = period === 'month';
  const periodStartMonth = monthlyTotals[0].month;
  const goalPeriod = findGoalPeriod(goals, metric, period, periodStartMonth);
  const hasGoal = goalPeriod?.startMonth === periodStartMonth;
  const { startMonth, endMonth, monthCount } = hasGoal
    ? goalPeriod.countedRange
    : getCountedRange({ period }, periodStartMonth);
  const endDates = isMonth
    ? days.map(({ date }) => date)
    : monthlyTotals.map(({ month }) => getLastDay(month));
  const totals = isMonth
    ? accumulateDays(monthlyTotals[0], days, metric)
    : accumulateMonths(monthlyTotals, metric, startMonth);
  const currentIndex = endDates.findIndex((endDate) => endDate >= currentDate);
  const isRunning = currentIndex >= 0;
  const lastIndex = isRunning ? currentIndex : endDates.length - 1;
  const projection = isRunning
    ? projectValues({ metric, startMonth, endMonth, actualValue: totals[lastIndex] }, context)
    : null;
  const elapsedRatio = countElapsedMonths(periodStartMonth, addDays(currentDate, 1)) / monthlyTotals.length;
  const startPosition = monthlyTotals.length - monthCount;
  // The current column has the goal's `expectedValue`, so that the chart agrees with the pace in words.
  const getPaceRatio = (index: number) =>
    index === currentIndex
      ? countElapsedMonths(startMonth, currentDate) / monthCount
      : Math.max(0, index + 1 - startPosition) / (endDates.length - startPosition);

  return {
    period,
    endDates,
    isRunning,
    lastIndex,
    /** Where the actual line ends, in columns. */
    lastPosition: Math.min(1, elapsedRatio) * endDates.length,
    actualValues: totals.map((total, index) => (index > lastIndex ? null : total)),
    pace: hasGoal
      ? {
          startPosition,
          endValue: goalPeriod.targetValue,
          values: endDates.map((_, index) => goalPeriod.targetValue * getPaceRatio(index)),
        }
      : null,
    forecastValues:
      projection &&
      endDates.map((endDate) =>
        endDate < currentDate ? null : projection.values[toDayIndex(endDate) - toDayIndex(currentDate)],
      ),
  };
}
