import { type Day, getLastDay, getMonthOf, type Month } from '@/domain/dates';
import type { Goal, GoalMetric, PeriodUnit } from '@/domain/goals';
import type { MonthTotals } from '@/domain/reports';

import type { BadgeCode } from './definitions';

export interface MetGoalPeriod {
  /** Null once the goal is deleted. */
  goalId: string | null;
  metric: GoalMetric;
  period: PeriodUnit;
  startMonth: Month;
  endMonth: Month;
  targetValue: number;
}

export interface Badge {
  code: BadgeCode;
  /** The day on which the records completed the badge. It precedes the award when they were back-dated. */
  earnedDate: Day;
  /** Present on `goal_met` only. */
  goalPeriod?: MetGoalPeriod;
}

export interface AwardedBadge extends Badge {
  earnedAt: string;
}

/** `monthlyTotals` is in ascending order of month. The other lists may be in any order. */
export interface ActivityHistory {
  currentDate: Day;
  entryDates: Day[];
  /** The days with an entry or a visit. */
  activeDates: Day[];
  firstStudyDate: Day | null;
  monthlyTotals: MonthTotals[];
  submissions: { month: Month; submittedDate: Day }[];
  goals: Goal[];
  awardedBadges: AwardedBadge[];
}

/** Badges with equal keys are the same award. The key of `goal_met` omits the goal, which can be recreated. */
export function getBadgeKey({ code, goalPeriod }: Badge): string {
  return goalPeriod ? `${code}:${goalPeriod.metric}:${goalPeriod.period}:${goalPeriod.startMonth}` : code;
}

/** Dates a badge that a month's total completes, since typed totals and "I shared" belong to no day. */
export function getMonthEarnedDate(month: Month, currentDate: Day): Day {
  return month < getMonthOf(currentDate) ? getLastDay(month) : currentDate;
}

export function listParticipatedMonths(monthlyTotals: MonthTotals[]): Month[] {
  return monthlyTotals.filter(({ participated }) => participated).map(({ month }) => month);
}
