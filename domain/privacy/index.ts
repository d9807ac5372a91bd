import { addDays, addMonths, type Day, getLastDay, getMonthOf } from '@/domain/dates';

export const STALE_MONTH_COUNTS = [6, 12, 24] as const;
export type StaleMonthCount = (typeof STALE_MONTH_COUNTS)[number];

/** Returns the earliest day that is less than `monthCount` whole months before `currentDate`. */
export function getRecentStartDate(currentDate: Day, monthCount: StaleMonthCount): Day {
  const month = addMonths(getMonthOf(currentDate), -monthCount);
  const sameDay = month + currentDate.slice(month.length);
  const lastDay = getLastDay(month);
  return addDays(sameDay < lastDay ? sameDay : lastDay, 1);
}
