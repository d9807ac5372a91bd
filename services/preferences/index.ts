import { z } from 'zod';

import { THEME_NAMES } from '@/constants/theme';
import type { Platform } from '@/platform';

const PREFERENCES_KEY = 'sheaf.preferences';

export const THEME_CHOICES = ['system', ...THEME_NAMES] as const;

/** Stored unencrypted, because the theme is needed before the database opens. Nothing personal belongs here. */
export const preferencesSchema = z.object({
  theme: z.enum(THEME_CHOICES).catch('system'),
  bibleTextSize: z.number().catch(18),
});

export type Preferences = z.output<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});

export async function readPreferences({ preferences }: Platform): Promise<Preferences> {
  return preferencesSchema.parse(JSON.parse((await preferences.getItem(PREFERENCES_KEY)) ?? '{}'));
}

export function writePreferences({ preferences }: Platform, values: Preferences): Promise<void> {
  return preferences.setItem(PREFERENCES_KEY, JSON.stringify(values));
}
