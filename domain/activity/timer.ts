import { z } from 'zod';

import { MAX_DAILY_MINUTES } from '@/constants/limits';
import { daySchema } from '@/domain/validation';

export const timerSchema = z.object({
  /** The day on which the timer was first started. Null when there is no timer. */
  date: daySchema.nullable().default(null),
  /** Null while paused. */
  resumedAtMs: z.number().nullable().default(null),
  accumulatedMs: z.number().default(0),
});

export type Timer = z.output<typeof timerSchema>;

export const IDLE_TIMER: Timer = timerSchema.parse({});

export function getElapsedMs({ resumedAtMs, accumulatedMs }: Timer, currentTimeMs: number): number {
  // The wall clock can be set backwards.
  return accumulatedMs + (resumedAtMs === null ? 0 : Math.max(0, currentTimeMs - resumedAtMs));
}

/** Rounds to the nearest minute within the range that an entry accepts. */
export function toEntryMinutes(elapsedMs: number): number {
  return Math.min(MAX_DAILY_MINUTES, Math.max(1, Math.round(elapsedMs / 60_000)));
}
