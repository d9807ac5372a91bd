import { z } from 'zod';

import { t } from '@/constants/text';
import {
  checkCoordinatePair,
  coordinateFields,
  lineSchema,
  nameSchema,
  optionalNameSchema,
  timeSchema,
} from '@/domain/validation';

export const WITNESS_POINT_KINDS = ['place', 'cart'] as const;
export const MAX_SLOT_COUNT = 50;

/** A weekly period within one day. `weekday` is 1 (Monday) to 7, and the times are `HH:mm`. */
export interface WitnessSlot {
  weekday: number;
  startTime: string;
  endTime: string;
  assignee: string;
}

export interface WitnessPoint {
  id: string;
  kind: (typeof WITNESS_POINT_KINDS)[number];
  name: string;
  placeText: string;
  lat: number | null;
  lng: number | null;
  slots: WitnessSlot[];
}

const slotSchema = z
  .object({
    weekday: z.int().min(1).max(7),
    startTime: timeSchema,
    endTime: timeSchema,
    assignee: optionalNameSchema,
  })
  .refine(({ startTime, endTime }) => endTime > startTime, {
    path: ['endTime'],
    error: t('witnessing.slots.endOrder'),
  });

export const witnessPointSchema = z
  .object({
    kind: z.enum(WITNESS_POINT_KINDS).default('place'),
    name: nameSchema,
    placeText: lineSchema,
    ...coordinateFields,
    slots: z
      .array(slotSchema)
      .max(MAX_SLOT_COUNT, t('witnessing.slots.limit', { max: MAX_SLOT_COUNT }))
      .default([]),
  })
  .superRefine(checkCoordinatePair);

export type WitnessPointInput = z.input<typeof witnessPointSchema>;

const FIRST_SLOT: WitnessSlot = { weekday: 6, startTime: '09:00', endTime: '11:00', assignee: '' };

/** Suggests the two hours after `previous`, or the next morning when those would pass midnight. */
export function suggestNextSlot(previous?: Pick<WitnessSlot, 'weekday' | 'endTime'>): WitnessSlot {
  if (!previous) return FIRST_SLOT;
  const { weekday, endTime: startTime } = previous;
  const endHour = Number(startTime.slice(0, 2)) + 2;
  if (endHour > 23) return { ...FIRST_SLOT, weekday: (weekday % 7) + 1 };
  return { weekday, startTime, endTime: String(endHour).padStart(2, '0') + startTime.slice(2), assignee: '' };
}
