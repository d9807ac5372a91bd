import { addMonths, getMonthOf, getReportingMonth, type Month } from '@/domain/dates';
import { calculatePercentage, listGoalPeriods } from '@/domain/goals';

import { BADGE_DEFINITIONS, type BadgeDefinition } from './definitions';
import { createFamilyValue } from './familyValues';
import { type ActivityHistory, type AwardedBadge, listParticipatedMonths } from './history';
import { calculateStreak, type Streak, type StreakUnit } from './streaks';

export interface BadgeAwards {
  definition: BadgeDefinition;
  /** Latest first. Only `goal_met` can have more than one. */
  awards: AwardedBadge[];
}

export interface BadgeStatus extends BadgeAwards {
  /** Absent once the badge is earned. For `goal_met` it is a percentage. */
  progress?: { value: number; target: number };
}

export interface BadgeOverview {
  statuses: BadgeStatus[];
  streaks: Record<StreakUnit, Streak>;
  /** The previous month, while it is empty and the month streak depends on it. */
  openStreakMonth: Month | null;
}

function compareByRecency(left: AwardedBadge, right: AwardedBadge): number {
  const [leftKey, rightKey] = [left, right].map(({ earnedAt, earnedDate }) => earnedAt + earnedDate);
  return Number(leftKey < rightKey) - Number(leftKey > rightKey);
}

/** Groups `badges` by code, latest first. Of badges earned together, the later definition comes first. */
export function groupAwards(badges: AwardedBadge[]): BadgeAwards[] {
  return BADGE_DEFINITIONS.map((definition) => ({
    definition,
    awards: badges.filter(({ code }) => code === definition.code).sort(compareByRecency),
  }))
    .filter(({ awards }) => awards.length > 0)
    .reverse()
    .sort((left, right) => compareByRecency(left.awards[0], right.awards[0]));
}

function calculateProgress({ family, threshold }: BadgeDefinition, history: ActivityHistory) {
  if (family === 'goal_met') {
    const periods = history.goals.flatMap((goal) => listGoalPeriods({ ...history, goal }));
    const percentages = periods.filter(({ isRunning }) => isRunning).map(calculatePercentage);
    return { value: Math.max(0, ...percentages), target: 100 };
  }
  const value = createFamilyValue(family, history, history.awardedBadges).getCurrentValue();
  // A current streak can span an empty open month, but earns nothing until that month is filled.
  return { value: Math.min(value, threshold - 1), target: threshold };
}

export function calculateStreaks({
  entryDates,
  activeDates,
  monthlyTotals,
  currentDate,
}: Pick<ActivityHistory, 'entryDates' | 'activeDates' | 'monthlyTotals' | 'currentDate'>): Record<
  StreakUnit,
  Streak
> {
  return {
    day: calculateStreak('day', entryDates, currentDate),
    week: calculateStreak('week', activeDates, currentDate),
    month: calculateStreak('month', listParticipatedMonths(monthlyTotals), currentDate),
  };
}

function findOpenStreakMonth({ monthlyTotals, currentDate }: ActivityHistory): Month | null {
  const month = getReportingMonth(currentDate);
  const participatedMonths = listParticipatedMonths(monthlyTotals);
  const isGap = !participatedMonths.includes(month) && participatedMonths.includes(addMonths(month, -1));
  return isGap && month < getMonthOf(currentDate) ? month : null;
}

export function buildBadgeOverview(history: ActivityHistory): BadgeOverview {
  const earnedStatuses = groupAwards(history.awardedBadges);
  return {
    statuses: BADGE_DEFINITIONS.map(
      (definition) =>
        earnedStatuses.find((status) => status.definition === definition) ?? {
          definition,
          awards: [],
          progress: calculateProgress(definition, history),
        },
    ),
    streaks: calculateStreaks(history),
    openStreakMonth: findOpenStreakMonth(history),
  };
}

export function getProgressRatio({ progress }: BadgeStatus): number {
  return progress ? progress.value / progress.target : 1;
}

function keepFirstOfEachFamily(statuses: BadgeStatus[]): BadgeStatus[] {
  return statuses.filter(
    (status) => status === statuses.find(({ definition }) => definition.family === status.definition.family),
  );
}

/** Returns `count` badges: up to half are the latest earned, and the rest are the closest to being earned. */
export function pickFeaturedStatuses(statuses: BadgeStatus[], count: number): BadgeStatus[] {
  const earnedStatuses = keepFirstOfEachFamily(groupAwards(statuses.flatMap(({ awards }) => awards)));
  const pendingStatuses = keepFirstOfEachFamily(statuses.filter(({ progress }) => progress)).sort(
    (left, right) => getProgressRatio(right) - getProgressRatio(left),
  );
  const earnedCount = Math.max(count / 2, count - pendingStatuses.length);
  return [...earnedStatuses.slice(0, earnedCount), ...pendingStatuses].slice(0, count);
}
