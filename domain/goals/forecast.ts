import { MAX_DAILY_MINUTES } from '@/constants/limits';
import { addDays, type Day, getFirstDay, getLastDay, type Month, toDayIndex } from '@/domain/dates';
import type { MonthTotals } from '@/domain/reports';

import { getMetricValue, type GoalMetric } from './goal';
import { roundUp } from './pace';
import { listScheduledDays, type Schedule, sumPlannedMinutes } from './schedule';

const MIN_TREND_DAY_COUNT = 7;
const PLAN_INCREMENT_MINUTES = 15;

export interface ForecastContext {
  currentDate: Day;
  currentTotals: MonthTotals;
  /** Time logged on `currentDate`. It replaces that much of the day's plan. */
  todayMinutes: number;
  schedule: Schedule;
}

/** A period that has not ended. */
interface ForecastPeriod {
  metric: GoalMetric;
  startMonth: Month;
  endMonth: Month;
  actualValue: number;
}

interface Projection {
  /** `trend` continues the period's average so far. */
  basis: 'plan' | 'trend';
  /** The period's total at the end of each day, from the current date through the period's last day. */
  values: number[];
  availableDayCount: number;
}

export interface Forecast {
  basis: Projection['basis'];
  totalValue: number;
  /** Null when `totalValue` is below the target. */
  metDate: Day | null;
  shortfall: number;
  /** Null when there is no shortfall, or less than a week remains. */
  shortfallPerWeek: number | null;
}

/** Hours follow the weekly plan if there is one. Returns null when there is too little data for a trend. */
export function projectValues(period: ForecastPeriod, context: ForecastContext): Projection | null {
  const { metric, actualValue } = period;
  const { currentDate, currentTotals, todayMinutes, schedule } = context;
  const getOffset = (day: Day) => toDayIndex(day) - toDayIndex(currentDate);
  const startOffset = getOffset(getFirstDay(period.startMonth));
  const monthEndOffset = getOffset(getLastDay(currentTotals.month));
  const days = listScheduledDays(schedule, currentDate, getLastDay(period.endMonth));
  const availableDayCount = days.filter(({ isAway }, offset) => !isAway && offset >= startOffset).length;
  let total = actualValue;

  if (metric === 'hours' && sumPlannedMinutes(schedule) > 0) {
    const monthTotals = { ...currentTotals };
    const values = days.map(({ plannedMinutes }, offset) => {
      if (offset < startOffset) return total;
      if (offset > monthEndOffset) return (total += plannedMinutes);
      // At the credit cap, more field time displaces counted credit instead of adding to the month.
      total -= getMetricValue(monthTotals, metric);
      monthTotals.fieldMinutes += offset === 0 ? Math.max(0, plannedMinutes - todayMinutes) : plannedMinutes;
      return (total += getMetricValue(monthTotals, metric));
    });
    return { basis: 'plan', values, availableDayCount };
  }

  // A study counts once a month, so the current month's count does not grow with its remaining days.
  const lastCountedOffset = metric === 'studies' ? monthEndOffset : 0;
  const hasTrend = actualValue > 0 && 1 - startOffset >= MIN_TREND_DAY_COUNT;
  if (!hasTrend || lastCountedOffset === days.length - 1) return null;
  const dailyValue = actualValue / (lastCountedOffset - startOffset + 1);
  const values = days.map(({ isAway }, offset) => {
    if (!isAway && offset > lastCountedOffset) total += dailyValue;
    return Math.round(total);
  });
  return { basis: 'trend', values, availableDayCount };
}

export function calculateForecast(
  period: ForecastPeriod & { targetValue: number },
  context: ForecastContext,
): Forecast | null {
  const projection = projectValues(period, context);
  if (!projection) return null;
  const { basis, values, availableDayCount } = projection;
  const totalValue = values.at(-1)!;
  const shortfall = Math.max(0, period.targetValue - totalValue);
  const metOffset = values.findIndex((value) => value >= period.targetValue);
  return {
    basis,
    totalValue,
    metDate: metOffset < 0 ? null : addDays(context.currentDate, metOffset),
    shortfall,
    shortfallPerWeek:
      shortfall > 0 && availableDayCount >= 7 ? roundUp((shortfall * 7) / availableDayCount) : null,
  };
}

/** Returns the plan with the least equal addition to each planned day that meets the target, or null if none does. */
export function fitWeeklyPlan(
  period: ForecastPeriod & { targetValue: number },
  context: ForecastContext,
): number[] | null {
  let { plannedMinutes } = context.schedule;
  if (sumPlannedMinutes(context.schedule) === 0) return null;
  while (Math.max(...plannedMinutes) <= MAX_DAILY_MINUTES) {
    const schedule = { ...context.schedule, plannedMinutes };
    if (calculateForecast(period, { ...context, schedule })?.metDate) return plannedMinutes;
    plannedMinutes = plannedMinutes.map((minutes) => (minutes > 0 ? minutes + PLAN_INCREMENT_MINUTES : 0));
  }
  return null;
}
