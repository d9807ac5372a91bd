import { z } from 'zod';

import { MAX_DAILY_MINUTES } from '@/constants/limits';
import { t } from '@/constants/text';
import { type Day, getWeekday, toDayIndex } from '@/domain/dates';
import { daySchema } from '@/domain/validation';

export interface AwayPeriod {
  id: string;
  startDate: Day;
  /** Inclusive. */
  endDate: Day;
}

export interface Schedule {
  /** Seven values, Monday first. */
  plannedMinutes: number[];
  awayPeriods: AwayPeriod[];
}

export const weeklyPlanSchema = z.object({
  plannedMinutes: z.array(z.int().min(0).max(MAX_DAILY_MINUTES)).length(7),
});
export type WeeklyPlanInput = z.input<typeof weeklyPlanSchema>;

export const goalSettingsSchema = z.object({
  plannedMinutes: weeklyPlanSchema.shape.plannedMinutes.default([0, 0, 0, 0, 0, 0, 0]),
  homeGoalId: z.string().nullable().default(null),
});

export const awayPeriodSchema = z
  .object({ startDate: daySchema, endDate: daySchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: t('goals.validation.awayOrder'),
  });
export type AwayPeriodInput = z.input<typeof awayPeriodSchema>;

export function sumPlannedMinutes({ plannedMinutes }: WeeklyPlanInput): number {
  return plannedMinutes.reduce((sum, minutes) => sum + minutes);
}

/** Returns one item per day from `firstDay` through `lastDay`. A day away has no planned minutes. */
export function listScheduledDays(schedule: Schedule, firstDay: Day, lastDay: Day) {
  const firstIndex = toDayIndex(firstDay);
  const firstWeekdayIndex = getWeekday(firstDay) - 1;
  const awayRanges = schedule.awayPeriods.map(({ startDate, endDate }) => ({
    startOffset: toDayIndex(startDate) - firstIndex,
    endOffset: toDayIndex(endDate) - firstIndex,
  }));
  return Array.from({ length: toDayIndex(lastDay) - firstIndex + 1 }, (_, offset) => {
    const isAway = awayRanges.some((range) => range.startOffset <= offset && offset <= range.endOffset);
    return { isAway, plannedMinutes: isAway ? 0 : schedule.plannedMinutes[(firstWeekdayIndex + offset) % 7] };
  });
}
