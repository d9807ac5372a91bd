import type { Database } from '@/db/schema';
import { type Day, toDay } from '@/domain/dates';
import type { Platform } from '@/platform';
import type { Emitter } from '@/utils/emitter';

/** Groups of stored data. A write names those that it changes; a query names those that it reads. */
export const DATA_TOPICS = [
  'settings',
  'timer',
  'entries',
  'returnVisits',
  'visits',
  'reports',
  'goals',
  'badges',
  'members',
  'memberReports',
  'closedMonths',
  'assignments',
  'reminders',
  'bible',
  'biblePosition',
  'territories',
  'witnessing',
  'backup',
] as const;
export type DataTopic = (typeof DATA_TOPICS)[number];

/** The topics on which a month's totals depend. `reports` covers roles, typed totals and submissions. */
export const TOTALS_TOPICS: readonly DataTopic[] = ['entries', 'visits', 'reports'];

/** The first parameter of every service. */
export interface ServiceContext {
  database: Database;
  platform: Platform;
  changes: Emitter<readonly DataTopic[]>;
}

/**
 * Runs `write` in a transaction and, once that is durable, emits `topics`.
 * `write` must query through `transaction`: `context.database` would deadlock on the mutex.
 */
export async function commitChange<Result>(
  context: ServiceContext,
  topics: readonly DataTopic[],
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const result = await context.database.transaction().execute(write);
  context.changes.emit(topics);
  return result;
}

export function getToday({ platform }: ServiceContext): Day {
  return toDay(platform.clock.getCurrentTime());
}

/** Returns the current instant in ISO 8601, for audit stamps such as `createdAt`. */
export function getTimestamp({ platform }: ServiceContext): string {
  return platform.clock.getCurrentTime().toISOString();
}
