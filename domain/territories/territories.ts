import { z } from 'zod';

import { t } from '@/constants/text';
import type { Day } from '@/domain/dates';
import { daySchema, noteSchema, optionalNameSchema } from '@/domain/validation';

export const TERRITORY_STATUSES = ['available', 'checked_out', 'completed'] as const;
export type TerritoryStatus = (typeof TERRITORY_STATUSES)[number];

export const TERRITORY_DATE_FIELDS = ['checkedOutAt', 'checkedInAt', 'lastWorkedAt'] as const;

const MAX_TERRITORY_NUMBER_LENGTH = 20;

/** The status, and the dates of the latest check-out. */
export interface TerritoryProgress {
  status: TerritoryStatus;
  checkedOutAt: Day | null;
  checkedInAt: Day | null;
  lastWorkedAt: Day | null;
}

export interface Territory extends TerritoryProgress {
  id: string;
  /** Text, because congregations also use numbers such as "B-12". */
  number: string;
  name: string;
  notes: string;
}

export function createTerritorySchema(currentDate: Day) {
  const pastDaySchema = daySchema
    .refine((day) => day <= currentDate, t('common.validation.futureDate'))
    .nullable()
    .default(null);
  return z
    .object({
      number: z
        .string()
        .trim()
        .min(1, t('common.validation.required'))
        .max(
          MAX_TERRITORY_NUMBER_LENGTH,
          t('common.validation.tooLong', { max: MAX_TERRITORY_NUMBER_LENGTH }),
        ),
      name: optionalNameSchema,
      notes: noteSchema,
      status: z.enum(TERRITORY_STATUSES).default('available'),
      checkedOutAt: pastDaySchema,
      checkedInAt: pastDaySchema,
      lastWorkedAt: pastDaySchema,
    })
    .refine(({ status, checkedOutAt }) => status !== 'checked_out' || checkedOutAt !== null, {
      path: ['checkedOutAt'],
      error: t('territories.validation.checkOutDateRequired'),
    })
    .refine(({ status, checkedInAt }) => status !== 'checked_out' || checkedInAt === null, {
      path: ['checkedInAt'],
      error: t('territories.validation.stillCheckedOut'),
    })
    .refine(({ status, lastWorkedAt }) => status !== 'completed' || lastWorkedAt !== null, {
      path: ['lastWorkedAt'],
      error: t('territories.validation.completionDateRequired'),
    })
    .refine(({ checkedOutAt, checkedInAt }) => !checkedOutAt || !checkedInAt || checkedOutAt <= checkedInAt, {
      path: ['checkedInAt'],
      error: t('territories.validation.checkInOrder'),
    });
}

export type TerritoryInput = z.input<ReturnType<typeof createTerritorySchema>>;

/** Returns the progress after a check-out or a check-in. Only completing a territory counts as working it. */
export function applyStatusChange(
  { checkedOutAt, lastWorkedAt }: TerritoryProgress,
  status: TerritoryStatus,
  currentDate: Day,
): TerritoryProgress {
  if (status === 'checked_out') return { status, checkedOutAt: currentDate, checkedInAt: null, lastWorkedAt };
  // After a change of time zone, currentDate can precede checkedOutAt.
  const checkedInAt = checkedOutAt && checkedOutAt > currentDate ? checkedOutAt : currentDate;
  return {
    status,
    checkedOutAt,
    checkedInAt,
    lastWorkedAt: status === 'completed' ? checkedInAt : lastWorkedAt,
  };
}
