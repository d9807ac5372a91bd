import {
  addMonths,
  countDaysInMonth,
  type Day,
  getDayOfMonth,
  getMonthOf,
  listMonths,
  type Month,
  toMonthIndex,
} from '@/domain/dates';
import type { MonthTotals } from '@/domain/reports';

import {
  getCountedRange,
  getPeriodStartMonth,
  getTargetValue,
  getValuesByMonth,
  type GoalDefinition,
} from './goal';

/** Values are minutes for `hours`, otherwise counts. */
export interface GoalProgress {
  periodStartMonth: Month;
  actualValue: number;
  targetValue: number;
  /** 0 to 1. */
  progressRatio: number;
  expectedValue: number;
  requiredPerMonth: number;
}

/** Values are minutes for `hours`, otherwise counts. */
export interface GoalPeriod {
  startMonth: Month;
  endMonth: Month;
  targetValue: number;
  actualValue: number;
  isMet: boolean;
  isRunning: boolean;
}

function sumMonths(valuesByMonth: Record<Month, number>, startMonth: Month, endMonth: Month): number {
  return listMonths(startMonth, endMonth).reduce((sum, month) => sum + (valuesByMonth[month] ?? 0), 0);
}

/** Returns the months from the start of `startMonth` to the start of `day`, fractions included. */
export function countElapsedMonths(startMonth: Month, day: Day): number {
  const month = getMonthOf(day);
  const monthFraction = (getDayOfMonth(day) - 1) / countDaysInMonth(month);
  return Math.max(0, toMonthIndex(month) - toMonthIndex(startMonth) + monthFraction);
}

/** Covers the period that contains `currentDate`, or the first period if the goal has not started. */
export function calculateGoalProgress({
  goal,
  valuesByMonth,
  currentDate,
}: {
  goal: GoalDefinition;
  valuesByMonth: Record<Month, number>;
  currentDate: Day;
}): GoalProgress {
  const periodStartMonth = getPeriodStartMonth(goal, getMonthOf(currentDate));
  const { startMonth, endMonth, monthCount } = getCountedRange(goal, periodStartMonth);
  const elapsedMonthCount = countElapsedMonths(startMonth, currentDate);
  const actualValue = sumMonths(valuesByMonth, startMonth, endMonth);
  const targetValue = getTargetValue(goal, periodStartMonth);
  return {
    periodStartMonth,
    actualValue,
    targetValue,
    progressRatio: Math.min(1, actualValue / targetValue),
    expectedValue: (targetValue * elapsedMonthCount) / monthCount,
    requiredPerMonth: Math.max(0, targetValue - actualValue) / (monthCount - elapsedMonthCount),
  };
}

/** Rounds down, so 100 means met. Multiplies first, because `0.29 * 100` is below 29 in floating point. */
export function calculatePercentage({
  actualValue,
  targetValue,
}: Pick<GoalProgress, 'actualValue' | 'targetValue'>): number {
  return Math.min(100, Math.floor((actualValue * 100) / targetValue));
}

/** Returns the periods that have started by `currentDate`, oldest first. A month absent from `monthlyTotals` counts as 0. */
export function listGoalPeriods({
  goal,
  monthlyTotals,
  currentDate,
}: {
  goal: GoalDefinition;
  monthlyTotals: MonthTotals[];
  currentDate: Day;
}): GoalPeriod[] {
  const currentMonth = getMonthOf(currentDate);
  const lastMonth = goal.endMonth && goal.endMonth < currentMonth ? goal.endMonth : currentMonth;
  const valuesByMonth = getValuesByMonth(monthlyTotals, goal.metric);
  const periods: GoalPeriod[] = [];
  let startMonth = goal.startMonth;
  while (startMonth <= lastMonth) {
    const { startMonth: countedStartMonth, endMonth } = getCountedRange(goal, startMonth);
    const targetValue = getTargetValue(goal, startMonth);
    const actualValue = sumMonths(valuesByMonth, countedStartMonth, endMonth);
    const isMet = actualValue >= targetValue;
    periods.push({
      startMonth,
      endMonth,
      targetValue,
      actualValue,
      isMet,
      isRunning: endMonth >= currentMonth,
    });
    startMonth = addMonths(endMonth, 1);
  }
  return periods;
}
