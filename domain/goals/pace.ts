import { MAX_DAILY_MINUTES } from '@/constants/limits';
import { type Day, getFirstDay, getLastDay, getMonthOf } from '@/domain/dates';

import { getPeriodEndMonth, type GoalDefinition } from './goal';
import type { GoalProgress } from './progress';
import { listScheduledDays, type Schedule } from './schedule';

const ON_PACE_TOLERANCE_MINUTES = 15;

/** Values are whole minutes for `hours`, otherwise counts. Requirements are rounded up. */
export interface Pace {
  status: 'upcoming' | 'met' | 'ahead' | 'onPace' | 'behind';
  /** The absolute distance from the expected value. */
  difference: number;
  remainingValue: number;
  /** Null for a monthly goal, and in the last month of a yearly one. */
  requiredPerMonth: number | null;
  /** Null where less than 1 is required. */
  requiredPerWeek: number | null;
  requiredPerDay: number | null;
  /** False when the remaining days have fewer hours than the goal needs. */
  isReachable: boolean;
}

/** Rounds up, ignoring floating-point error just above a whole number. */
export function roundUp(value: number): number {
  return Math.ceil(Number(value.toFixed(6)));
}

/** Weeks and days leave out the days away, unless no other day remains. */
export function calculatePace({
  goal,
  progress,
  schedule,
  currentDate,
}: {
  goal: GoalDefinition;
  progress: GoalProgress;
  schedule: Schedule;
  currentDate: Day;
}): Pace {
  const firstDay = getFirstDay(progress.periodStartMonth);
  const endMonth = getPeriodEndMonth(goal.period, progress.periodStartMonth);
  const isUpcoming = firstDay > currentDate;
  const days = listScheduledDays(schedule, isUpcoming ? firstDay : currentDate, getLastDay(endMonth));
  const dayCount = days.filter(({ isAway }) => !isAway).length || days.length;
  const remainingValue = Math.max(0, progress.targetValue - progress.actualValue);
  const surplus = progress.actualValue - progress.expectedValue;
  // A count is never ahead or behind by a fraction.
  const difference = Math.abs(goal.metric === 'hours' ? Math.round(surplus) : Math.trunc(surplus));

  function getStatus(): Pace['status'] {
    if (remainingValue === 0) return 'met';
    if (isUpcoming) return 'upcoming';
    if (difference < (goal.metric === 'hours' ? ON_PACE_TOLERANCE_MINUTES : 1)) return 'onPace';
    return surplus > 0 ? 'ahead' : 'behind';
  }

  function calculateRequirement(spanDayCount: number): number | null {
    const value = (remainingValue * Math.min(spanDayCount, dayCount)) / dayCount;
    return value < 1 ? null : roundUp(value);
  }

  const hasLaterMonths = goal.period === 'year' && endMonth > getMonthOf(currentDate);
  return {
    status: getStatus(),
    difference,
    remainingValue,
    requiredPerMonth: hasLaterMonths ? roundUp(progress.requiredPerMonth) : null,
    requiredPerWeek: calculateRequirement(7),
    requiredPerDay: calculateRequirement(1),
    isReachable: goal.metric !== 'hours' || remainingValue <= dayCount * MAX_DAILY_MINUTES,
  };
}
