import { countDaysInMonth, type Day, getDayOfMonth, type Month } from '@/domain/dates';
import type { MonthTotals } from '@/domain/reports';

import type { GoalMetric } from './goal';

export interface DayTotals {
  date: Day;
  fieldMinutes: number;
  creditMinutes: number;
  placements: number;
  returnVisits: number;
  /** The studies visited on this day. */
  studies: number;
  /** The studies whose first visit of the month is on this day. */
  firstVisitStudies: number;
  /** True for any entry or visit, "not at home" included. */
  hasActivity: boolean;
}

export interface PeriodActivity {
  monthlyTotals: MonthTotals[];
  /** Every day of a single month. Empty for a longer period. */
  days: DayTotals[];
}

export type DayCounts = Pick<
  DayTotals,
  'date' | 'fieldMinutes' | 'creditMinutes' | 'placements' | 'returnVisits'
>;

function createEmptyDay(date: Day): DayTotals {
  return {
    date,
    fieldMinutes: 0,
    creditMinutes: 0,
    placements: 0,
    returnVisits: 0,
    studies: 0,
    firstVisitStudies: 0,
    hasActivity: false,
  };
}

/** Returns every day of `month`, ignoring other months. `studyVisits` is in order of date. */
export function buildDayTotals(
  month: Month,
  dayCounts: DayCounts[],
  studyVisits: { date: Day; returnVisitId: string }[],
): DayTotals[] {
  const days = Array.from({ length: countDaysInMonth(month) }, (_, index) =>
    createEmptyDay(`${month}-${String(index + 1).padStart(2, '0')}`),
  );
  const isInMonth = ({ date }: { date: Day }) => date.startsWith(month);
  for (const counts of dayCounts.filter(isInMonth))
    Object.assign(days[getDayOfMonth(counts.date) - 1], counts, { hasActivity: true });
  const lastDatesById = new Map<string, Day>();
  for (const { date, returnVisitId } of studyVisits.filter(isInMonth)) {
    const day = days[getDayOfMonth(date) - 1];
    if (lastDatesById.get(returnVisitId) !== date) day.studies += 1;
    if (!lastDatesById.has(returnVisitId)) day.firstVisitStudies += 1;
    lastDatesById.set(returnVisitId, date);
  }
  return days;
}

export function sumDayMinutes(counts: DayCounts | undefined): number {
  return counts ? counts.fieldMinutes + counts.creditMinutes : 0;
}

/** Like `getMetricValue`, but with all credit time. The bars and the calendar show this. */
export function getUncappedValue(totals: MonthTotals | DayTotals, metric: GoalMetric): number {
  if (metric === 'hours') return totals.fieldMinutes + totals.creditMinutes;
  return metric === 'return_visits' ? totals.returnVisits : totals[metric];
}

/** Returns the part of a month's value that belongs to no day: typed totals, and visits of erased people. */
export function calculateUndatedValue({ monthlyTotals, days }: PeriodActivity, metric: GoalMetric): number {
  return days.reduce(
    (value, day) => value - (metric === 'studies' ? day.firstVisitStudies : getUncappedValue(day, metric)),
    getUncappedValue(monthlyTotals[0], metric),
  );
}
