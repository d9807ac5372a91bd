import type { LocalDateTime, Month } from '@/domain/dates';

export const REMINDER_KINDS = ['visit', 'report', 'assignment', 'missingReports', 'summary'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];
export type MonthlyReminderKind = Exclude<ReminderKind, 'visit' | 'assignment'>;

export type Reminder = {
  /** `<kind>:<record id or month>`. It is also the identifier of the system's notification. */
  identifier: string;
  remindAt: LocalDateTime;
} & (
  | { kind: 'visit'; label: string; addressText: string }
  | { kind: 'assignment'; title: string; memberName: string; dueAt: LocalDateTime }
  | { kind: MonthlyReminderKind; month: Month }
  /** Replaces the reminders that exceed the limit, at the time of the first of them. */
  | { kind: 'overflow' }
);

export function parseReminderIdentifier(identifier: string): { kind: string; targetId: string } {
  const [kind] = identifier.split(':');
  return { kind, targetId: identifier.slice(kind.length + 1) };
}

/** Returns whether `nextPlan` has a visit or assignment reminder that was added or moved since `previousPlan`. */
export function hasNewAppointment(previousPlan: Reminder[], nextPlan: Reminder[]): boolean {
  const previousTimes = new Map(previousPlan.map(({ identifier, remindAt }) => [identifier, remindAt]));
  // A reminder that was only beyond the limit is not new.
  const overflowTime = previousPlan.find(({ kind }) => kind === 'overflow')?.remindAt;
  return nextPlan.some(
    ({ kind, identifier, remindAt }) =>
      (kind === 'visit' || kind === 'assignment') &&
      previousTimes.get(identifier) !== remindAt &&
      (overflowTime === undefined || remindAt < overflowTime),
  );
}
