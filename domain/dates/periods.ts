import { addMonths, type Day, getDayOfMonth, getMonthNumber, getMonthOf, type Month } from './calendar';

/** The last day of a month on which the previous month can still be reported. */
export const REPORT_DEADLINE_DAY = 20;
export const SERVICE_YEAR_START_MONTH_NUMBER = 9;

export function getReportingMonth(currentDate: Day): Month {
  return addMonths(getMonthOf(currentDate), getDayOfMonth(currentDate) <= REPORT_DEADLINE_DAY ? -1 : 0);
}

/** Returns the first month of the year that contains `month` and starts in `startMonthNumber`. */
export function getYearStartMonth(month: Month, startMonthNumber = SERVICE_YEAR_START_MONTH_NUMBER): Month {
  return addMonths(month, -((getMonthNumber(month) - startMonthNumber + 12) % 12));
}
