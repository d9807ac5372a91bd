import { addMonths, getYearStartMonth, listMonths, type Month } from '@/domain/dates';
import { getValueInMonth, type MonthlyChange } from '@/domain/reports';
import type { Role } from '@/domain/roles';

import { getGoalStatus, type Goal, type GoalMetric } from './goal';
import type { GoalFields } from './goalInput';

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

function listServiceYearPresets(getRole: (month: Month) => Role, currentMonth: Month): GoalFields[] {
  const startMonth = getYearStartMonth(currentMonth);
  const preset: GoalFields = {
    metric: 'hours',
    period: 'year',
    target: 12 * REGULAR_MONTHLY_HOURS,
    startMonth,
    isRepeating: true,
  };
  const lastOtherRoleMonth = listMonths(startMonth, currentMonth).findLast(
    (month) => getRole(month) !== 'regular_pioneer',
  );
  if (!lastOtherRoleMonth) return [preset];
  return [preset, { ...preset, firstCountedMonth: addMonths(lastOtherRoleMonth, 1) }];
}

/** A monthly hours preset repeats only if the role continues into the next month. */
export function listGoalPresets(roleChanges: MonthlyChange<Role>[], currentMonth: Month): GoalFields[] {
  const getRole = (month: Month) => getValueInMonth(roleChanges, month, 'publisher');
  const role = getRole(currentMonth);
  const createMonthlyPreset = (metric: GoalMetric, target: number): GoalFields => ({
    metric,
    period: 'month',
    target,
    startMonth: currentMonth,
    isRepeating: metric !== 'hours' || getRole(addMonths(currentMonth, 1)) === role,
  });
  if (role === 'publisher') return PUBLISHER_TARGETS.map((entry) => createMonthlyPreset(...entry));
  const presets = MONTHLY_HOURS_BY_ROLE[role].map((target) => createMonthlyPreset('hours', target));
  return role === 'regular_pioneer'
    ? [...presets, ...listServiceYearPresets(getRole, currentMonth)]
    : presets;
}

/** Returns the open goal that makes `preset` redundant. */
export function findCoveringGoal(goals: Goal[], preset: GoalFields, currentMonth: Month): Goal | undefined {
  return goals.find(
    (goal) =>
      goal.metric === preset.metric &&
      goal.period === preset.period &&
      getGoalStatus(goal, currentMonth) !== 'ended',
  );
}
