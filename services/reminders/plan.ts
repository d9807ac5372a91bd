import { reminderSettingsStore, selectReminderRecords } from '@/db/reminders';
import { generalSettings } from '@/db/settings';
import type { LocalDateTime } from '@/domain/dates';
import { planReminders, type Reminder, type ReminderSettings } from '@/domain/reminders';
import { commitChange, type DataTopic, type ServiceContext } from '@/services/context';
import { getDeviceTimeZone } from '@/utils/timeZone';

/** The topics on which the plan depends. */
export const REMINDER_TOPICS: readonly DataTopic[] = [
  'settings',
  'reminders',
  'returnVisits',
  'reports',
  'assignments',
  'members',
  'memberReports',
  'closedMonths',
];

export function getReminderSettings({ database }: ServiceContext): Promise<ReminderSettings> {
  return reminderSettingsStore.read(database);
}

export function updateReminderSettings(
  context: ServiceContext,
  changes: Partial<ReminderSettings>,
): Promise<void> {
  return commitChange(context, ['reminders'], (transaction) =>
    reminderSettingsStore.update(transaction, changes),
  );
}

/** Returns the reminders after `currentDateTime`, whether or not notifications are permitted. */
export async function getReminderPlan(
  { database, platform }: ServiceContext,
  currentDateTime: LocalDateTime = getDeviceTimeZone().toLocalDateTime(
    platform.clock.getCurrentTime().getTime(),
  ),
): Promise<Reminder[]> {
  const { onboardedDate, modules } = await generalSettings.read(database);
  if (onboardedDate === null) return [];
  const { disabledKinds } = await reminderSettingsStore.read(database);
  const records = await selectReminderRecords(database, currentDateTime);
  return planReminders({ ...records, currentDateTime, onboardedDate, modules, disabledKinds });
}
