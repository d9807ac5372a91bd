import { t } from '@/constants/text';

import {
  addDays,
  addMonths,
  type Day,
  getDayOf,
  getFirstDay,
  getMonthNumber,
  getTimeOf,
  type LocalDateTime,
  type Month,
  toDayIndex,
} from './calendar';

const DATE_STYLES = {
  day: { day: 'numeric', month: 'short', year: 'numeric' },
  dayWithWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  dayWithoutYear: { day: 'numeric', month: 'short' },
  month: { month: 'long', year: 'numeric' },
  monthShort: { month: 'short', year: 'numeric' },
  monthName: { month: 'long' },
  monthNameShort: { month: 'short' },
  monthNameNarrow: { month: 'narrow' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle<Prefix extends string = string> = Extract<keyof typeof DATE_STYLES, `${Prefix}${string}`>;

const MONDAY = '2024-01-01';
const formatters: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
const numberFormatter = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });
let hourCycle: 'h12' | 'h23' | undefined;

/** Overrides the locale's hour cycle, or restores it for null. `Intl` does not read the device's 24-hour setting. */
export function setTimeFormat(uses24HourClock: boolean | null): void {
  // Hermes resolves the `hour12` option to h24 or h11 in some locales, which prints 24:30 or 0:30 pm.
  if (uses24HourClock === null) hourCycle = undefined;
  else hourCycle = uses24HourClock ? 'h23' : 'h12';
  delete formatters.time;
}

/** Parses and formats in UTC, so the device's locale applies and its time zone does not. */
function formatUtc(isoText: string, style: DateStyle): string {
  formatters[style] ??= new Intl.DateTimeFormat(undefined, {
    ...DATE_STYLES[style],
    ...(hourCycle && { hourCycle }),
    timeZone: 'UTC',
  });
  return formatters[style].format(new Date(isoText));
}

export function formatDay(day: Day, style: DateStyle<'day'> = 'day'): string {
  return formatUtc(day, style);
}

/** Returns "Today", "Yesterday", "Tomorrow" or the date, with its year when that differs. */
export function formatRelativeDay(day: Day, currentDate: Day): string {
  const dayOffset = toDayIndex(day) - toDayIndex(currentDate);
  if (dayOffset === 0) return t('common.today');
  if (dayOffset === 1) return t('common.tomorrow');
  if (dayOffset === -1) return t('common.yesterday');
  return formatDay(day, day.slice(0, 4) === currentDate.slice(0, 4) ? 'dayWithWeekday' : 'day');
}

export function formatMonth(month: Month, style: DateStyle<'month'> = 'month'): string {
  return formatUtc(getFirstDay(month), style);
}

/** `weekday` is 1 (Monday) to 7 (Sunday). */
export function formatWeekday(weekday: number, style: DateStyle<'weekday'> = 'weekday'): string {
  return formatUtc(addDays(MONDAY, weekday - 1), style);
}

/** `time` is `HH:mm`. */
export function formatTime(time: string): string {
  return formatUtc(`${MONDAY}T${time}:00Z`, 'time');
}

export function formatAppointment(dateTime: LocalDateTime, currentDate: Day): string {
  return `${formatRelativeDay(getDayOf(dateTime), currentDate)}, ${formatTime(getTimeOf(dateTime))}`;
}

/** Returns "2026–27", or "2026" for a year that starts in January. */
export function formatYear(startMonth: Month): string {
  const startYear = startMonth.slice(0, 4);
  return getMonthNumber(startMonth) === 1
    ? startYear
    : `${startYear}–${addMonths(startMonth, 11).slice(2, 4)}`;
}

export function formatNumber(value: number): string {
  return numberFormatter.format(value);
}

export function formatDuration(totalMinutes: number): string {
  const hours = formatNumber(Math.floor(totalMinutes / 60));
  const minutes = formatNumber(totalMinutes % 60);
  if (totalMinutes % 60 === 0) return t('common.duration.hours', { hours });
  return totalMinutes < 60
    ? t('common.duration.minutes', { minutes })
    : t('common.duration.hoursAndMinutes', { hours, minutes });
}
