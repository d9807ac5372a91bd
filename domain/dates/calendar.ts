import { getDaysInMonth } from 'date-fns/getDaysInMonth';

/** `YYYY-MM-DD`. Calendar values are text, so they sort as text and have no time zone. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;
/** `YYYY-MM-DDTHH:mm`, in whichever time zone the device is in. */
export type LocalDateTime = string;

const DAY_MS = 86_400_000;

export function getDayOf(dateTime: LocalDateTime): Day {
  return dateTime.slice(0, 10);
}

/** Returns `HH:mm`. */
export function getTimeOf(dateTime: LocalDateTime): string {
  return dateTime.slice(11);
}

export function getMonthOf(day: Day | LocalDateTime): Month {
  return day.slice(0, 7);
}

/** Returns 1 to 12. */
export function getMonthNumber(month: Month): number {
  return Number(month.slice(5, 7));
}

export function getDayOfMonth(day: Day): number {
  return Number(day.slice(8, 10));
}

/** Returns the months since year 0, so that consecutive months differ by 1. */
export function toMonthIndex(month: Month): number {
  return Number(month.slice(0, 4)) * 12 + getMonthNumber(month) - 1;
}

function fromMonthIndex(index: number): Month {
  return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`;
}

export function addMonths(month: Month, monthCount: number): Month {
  return fromMonthIndex(toMonthIndex(month) + monthCount);
}

/** Includes both ends. Empty when `endMonth` precedes `startMonth`. */
export function listMonths(startMonth: Month, endMonth: Month): Month[] {
  const endIndex = toMonthIndex(endMonth);
  const months: Month[] = [];
  for (let index = toMonthIndex(startMonth); index <= endIndex; index++) months.push(fromMonthIndex(index));
  return months;
}

export function countDaysInMonth(month: Month): number {
  return getDaysInMonth(new Date(Number(month.slice(0, 4)), getMonthNumber(month) - 1, 15));
}

export function getFirstDay(month: Month): Day {
  return `${month}-01`;
}

export function getLastDay(month: Month): Day {
  return `${month}-${countDaysInMonth(month)}`;
}

/** Returns the days since 1970-01-01. A date-only string parses as UTC, which has no daylight saving. */
export function toDayIndex(day: Day): number {
  return Date.parse(day) / DAY_MS;
}

export function addDays(day: Day, dayCount: number): Day {
  return getDayOf(new Date((toDayIndex(day) + dayCount) * DAY_MS).toISOString());
}

/** Returns 1 (Monday) to 7 (Sunday). */
export function getWeekday(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}
