import { type Day, getReportingMonth, type Month, toDayIndex, toMonthIndex } from '@/domain/dates';

export const STREAK_UNITS = ['month', 'week', 'day'] as const;
export type StreakUnit = (typeof STREAK_UNITS)[number];

export interface Streak {
  currentLength: number;
  /** Counts consecutive units only, so a `currentLength` that spans an empty open month can exceed it. */
  bestLength: number;
}

interface StreakStep {
  index: number;
  /** The earliest of the given dates in this day, week or month. */
  date: Day | Month;
  /** The number of consecutive units that end with this one. */
  length: number;
}

/** Day index 0, 1970-01-01, is three days after a Monday. */
function toWeekIndex(day: Day): number {
  return Math.floor((toDayIndex(day) + 3) / 7);
}

const INDEX_CONVERTERS = { day: toDayIndex, week: toWeekIndex, month: toMonthIndex };

/** Returns one step for each unit that contains one of `dates`, oldest first. `dates` may be unordered and repeat. */
export function listStreakSteps(unit: StreakUnit, dates: readonly (Day | Month)[]): StreakStep[] {
  const steps: StreakStep[] = [];
  for (const date of [...dates].sort()) {
    const index = INDEX_CONVERTERS[unit](date);
    const previous = steps.at(-1);
    if (index !== previous?.index)
      steps.push({ index, date, length: previous?.index === index - 1 ? previous.length + 1 : 1 });
  }
  return steps;
}

/**
 * An open unit adds nothing while it is empty, and does not break the current streak. The unit of
 * `currentDate` is open, and so is the previous month while it can still be reported.
 */
export function calculateStreak(unit: StreakUnit, dates: readonly (Day | Month)[], currentDate: Day): Streak {
  const steps = listStreakSteps(unit, dates);
  const currentIndex = INDEX_CONVERTERS[unit](currentDate);
  const firstOpenIndex = unit === 'month' ? toMonthIndex(getReportingMonth(currentDate)) : currentIndex;
  const closedLength = steps.findLast(({ index }) => index === firstOpenIndex - 1)?.length ?? 0;
  const openLength = steps.filter(({ index }) => index >= firstOpenIndex && index <= currentIndex).length;
  const currentLength = closedLength + openLength;
  const bestLength = steps.reduce((maximum, { length }) => Math.max(maximum, length), 0);
  return { currentLength, bestLength };
}

export function calculateMonthStreak({
  participatedMonths,
  currentDate,
}: {
  participatedMonths: readonly Month[];
  currentDate: Day;
}): number {
  return calculateStreak('month', participatedMonths, currentDate).currentLength;
}
