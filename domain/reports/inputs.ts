import { z } from 'zod';

import { MAX_MONTHLY_HOURS } from '@/constants/limits';
import { ROLES } from '@/domain/roles';
import { countSchema, createIntegerSchema, monthSchema, noteSchema } from '@/domain/validation';

const hoursSchema = createIntegerSchema(0, MAX_MONTHLY_HOURS).prefault(0);
const minutesSchema = createIntegerSchema(0, 59).prefault(0);

/** Totals typed in for a month. They add to its entries and belong to no day. */
export const manualTotalsSchema = z.object({
  hours: hoursSchema,
  minutes: minutesSchema,
  creditHours: hoursSchema,
  studies: countSchema,
  returnVisits: countSchema,
  placements: countSchema,
  videos: countSchema,
});

export type ManualTotals = z.output<typeof manualTotalsSchema>;
export type ManualTotalsInput = z.input<typeof manualTotalsSchema>;

export const commentSchema = z.object({ comment: noteSchema });
export type CommentInput = z.input<typeof commentSchema>;

export const ROLE_SCOPES = ['onward', 'month'] as const;
export const roleChangeSchema = z.object({
  role: z.enum(ROLES),
  month: monthSchema,
  scope: z.enum(ROLE_SCOPES).default('onward'),
});
export type RoleChangeInput = z.input<typeof roleChangeSchema>;
