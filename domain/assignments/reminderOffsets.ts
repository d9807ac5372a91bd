import { t } from '@/constants/text';
import type { LocalDateTime } from '@/domain/dates';

export const OFFSET_UNITS = ['minutes', 'hours', 'days'] as const;
export type OffsetUnit = (typeof OFFSET_UNITS)[number];

export const MINUTES_BY_UNIT: Record<OffsetUnit, number> = { minutes: 1, hours: 60, days: 1440 };

/** Subtracts on the local clock, so an offset in days keeps the clock time across a daylight-saving change. */
export function getReminderTime(dueAt: LocalDateTime, reminderMinutes: number): LocalDateTime {
  return new Date(Date.parse(`${dueAt}:00Z`) - reminderMinutes * 60_000).toISOString().slice(0, 16);
}

/** Returns `reminderMinutes` in the largest unit that divides it. */
export function splitReminderOffset(reminderMinutes: number): { count: number; unit: OffsetUnit } {
  const unit = OFFSET_UNITS.findLast((name) => reminderMinutes % MINUTES_BY_UNIT[name] === 0) ?? 'minutes';
  return { count: reminderMinutes / MINUTES_BY_UNIT[unit], unit };
}

export function formatReminderOffset(reminderMinutes: number | null): string {
  if (reminderMinutes === null) return t('assignments.reminder.none');
  if (reminderMinutes === 0) return t('assignments.reminder.atTime');
  const { count, unit } = splitReminderOffset(reminderMinutes);
  return t(`assignments.reminder.${unit}`, { count });
}
