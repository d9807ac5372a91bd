import {
  type ActivityHistory,
  type BadgeAwards,
  type BadgeOverview,
  calculateStreaks,
  groupAwards,
} from '@/domain/badges';
import { addMonths, type Day, getMonthOf, getReportingMonth, type Month } from '@/domain/dates';
import type { MonthTotals } from '@/domain/reports';

export const COUNT_METRICS = ['returnVisits', 'studies', 'placements', 'videos'] as const;
export type ReviewMetric = 'hours' | (typeof COUNT_METRICS)[number];
export type ReviewTotals = Pick<
  MonthTotals,
  'fieldMinutes' | 'creditMinutes' | (typeof COUNT_METRICS)[number]
>;

export interface YearReview {
  startMonth: Month;
  endMonth: Month;
  isRunning: boolean;
  isEmpty: boolean;
  /** The months that have started. */
  monthlyTotals: MonthTotals[];
  totals: ReviewTotals;
  participatedMonthCount: number;
  activeDayCount: number;
  /** The first metric with a value, so a publisher who logs no time has a chart and a best month too. */
  highlight: { metric: ReviewMetric; bestMonth: Month; bestValue: number } | null;
  /** Measured inside the year. */
  streaks: BadgeOverview['streaks'];
  badges: BadgeAwards[];
}

/** Returns a month of the year that the review opens on. A year stays the default while its last month can be reported. */
export function getDefaultReviewMonth(currentDate: Day, onboardedDate: Day): Month {
  const reportingMonth = getReportingMonth(currentDate);
  return reportingMonth < getMonthOf(onboardedDate) ? getMonthOf(currentDate) : reportingMonth;
}

/** For `hours` this is field and credit minutes, uncapped, as the bars show them. */
function getReviewValue(totals: ReviewTotals, metric: ReviewMetric): number {
  return metric === 'hours' ? totals.fieldMinutes + totals.creditMinutes : totals[metric];
}

function findHighlight(totals: ReviewTotals, monthlyTotals: MonthTotals[]): YearReview['highlight'] {
  const metric = (['hours', ...COUNT_METRICS] as const).find((name) => getReviewValue(totals, name) > 0);
  if (!metric) return null;
  const values = monthlyTotals.map((monthTotals) => getReviewValue(monthTotals, metric));
  const bestValue = Math.max(...values);
  return { metric, bestValue, bestMonth: monthlyTotals[values.indexOf(bestValue)].month };
}

/** The totals and dates of `history` must cover the year and nothing else. */
export function buildYearReview(
  startMonth: Month,
  history: Pick<
    ActivityHistory,
    'currentDate' | 'monthlyTotals' | 'activeDates' | 'entryDates' | 'awardedBadges'
  >,
): YearReview {
  const { monthlyTotals, awardedBadges } = history;
  const endMonth = addMonths(startMonth, 11);
  const sumField = (name: keyof ReviewTotals) => monthlyTotals.reduce((sum, totals) => sum + totals[name], 0);
  const totals = {
    fieldMinutes: sumField('fieldMinutes'),
    creditMinutes: sumField('creditMinutes'),
    returnVisits: sumField('returnVisits'),
    studies: sumField('studies'),
    placements: sumField('placements'),
    videos: sumField('videos'),
  };
  const highlight = findHighlight(totals, monthlyTotals);
  const participatedMonthCount = monthlyTotals.filter(({ participated }) => participated).length;
  const isInYear = (month: Month) => month >= startMonth && month <= endMonth;
  return {
    startMonth,
    endMonth,
    isRunning: isInYear(getMonthOf(history.currentDate)),
    isEmpty: highlight === null && participatedMonthCount === 0,
    monthlyTotals,
    totals,
    participatedMonthCount,
    activeDayCount: history.activeDates.length,
    highlight,
    streaks: calculateStreaks(history),
    badges: groupAwards(awardedBadges.filter(({ earnedDate }) => isInYear(getMonthOf(earnedDate)))),
  };
}
