import { getReminderTime, type NamedAssignment } from '@/domain/assignments';
import { addMonths, type Day, getMonthOf, listMonths, type LocalDateTime, type Month } from '@/domain/dates';
import type { ModuleName } from '@/domain/settings';
import type { ReturnVisit } from '@/domain/visits';

import type { MonthlyReminderKind, Reminder, ReminderKind } from './models';
import { listAvailableKinds } from './settings';

/** iOS keeps at most 64 pending notifications. */
export const MAX_REMINDER_COUNT = 60;

/** The day and time, in the month after the one that is reported. */
const MONTHLY_REMINDER_TIMES: Record<MonthlyReminderKind, string> = {
  report: '01T09:00',
  missingReports: '06T09:00',
  summary: '18T09:00',
};

export interface MonthProgress {
  month: Month;
  /** The user's own report. */
  isSubmitted: boolean;
  isClosed: boolean;
  hasMembers: boolean;
  hasMissingReports: boolean;
}

export interface ReminderRecords {
  returnVisits: Pick<ReturnVisit, 'id' | 'label' | 'addressText' | 'nextVisitAt'>[];
  assignments: Pick<NamedAssignment, 'id' | 'title' | 'memberName' | 'dueAt' | 'reminderMinutes' | 'done'>[];
  /** One item for each of `listReminderMonths(currentDateTime)`. */
  months: MonthProgress[];
}

interface PlanInput extends ReminderRecords {
  currentDateTime: LocalDateTime;
  onboardedDate: Day;
  modules: readonly ModuleName[];
  disabledKinds: readonly ReminderKind[];
}

/** Returns the reported months whose reminders fall in the current month and the three after it. */
export function listReminderMonths(currentDateTime: LocalDateTime): Month[] {
  const currentMonth = getMonthOf(currentDateTime);
  return listMonths(addMonths(currentMonth, -1), addMonths(currentMonth, 2));
}

function listAppointmentReminders({ returnVisits, assignments }: ReminderRecords): Reminder[] {
  const reminders: Reminder[] = [];
  for (const { id, label, addressText, nextVisitAt: remindAt } of returnVisits) {
    if (remindAt) reminders.push({ kind: 'visit', identifier: `visit:${id}`, remindAt, label, addressText });
  }
  for (const { id, title, memberName, dueAt, reminderMinutes, done } of assignments) {
    if (done || reminderMinutes === null) continue;
    const remindAt = getReminderTime(dueAt, reminderMinutes);
    reminders.push({
      kind: 'assignment',
      identifier: `assignment:${id}`,
      remindAt,
      title,
      memberName,
      dueAt,
    });
  }
  return reminders;
}

function listMonthlyReminders({ months, onboardedDate }: PlanInput): Reminder[] {
  return months.flatMap(({ month, isSubmitted, isClosed, hasMembers, hasMissingReports }) => {
    const kinds: MonthlyReminderKind[] = [];
    if (!isSubmitted && month >= getMonthOf(onboardedDate)) kinds.push('report');
    if (!isClosed && hasMissingReports) kinds.push('missingReports');
    if (!isClosed && hasMembers) kinds.push('summary');
    return kinds.map((kind) => ({
      kind,
      identifier: `${kind}:${month}`,
      remindAt: `${addMonths(month, 1)}-${MONTHLY_REMINDER_TIMES[kind]}`,
      month,
    }));
  });
}

function compareReminders(left: Reminder, right: Reminder): number {
  return left.remindAt + left.identifier < right.remindAt + right.identifier ? -1 : 1;
}

/**
 * Returns the reminders that should be scheduled, in time order: at most `MAX_REMINDER_COUNT`, plus an
 * `overflow` reminder when more remain. Monthly reminders are always included and the soonest appointments
 * fill the rest, so that many appointments cannot displace them while the app stays closed.
 */
export function planReminders(input: PlanInput): Reminder[] {
  const enabledKinds = new Set<string>(
    listAvailableKinds(input.modules).filter((kind) => !input.disabledKinds.includes(kind)),
  );
  const isPending = ({ kind, remindAt }: Reminder) =>
    enabledKinds.has(kind) && remindAt > input.currentDateTime;
  const monthlyReminders = listMonthlyReminders(input).filter(isPending);
  const appointmentReminders = listAppointmentReminders(input).filter(isPending).sort(compareReminders);
  const appointmentLimit = MAX_REMINDER_COUNT - monthlyReminders.length;
  const reminders = [...monthlyReminders, ...appointmentReminders.slice(0, appointmentLimit)];
  const firstOmitted = appointmentReminders.at(appointmentLimit);
  if (firstOmitted)
    reminders.push({ kind: 'overflow', identifier: 'overflow', remindAt: firstOmitted.remindAt });
  return reminders.sort(compareReminders);
}
