import {
  getMonthNumber,
  getYearStartMonth,
  type Month,
  SERVICE_YEAR_START_MONTH_NUMBER,
} from '@/domain/dates';
import { isFullTimeRole, type Role } from '@/domain/roles';

import type { MonthlyChange } from './monthTotals';

const CREDIT_CAP_MINUTES = 55 * 60;

interface MonthTime {
  month: Month;
  role: Role;
  fieldMinutes: number;
  creditMinutes: number;
  isCarryOverEnabled: boolean;
}

export interface ReportedTime {
  month: Month;
  hours: number;
  remainderMinutes: number;
  carriedInMinutes: number;
  carriedOutMinutes: number;
  countedCreditMinutes: number;
}

/** Returns the credit minutes that count toward a goal. Special pioneers have no cap. */
export function calculateCountedCredit({
  role,
  fieldMinutes,
  creditMinutes,
}: Pick<MonthTime, 'role' | 'fieldMinutes' | 'creditMinutes'>): number {
  if (role === 'special_pioneer') return creditMinutes;
  return Math.min(creditMinutes, Math.max(0, CREDIT_CAP_MINUTES - fieldMinutes));
}

/** False for the last month of a regular or special pioneer's service year. */
export function canCarryOut({ month, role }: Pick<MonthTime, 'month' | 'role'>): boolean {
  return !isFullTimeRole(role) || getMonthNumber(month) !== SERVICE_YEAR_START_MONTH_NUMBER - 1;
}

/** `monthlyTotals` must be consecutive months. `initialCarriedMinutes` is carried into the first. */
export function calculateMonthReports(monthlyTotals: MonthTime[], initialCarriedMinutes = 0): ReportedTime[] {
  let carriedOutMinutes = initialCarriedMinutes;
  return monthlyTotals.map((totals) => {
    const carriedInMinutes = carriedOutMinutes;
    const availableMinutes = totals.fieldMinutes + carriedInMinutes;
    const remainderMinutes = availableMinutes % 60;
    carriedOutMinutes = totals.isCarryOverEnabled && canCarryOut(totals) ? remainderMinutes : 0;
    return {
      month: totals.month,
      hours: Math.floor(availableMinutes / 60),
      remainderMinutes,
      carriedInMinutes,
      carriedOutMinutes,
      countedCreditMinutes: calculateCountedCredit(totals),
    };
  });
}

/** Returns the first month of the unbroken run of carrying that reaches `month`, or `month` if there is none. */
export function getCarryStartMonth(
  carryOverChanges: MonthlyChange<0 | 1>[],
  roleChanges: MonthlyChange<Role>[],
  month: Month,
): Month {
  const earlierChanges = carryOverChanges.filter((change) => change.month < month);
  let startMonth =
    earlierChanges[earlierChanges.findLastIndex((change) => change.value === 0) + 1]?.month ?? month;
  // The run also restarts at the last service year that began after a month of a full-time role.
  const earlierRoles = roleChanges.filter((change) => change.month < month);
  for (const [index, change] of earlierRoles.entries()) {
    const yearStartMonth = getYearStartMonth(earlierRoles[index + 1]?.month ?? month);
    if (isFullTimeRole(change.value) && yearStartMonth > change.month && yearStartMonth > startMonth)
      startMonth = yearStartMonth;
  }
  return startMonth;
}
