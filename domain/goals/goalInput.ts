import { z } from 'zod';

import { MAX_COUNT, MAX_MONTHLY_HOURS } from '@/constants/limits';
import { t } from '@/constants/text';
import { addMonths, type Month } from '@/domain/dates';
import { monthSchema, ValidationError } from '@/domain/validation';

import {
  getCountedRange,
  getPeriodStartMonth,
  getPeriodTarget,
  type Goal,
  GOAL_METRICS,
  PERIOD_MONTH_COUNTS,
  PERIOD_UNITS,
} from './goal';

const MAX_TARGET_HOURS = { month: MAX_MONTHLY_HOURS, year: 365 * 24 };

export const goalSchema = z
  .object({
    metric: z.enum(GOAL_METRICS),
    period: z.enum(PERIOD_UNITS),
    target: z
      .union([z.string(), z.number()])
      .refine((value) => /^\s*0*[1-9]\d*\s*$/.test(String(value)), t('goals.validation.target'))
      .transform(Number),
    startMonth: monthSchema,
    isRepeating: z.boolean().default(true),
  })
  .superRefine(({ metric, period, target }, context) => {
    const max = metric === 'hours' ? MAX_TARGET_HOURS[period] : MAX_COUNT;
    if (target <= max) return;
    const message = t(`goals.validation.tooHigh.${metric === 'hours' ? period : 'count'}`, { max });
    context.addIssue({ code: 'custom', path: ['target'], message });
  });

export type GoalInput = z.input<typeof goalSchema>;
export type GoalFields = z.output<typeof goalSchema> & Partial<Pick<Goal, 'firstCountedMonth'>>;

export function hasPastPeriods(goal: Goal, currentMonth: Month): boolean {
  return getPeriodStartMonth(goal, currentMonth) > goal.startMonth;
}

/** A partial first period has a proportional share of `target`. */
export function createGoal({ isRepeating, ...fields }: GoalFields): Omit<Goal, 'id'> {
  const { startMonth, endMonth, monthCount, isPartial } = getCountedRange(fields, fields.startMonth);
  const target = Math.ceil((fields.target * monthCount) / PERIOD_MONTH_COUNTS[fields.period]);
  return {
    ...fields,
    firstCountedMonth: isPartial ? startMonth : null,
    active: true,
    endMonth: isRepeating ? null : endMonth,
    previousTargets: isPartial ? [{ endMonth, target }] : [],
  };
}

/** A changed target applies from the current period on. Past periods fix the metric, period and start. */
export function updateGoal(goal: Goal, fields: GoalFields, currentMonth: Month): Goal {
  const changedField = (['metric', 'period', 'startMonth'] as const).find(
    (name) => fields[name] !== goal[name],
  );
  if (changedField) {
    if (hasPastPeriods(goal, currentMonth))
      throw new ValidationError(changedField, t('goals.validation.fixed'));
    return { ...createGoal(fields), id: goal.id };
  }
  const periodStartMonth = getPeriodStartMonth(goal, currentMonth);
  const range = getCountedRange(goal, periodStartMonth);
  const endMonth = fields.isRepeating ? null : range.endMonth;
  if (fields.target === getPeriodTarget(goal, periodStartMonth)) return { ...goal, endMonth };
  // A partial year's target is too low for the full years that follow it.
  if (range.isPartial)
    return { ...goal, endMonth, previousTargets: [{ endMonth: range.endMonth, target: fields.target }] };

  const lastPastMonth = addMonths(periodStartMonth, -1);
  const previousTargets = goal.previousTargets.filter((previous) => previous.endMonth < lastPastMonth);
  if (hasPastPeriods(goal, currentMonth))
    previousTargets.push({ endMonth: lastPastMonth, target: getPeriodTarget(goal, lastPastMonth) });
  return { ...goal, endMonth, target: fields.target, previousTargets };
}
