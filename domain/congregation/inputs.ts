import { z } from 'zod';

import { MAX_MONTHLY_HOURS } from '@/constants/limits';
import { t } from '@/constants/text';
import { ROLES } from '@/domain/roles';
import { createIntegerSchema, monthSchema, nameSchema, optionalNameSchema } from '@/domain/validation';

export const MAX_MONTHLY_STUDIES = 99;

export const memberSchema = z
  .object({
    displayName: nameSchema,
    group: optionalNameSchema,
    role: z.enum(ROLES).default('publisher'),
    membershipStartMonth: monthSchema,
    membershipEndMonth: monthSchema.nullable().default(null),
    absentMonths: z.array(monthSchema).optional(),
  })
  .refine(
    (member) =>
      member.membershipEndMonth === null || member.membershipEndMonth >= member.membershipStartMonth,
    { path: ['membershipEndMonth'], error: t('congregation.errors.endBeforeStart') },
  );

export type MemberInput = z.input<typeof memberSchema>;

/** `membershipStartMonth` defaults to the reporting month. */
export type NewMemberInput = Partial<MemberInput> & Pick<MemberInput, 'displayName'>;

export const groupSchema = z.object({ name: nameSchema });
export type GroupInput = z.input<typeof groupSchema>;

/** Empty text becomes null: hours that were not reported differ from 0 hours. */
const optionalHoursSchema = z
  .union([z.string(), z.number(), z.null()])
  .transform((value) => (String(value ?? '').trim() === '' ? null : value))
  .pipe(createIntegerSchema(0, MAX_MONTHLY_HOURS).nullable())
  .prefault(null);

export const memberReportSchema = z
  .object({
    memberId: z.string(),
    month: monthSchema,
    participated: z.boolean().default(true),
    studies: createIntegerSchema(0, MAX_MONTHLY_STUDIES).prefault(0),
    hours: optionalHoursSchema,
    creditHours: optionalHoursSchema,
    /** The role in `month` only. Defaults to that of the report being replaced, then to the member's. */
    role: z.enum(ROLES).optional(),
  })
  .refine((report) => report.participated || !(report.studies || report.hours), {
    path: ['participated'],
    error: t('congregation.errors.figuresWithoutParticipation'),
  });

export type MemberReportInput = z.input<typeof memberReportSchema>;
export type MemberReportFields = z.output<typeof memberReportSchema>;
