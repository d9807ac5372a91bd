import { addMonths, type Day, type Month } from '@/domain/dates';

import type { BadgeFamily } from './definitions';
import { listMetGoalMonths } from './goalBadges';
import { type ActivityHistory, type Badge, getMonthEarnedDate, listParticipatedMonths } from './history';
import { calculateStreak, listStreakSteps, type StreakUnit } from './streaks';

/** `goal_met` is earned per period, not by a threshold. */
export type ThresholdFamily = Exclude<BadgeFamily, 'goal_met'>;

/** The value that a family compares with its thresholds. */
interface FamilyValue {
  getCurrentValue(): number;
  /** Returns the day on which the value first reached `threshold`. */
  findEarnedDate(threshold: number): Day | undefined;
}

function createCountValue(dates: Day[]): FamilyValue {
  return {
    getCurrentValue: () => dates.length,
    findEarnedDate: (threshold) => [...dates].sort()[threshold - 1],
  };
}

function createStreakValue(unit: StreakUnit, dates: (Day | Month)[], currentDate: Day): FamilyValue {
  const steps = listStreakSteps(unit, dates);
  return {
    getCurrentValue: () => calculateStreak(unit, dates, currentDate).currentLength,
    findEarnedDate(threshold) {
      const date = steps.find(({ length }) => length === threshold)?.date;
      return date && unit === 'month' ? getMonthEarnedDate(date, currentDate) : date;
    },
  };
}

function createReturnVisitValue({ monthlyTotals, currentDate }: ActivityHistory): FamilyValue {
  let totalCount = 0;
  const cumulativeCounts = monthlyTotals.map(({ returnVisits }) => (totalCount += returnVisits));
  return {
    getCurrentValue: () => totalCount,
    findEarnedDate(threshold) {
      const totals = monthlyTotals.find((_, index) => cumulativeCounts[index] >= threshold);
      return totals && getMonthEarnedDate(totals.month, currentDate);
    },
  };
}

function isOnTime({ month, submittedDate }: ActivityHistory['submissions'][number]): boolean {
  return submittedDate <= `${addMonths(month, 1)}-06`;
}

export function createFamilyValue(
  family: ThresholdFamily,
  history: ActivityHistory,
  goalBadges: Badge[],
): FamilyValue {
  const { currentDate, firstStudyDate, submissions } = history;
  switch (family) {
    case 'first_log':
      return createCountValue(history.entryDates);
    case 'first_study':
      return createCountValue(firstStudyDate ? [firstStudyDate] : []);
    case 'reports_submitted':
      return createCountValue(submissions.map(({ submittedDate }) => submittedDate));
    case 'on_time_reports':
      return createCountValue(submissions.filter(isOnTime).map(({ submittedDate }) => submittedDate));
    case 'day_streak':
      return createStreakValue('day', history.entryDates, currentDate);
    case 'week_streak':
      return createStreakValue('week', history.activeDates, currentDate);
    case 'month_streak':
      return createStreakValue('month', listParticipatedMonths(history.monthlyTotals), currentDate);
    case 'goal_streak':
      return createStreakValue('month', listMetGoalMonths(goalBadges), currentDate);
    case 'return_visits':
      return createReturnVisitValue(history);
  }
}
