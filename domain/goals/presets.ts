import { getYearStartMonth, type Month, toMonthIndex } from '@/domain/dates';
import type { MonthTotals } from '@/domain/reports';
import type { Role } from '@/domain/roles';

import type { GoalDefinition, GoalMetric } from './goal';

const REGULAR_MONTHLY_HOURS = 50;

const MONTHLY_HOURS_BY_ROLE: Record<Role, number[]> = {
  publisher: [],
  auxiliary_pioneer: [15, 30],
  regular_pioneer: [REGULAR_MONTHLY_HOURS],
  special_pioneer: [100],
};

const PUBLISHER_TARGETS: [GoalMetric, number][] = [
  ['return_visits', 4],
  ['studies', 1],
  ['placements', 5],
];

export interface GoalPreset extends Pick<GoalDefinition, 'metric' | 'period' | 'target' | 'startMonth'> {
  firstPeriodTarget?: number;
}

function listServiceYearPresets(roleStartMonth: Month, currentMonth: Month): GoalPreset[] {
  const startMonth = getYearStartMonth(currentMonth);
  const preset: GoalPreset = {
    metric: 'hours',
    period: 'year',
    target: 12 * REGULAR_MONTHLY_HOURS,
    startMonth,
  };
  if (roleStartMonth <= startMonth) return [preset];
  const monthCount = 12 - (toMonthIndex(roleStartMonth) - toMonthIndex(startMonth));
  return [preset, { ...preset, firstPeriodTarget: monthCount * REGULAR_MONTHLY_HOURS }];
}

/** `monthlyRoles` is consecutive months that end with the current one. */
export function listGoalPresets(monthlyRoles: Pick<MonthTotals, 'month' | 'role'>[]): GoalPreset[] {
  const { month: currentMonth, role } = monthlyRoles.at(-1)!;
  const createMonthlyPreset = (metric: GoalMetric, target: number): GoalPreset => ({
    metric,
    period: 'month',
    target,
    startMonth: currentMonth,
  });
  if (role === 'publisher') return PUBLISHER_TARGETS.map((entry) => createMonthlyPreset(...entry));
  const presets = MONTHLY_HOURS_BY_ROLE[role].map((target) => createMonthlyPreset('hours', target));
  if (role !== 'regular_pioneer') return presets;
  const roleStartIndex = monthlyRoles.findLastIndex((other) => other.role !== role) + 1;
  return [...presets, ...listServiceYearPresets(monthlyRoles[roleStartIndex].month, currentMonth)];
}
