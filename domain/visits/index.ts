import { z } from 'zod';

import { type Day, getDayOf, getTimeOf, type LocalDateTime } from '@/domain/dates';
import {
  checkCoordinatePair,
  coordinateFields,
  daySchema,
  lineSchema,
  nameSchema,
  noteSchema,
  timeSchema,
} from '@/domain/validation';

/** A person whom the user calls on. */
export interface ReturnVisit {
  id: string;
  label: string;
  description: string;
  addressText: string;
  lat: number | null;
  lng: number | null;
  topic: string;
  isStudy: boolean;
  nextVisitAt: LocalDateTime | null;
  createdAt: string;
}

export const VISIT_OUTCOMES = ['visited', 'not_at_home'] as const;

/** One call on a person. */
export interface Visit {
  id: string;
  returnVisitId: string;
  date: Day;
  outcome: (typeof VISIT_OUTCOMES)[number];
  isStudy: boolean;
  note: string;
  entryId: string | null;
}

const DEFAULT_VISIT_TIME = '09:00';

const nextVisitFields = {
  nextVisitDate: daySchema.nullable().default(null),
  nextVisitTime: timeSchema.default(DEFAULT_VISIT_TIME),
};

export const returnVisitSchema = z
  .object({
    label: nameSchema,
    description: noteSchema,
    addressText: lineSchema,
    topic: lineSchema,
    isStudy: z.boolean().default(false),
    ...coordinateFields,
    ...nextVisitFields,
  })
  .superRefine(checkCoordinatePair);

export type ReturnVisitInput = z.input<typeof returnVisitSchema>;

export const visitSchema = z.object({
  date: daySchema,
  outcome: z.enum(VISIT_OUTCOMES).default('visited'),
  note: noteSchema,
  /** When present, replaces the person's next visit. */
  nextVisit: z.object(nextVisitFields).optional(),
});

export type VisitInput = z.input<typeof visitSchema>;

interface NextVisitFields {
  nextVisitDate: Day | null;
  nextVisitTime: string;
}

export function toNextVisitAt({ nextVisitDate, nextVisitTime }: NextVisitFields): LocalDateTime | null {
  return nextVisitDate && `${nextVisitDate}T${nextVisitTime}`;
}

export function toNextVisitFields(nextVisitAt: LocalDateTime | null): NextVisitFields {
  return {
    nextVisitDate: nextVisitAt && getDayOf(nextVisitAt),
    nextVisitTime: nextVisitAt ? getTimeOf(nextVisitAt) : DEFAULT_VISIT_TIME,
  };
}

/** Only meeting the person, on or after the appointment's day, fulfils it. */
export function isAppointmentFulfilled(
  nextVisitAt: LocalDateTime,
  visit: Pick<Visit, 'date' | 'outcome'> | undefined,
): boolean {
  return visit?.outcome === 'visited' && getDayOf(nextVisitAt) <= visit.date;
}

/** The appointments that visits cleared, latest first, so that correcting a visit can restore one. */
export const fulfilledAppointmentsSchema = z.object({
  appointments: z.array(z.object({ returnVisitId: z.string(), nextVisitAt: z.string() })).default([]),
});

/** Returns the list section of an appointment: `none`, `overdue`, or its day. */
export function getNextVisitGroup(
  nextVisitAt: LocalDateTime | null,
  currentDate: Day,
): 'none' | 'overdue' | Day {
  if (nextVisitAt === null) return 'none';
  return nextVisitAt < currentDate ? 'overdue' : getDayOf(nextVisitAt);
}
