import type { Month } from '@/domain/dates';
import type { Role } from '@/domain/roles';

/** A month's sums over its entries, visits, typed totals, and the visits retained from erased people. */
export interface MonthCounts {
  month: Month;
  fieldMinutes: number;
  creditMinutes: number;
  placements: number;
  videos: number;
  studies: number;
  returnVisits: number;
  participated: boolean;
}

export interface MonthTotals extends MonthCounts {
  role: Role;
}

/** A value that applies from `month` until the next change. */
export interface MonthlyChange<Value> {
  month: Month;
  value: Value;
}

/** `changes` is in ascending order of month. */
export function getValueInMonth<Value>(
  changes: MonthlyChange<Value>[],
  month: Month,
  defaultValue: Value,
): Value {
  return changes.findLast((change) => change.month <= month)?.value ?? defaultValue;
}

const EMPTY_COUNTS = {
  fieldMinutes: 0,
  creditMinutes: 0,
  placements: 0,
  videos: 0,
  studies: 0,
  returnVisits: 0,
  participated: false,
};

/** Returns one item for each of `months`, with zeros where `counts` has none. */
export function buildMonthTotals(
  months: Month[],
  counts: MonthCounts[],
  roleChanges: MonthlyChange<Role>[],
): MonthTotals[] {
  const countsByMonth = new Map(counts.map((monthCounts) => [monthCounts.month, monthCounts]));
  return months.map((month) => ({
    month,
    role: getValueInMonth(roleChanges, month, 'publisher'),
    ...(countsByMonth.get(month) ?? EMPTY_COUNTS),
  }));
}
