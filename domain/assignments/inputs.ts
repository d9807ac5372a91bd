import { z } from 'zod';

import { t } from '@/constants/text';
import { getTimeOf } from '@/domain/dates';
import { daySchema, nameSchema, timeSchema } from '@/domain/validation';
import { normalizeText } from '@/utils/text';

import type { Assignment } from './assignments';
import { MINUTES_BY_UNIT } from './reminderOffsets';

const MAX_REMINDER_DAYS = 60;
const MAX_RECENT_TITLE_COUNT = 6;
const DEFAULT_TIME = '19:00';

const reminderMessage = t('assignments.validation.reminder', { max: MAX_REMINDER_DAYS });

export const reminderMinutesSchema = z
  .int(reminderMessage)
  .min(0, reminderMessage)
  .max(MAX_REMINDER_DAYS * MINUTES_BY_UNIT.days, reminderMessage);

export const assignmentSchema = z
  .object({
    title: nameSchema,
    memberId: z.string().min(1, t('assignments.validation.member')),
    assistantId: z.string().nullable().default(null),
    /** Required. A form holds null until a date is chosen. */
    date: z.string().nullable().pipe(daySchema),
    time: timeSchema,
    reminderMinutes: reminderMinutesSchema.nullable(),
  })
  .refine(({ memberId, assistantId }) => memberId !== assistantId, {
    path: ['assistantId'],
    error: t('assignments.validation.sameAssistant'),
  });

export type AssignmentInput = z.input<typeof assignmentSchema>;

export interface AssignmentSuggestions extends Pick<AssignmentInput, 'time' | 'reminderMinutes'> {
  titles: string[];
}

/** Returns the values that a new assignment is likely to repeat. `recentAssignments` is newest first. */
export function buildAssignmentSuggestions(
  recentAssignments: readonly Pick<Assignment, 'title' | 'dueAt' | 'reminderMinutes'>[],
): AssignmentSuggestions {
  const titlesByKey = new Map<string, string>();
  for (const { title } of recentAssignments) {
    const key = normalizeText(title);
    if (!titlesByKey.has(key)) titlesByKey.set(key, title);
  }
  const latest = recentAssignments.at(0);
  return {
    titles: [...titlesByKey.values()].slice(0, MAX_RECENT_TITLE_COUNT),
    time: latest ? getTimeOf(latest.dueAt) : DEFAULT_TIME,
    reminderMinutes: latest?.reminderMinutes ?? MINUTES_BY_UNIT.days,
  };
}
