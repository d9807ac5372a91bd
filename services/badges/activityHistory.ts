import { MAX_DATE, MIN_DATE } from '@/constants/limits';
import {
  selectActivityDates,
  selectFirstMonth,
  selectFirstStudyVisit,
  selectGoalBadges,
  selectSubmissionDates,
  selectThresholdBadges,
} from '@/db/badges';
import { selectGoals } from '@/db/goals';
import { selectMonthTotals } from '@/db/reports';
import type { Database } from '@/db/schema';
import { type ActivityHistory, type BadgeFamily, groupPendingDefinitions } from '@/domain/badges';
import { addMonths, type Day, getMonthOf, type Month } from '@/domain/dates';
import { getPeriodStartMonth } from '@/domain/goals';

/**
 * Without `changedMonth`, reads the whole history. With it, reads only what a change in or after that
 * month can affect: the goal periods from there on, and the records of the families that are incomplete.
 */
export async function readActivityHistory(
  database: Database,
  currentDate: Day,
  changedMonth?: Month,
): Promise<ActivityHistory> {
  const thresholdBadges = await selectThresholdBadges(database);
  const pendingFamilies = new Set<BadgeFamily>(groupPendingDefinitions(thresholdBadges).keys());
  const isNeededBy = (...families: BadgeFamily[]) =>
    !changedMonth || families.some((family) => pendingFamilies.has(family));

  const currentMonth = getMonthOf(currentDate);
  const goalStartMonth = changedMonth ?? getMonthOf(MIN_DATE);
  const totalsStartMonth = isNeededBy('month_streak', 'return_visits')
    ? ((await selectFirstMonth(database))[0]?.month ?? currentMonth)
    : addMonths(goalStartMonth, -11);
  const goalBadges = await selectGoalBadges(
    database,
    isNeededBy('goal_streak') ? getMonthOf(MIN_DATE) : goalStartMonth,
  );
  const goals = await selectGoals(database);
  const [studyVisit] = isNeededBy('first_study') ? await selectFirstStudyVisit(database) : [];
  const { activeDates, entryDates } = isNeededBy('first_log', 'day_streak', 'week_streak')
    ? await selectActivityDates(database, MIN_DATE, MAX_DATE)
    : { activeDates: [], entryDates: [] };

  return {
    currentDate,
    activeDates,
    entryDates,
    firstStudyDate: studyVisit?.date ?? null,
    monthlyTotals: await selectMonthTotals(database, totalsStartMonth, currentMonth),
    submissions: isNeededBy('reports_submitted', 'on_time_reports')
      ? await selectSubmissionDates(database)
      : [],
    goals: goals.map((goal) => ({ ...goal, startMonth: getPeriodStartMonth(goal, goalStartMonth) })),
    awardedBadges: [...thresholdBadges, ...goalBadges],
  };
}
