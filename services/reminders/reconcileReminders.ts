import { getDayOf } from '@/domain/dates';
import { formatReminder, type Reminder } from '@/domain/reminders';
import type { NotificationPermission, ScheduledNotification } from '@/platform/notifications';
import type { ServiceContext } from '@/services/context';
import { getDeviceTimeZone, type TimeZone } from '@/utils/timeZone';

import { getReminderPlan, getReminderSettings } from './plan';

/** Without the exact-alarm permission, Android delivers a notification up to an hour after its time. */
const MAX_DELIVERY_DELAY_MS = 3_600_000;

export interface Reconciliation {
  plan: Reminder[];
  permission: NotificationPermission;
  timeZoneName: string;
}

export function isDatabaseOpen({ database }: ServiceContext): Promise<boolean> {
  return database
    .connection()
    .execute(async () => true)
    .catch(() => false);
}

async function buildNotifications(
  context: ServiceContext,
  plan: Reminder[],
  timeZone: TimeZone,
): Promise<ScheduledNotification[]> {
  const { areNamesShown } = await getReminderSettings(context);
  return plan.map((reminder) => ({
    identifier: reminder.identifier,
    ...formatReminder(reminder, { areNamesShown, currentDate: getDayOf(reminder.remindAt) }),
    triggerTimeMs: timeZone.toTimeMs(reminder.remindAt),
  }));
}

function includesNotification(
  notifications: ScheduledNotification[],
  { identifier, title, body, triggerTimeMs }: ScheduledNotification,
): boolean {
  const match = notifications.find((notification) => notification.identifier === identifier);
  return match?.title === title && match.body === body && match.triggerTimeMs === triggerTimeMs;
}

/** Returns the notifications that are due, that the system has yet to deliver, and whose records are unchanged. */
async function listDelayedNotifications(
  context: ServiceContext,
  scheduledNotifications: ScheduledNotification[],
  timeZone: TimeZone,
  currentTimeMs: number,
): Promise<ScheduledNotification[]> {
  const dueNotifications = scheduledNotifications.filter(
    ({ triggerTimeMs }) =>
      triggerTimeMs <= currentTimeMs && currentTimeMs - triggerTimeMs <= MAX_DELIVERY_DELAY_MS,
  );
  if (dueNotifications.length === 0) return [];
  const earliestTimeMs = Math.min(...dueNotifications.map(({ triggerTimeMs }) => triggerTimeMs));
  const earlierPlan = await getReminderPlan(context, timeZone.toLocalDateTime(earliestTimeMs - 1));
  const validNotifications = await buildNotifications(context, earlierPlan, timeZone);
  return dueNotifications.filter((notification) => includesNotification(validNotifications, notification));
}

/** Schedules every notification that it can, then throws the first error. */
async function scheduleNotifications(
  context: ServiceContext,
  notifications: ScheduledNotification[],
  timeZone: TimeZone,
): Promise<void> {
  const { schedule, cancel } = context.platform.notifications;
  const errors: unknown[] = [];
  for (const notification of notifications) {
    // Deleting all data closes the database and then clears the notifications. A call that was in flight
    // can complete after that, so it is reverted.
    if (!(await isDatabaseOpen(context))) return;
    await schedule(notification, timeZone.toLocalDateTime(notification.triggerTimeMs)).catch((error) =>
      errors.push(error),
    );
    if (!(await isDatabaseOpen(context))) return cancel(notification.identifier);
  }
  if (errors.length > 0) throw errors[0];
}

/**
 * Makes the system's notifications equal the plan, or empty without the permission. It changes only what
 * differs, unless `shouldRescheduleAll`. Calls must not overlap: `startReminderScheduler` serializes them.
 */
export async function reconcileReminders(
  context: ServiceContext,
  { shouldRescheduleAll = false } = {},
): Promise<Reconciliation> {
  const { clock, notifications } = context.platform;
  const timeZone = getDeviceTimeZone();
  const permission = await notifications.getPermission();
  const scheduledNotifications = await notifications.listScheduled();
  const currentTimeMs = clock.getCurrentTime().getTime();
  const plan = await getReminderPlan(context, timeZone.toLocalDateTime(currentTimeMs));
  const expectedNotifications = (
    await buildNotifications(context, permission === 'granted' ? plan : [], timeZone)
  ).filter(({ triggerTimeMs }) => triggerTimeMs > currentTimeMs);
  const delayedNotifications = await listDelayedNotifications(
    context,
    scheduledNotifications,
    timeZone,
    currentTimeMs,
  );

  // Cancelling first keeps the count under the system's limit.
  const retainedIdentifiers = new Set(
    [...expectedNotifications, ...delayedNotifications].map(({ identifier }) => identifier),
  );
  for (const { identifier } of scheduledNotifications)
    if (!retainedIdentifiers.has(identifier)) await notifications.cancel(identifier);
  await scheduleNotifications(
    context,
    expectedNotifications.filter(
      (notification) => shouldRescheduleAll || !includesNotification(scheduledNotifications, notification),
    ),
    timeZone,
  );
  return { plan, permission, timeZoneName: timeZone.name };
}
