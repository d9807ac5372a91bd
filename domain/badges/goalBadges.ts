import { getMonthOf, type Month } from '@/domain/dates';
import { getCountedRange, getMetricValue, listGoalPeriods } from '@/domain/goals';
import type { MonthTotals } from '@/domain/reports';

import {
  type ActivityHistory,
  type Badge,
  getBadgeKey,
  getMonthEarnedDate,
  type MetGoalPeriod,
} from './history';

/** Returns the month in which the period's sum reaches `targetValue`, or null if it does not. */
function findCompletionMonth(
  { metric, startMonth, endMonth, targetValue }: MetGoalPeriod,
  monthlyTotals: MonthTotals[],
): Month | null {
  let sum = 0;
  for (const totals of monthlyTotals) {
    if (totals.month < startMonth || totals.month > endMonth) continue;
    sum += getMetricValue(totals, metric);
    if (sum >= targetValue) return totals.month;
  }
  return null;
}

/** A running period is held to its goal's present target, or to the awarded target once that goal is gone. */
function isWithdrawn(
  goalPeriod: MetGoalPeriod,
  { goals, monthlyTotals, currentDate }: ActivityHistory,
): boolean {
  const currentMonth = getMonthOf(currentDate);
  if (currentMonth < goalPeriod.startMonth || currentMonth > goalPeriod.endMonth) return false;
  const goal = goals.find(
    ({ id, metric, period }) =>
      id === goalPeriod.goalId && metric === goalPeriod.metric && period === goalPeriod.period,
  );
  const periods = goal ? listGoalPeriods({ goal, monthlyTotals, currentDate }) : [];
  const period = periods.find(({ startMonth }) => startMonth === goalPeriod.startMonth);
  return period ? !period.isMet : findCompletionMonth(goalPeriod, monthlyTotals) === null;
}

function listMetPeriodBadges({ goals, monthlyTotals, currentDate }: ActivityHistory): Badge[] {
  // Of two goals that share a period, the lower target is reached first and so owns the badge.
  const sortedGoals = [...goals].sort((left, right) => left.target - right.target);
  return sortedGoals.flatMap((goal) =>
    listGoalPeriods({ goal, monthlyTotals, currentDate })
      .filter(({ isMet }) => isMet)
      .map(({ startMonth, endMonth, targetValue }): Badge => {
        const { id: goalId, metric, period } = goal;
        const goalPeriod = { goalId, metric, period, startMonth, endMonth, targetValue };
        const month =
          period === 'month'
            ? startMonth
            : findCompletionMonth({ ...goalPeriod, ...getCountedRange(goal, startMonth) }, monthlyTotals)!;
        return { code: 'goal_met', earnedDate: getMonthEarnedDate(month, currentDate), goalPeriod };
      }),
  );
}

/** Returns one `goal_met` badge for each metric and period that holds one. */
export function evaluateGoalBadges(history: ActivityHistory): Badge[] {
  const badgesByKey = new Map<string, Badge>();
  const retainedBadges = history.awardedBadges.filter(
    ({ goalPeriod }) => goalPeriod && !isWithdrawn(goalPeriod, history),
  );
  for (const badge of [...retainedBadges, ...listMetPeriodBadges(history)]) {
    const key = getBadgeKey(badge);
    if (!badgesByKey.has(key)) badgesByKey.set(key, badge);
  }
  return [...badgesByKey.values()];
}

/** Reads badges instead of goals, so replacing or deleting a goal does not break the streak. */
export function listMetGoalMonths(badges: Badge[]): Month[] {
  return badges.flatMap(({ goalPeriod }) => (goalPeriod?.period === 'month' ? [goalPeriod.startMonth] : []));
}
