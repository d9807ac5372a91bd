import { z } from 'zod';

import { MAX_COUNT, MAX_MONTHLY_HOURS } from '@/constants/limits';
import { t } from '@/constants/text';
import { addMonths, type Month } from '@/domain/dates';
import { monthSchema, ValidationError } from '@/domain/validation';

import {
  getPeriodEndMonth,
  getPeriodStartMonth,
  getPeriodTarget,
  type Goal,
  GOAL_METRICS,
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
    /** Replaces `target` in the first period of a new goal, for a pioneer who starts mid-year. */
    firstPeriodTarget: z.int().positive().optional(),
  })
  .superRefine(({ metric, period, target }, context) => {
    const max = metric === 'hours' ? MAX_TARGET_HOURS[period] : MAX_COUNT;
    if (target <= max) return;
    const message = t(`goals.validation.tooHigh.${metric === 'hours' ? period : 'count'}`, { max });
    context.addIssue({ code: 'custom', path: ['target'], message });
  });

export type GoalInput = z.input<typeof goalSchema>;
type GoalFields = z.output<typeof goalSchema>;

export function hasPastPeriods(goal: Goal, currentMonth: Month): boolean {
  return getPeriodStartMonth(goal, currentMonth) > goal.startMonth;
}

export function createGoal(id: string, { isRepeating, firstPeriodTarget, ...fields }: GoalFields): Goal {
  const endMonth = getPeriodEndMonth(fields.period, fields.startMonth);
  return {
    ...fields,
    id,
    active: true,
    endMonth: isRepeating ? null : endMonth,
    previousTargets: firstPeriodTarget ? [{ endMonth, target: firstPeriodTarget }] : [],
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
    return createGoal(goal.id, fields);
  }
  const periodStartMonth = getPeriodStartMonth(goal, currentMonth);
  const endMonth = fields.isRepeating ? null : getPeriodEndMonth(goal.period, periodStartMonth);
  if (fields.target === getPeriodTarget(goal, periodStartMonth)) return { ...goal, endMonth };

  const lastPastMonth = addMonths(periodStartMonth, -1);
  const previousTargets = goal.previousTargets.filter((previous) => previous.endMonth < lastPastMonth);
  if (hasPastPeriods(goal, currentMonth))
    previousTargets.push({ endMonth: lastPastMonth, target: getPeriodTarget(goal, lastPastMonth) });
  return { ...goal, endMonth, target: fields.target, previousTargets };
}
