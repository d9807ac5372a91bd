import { z } from 'zod';

import { MAX_DAILY_MINUTES } from '@/constants/limits';
import { t } from '@/constants/text';
import { type Day, formatDuration } from '@/domain/dates';
import {
  countSchema,
  createIntegerSchema,
  daySchema,
  noteSchema,
  ValidationError,
} from '@/domain/validation';

export const ENTRY_KINDS = ['field', 'credit'] as const;

export interface ActivityEntry {
  id: string;
  date: Day;
  kind: (typeof ENTRY_KINDS)[number];
  minutes: number;
  placements: number;
  videos: number;
  note: string;
  createdAt: string;
  updatedAt: string;
}

export const entrySchema = z
  .object({
    date: daySchema,
    kind: z.enum(ENTRY_KINDS).default('field'),
    hours: createIntegerSchema(0, MAX_DAILY_MINUTES / 60).prefault(0),
    minutes: createIntegerSchema(0, MAX_DAILY_MINUTES).prefault(0),
    placements: countSchema,
    videos: countSchema,
    note: noteSchema,
    /** The people visited during the entry. */
    returnVisitIds: z.array(z.string()).default([]),
  })
  .transform(({ hours, minutes, ...fields }) => ({ ...fields, minutes: hours * 60 + minutes }))
  .superRefine(({ minutes }, context) => {
    if (minutes >= 1 && minutes <= MAX_DAILY_MINUTES) return;
    context.addIssue({ code: 'custom', path: ['minutes'], message: t('activity.errors.duration') });
  });

export type EntryInput = z.input<typeof entrySchema>;

export function assertNotFuture(date: Day, currentDate: Day): void {
  if (date > currentDate) throw new ValidationError('date', t('common.validation.futureDate'));
}

/** `otherMinutes` is the day's total without the entry being saved. */
export function assertWithinDailyLimit(minutes: number, otherMinutes: number): void {
  if (minutes + otherMinutes <= MAX_DAILY_MINUTES) return;
  throw new ValidationError(
    'minutes',
    t('activity.errors.dailyLimit', {
      logged: formatDuration(otherMinutes),
      remaining: formatDuration(MAX_DAILY_MINUTES - otherMinutes),
    }),
  );
}
