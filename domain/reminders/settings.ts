import { z } from 'zod';

import type { ModuleName } from '@/domain/settings';

import { REMINDER_KINDS, type ReminderKind } from './models';

export const reminderSettingsSchema = z.object({
  disabledKinds: z.array(z.enum(REMINDER_KINDS)).default([]),
  /** The system stores and shows notifications outside the encrypted database and the lock. */
  areNamesShown: z.boolean().default(false),
});

export type ReminderSettings = z.output<typeof reminderSettingsSchema>;

export const permissionHistorySchema = z.object({
  hasRequestedPermission: z.boolean().default(false),
  isBannerDismissed: z.boolean().default(false),
});

const MODULES_BY_KIND: Record<ReminderKind, ModuleName> = {
  visit: 'activity',
  report: 'activity',
  assignment: 'congregation',
  missingReports: 'congregation',
  summary: 'congregation',
};

/** Returns the kinds that belong to `modules`. */
export function listAvailableKinds(modules: readonly ModuleName[]): ReminderKind[] {
  return REMINDER_KINDS.filter((kind) => modules.includes(MODULES_BY_KIND[kind]));
}
