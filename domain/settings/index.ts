import { z } from 'zod';

import { SERVICE_YEAR_START_MONTH_NUMBER } from '@/domain/dates';
import { daySchema } from '@/domain/validation';

export const MODES = ['simple', 'advanced'] as const;
export type Mode = (typeof MODES)[number];

const SIMPLE_MODULES = ['activity', 'bible', 'goals'] as const;
export const MODULE_NAMES = [...SIMPLE_MODULES, 'territories', 'witnessing', 'congregation'] as const;
export type ModuleName = (typeof MODULE_NAMES)[number];

export const MODULES_BY_MODE: Record<Mode, ModuleName[]> = {
  simple: [...SIMPLE_MODULES],
  advanced: [...MODULE_NAMES],
};

export const settingsSchema = z.object({
  mode: z.enum(MODES).default('simple'),
  modules: z.array(z.enum(MODULE_NAMES)).default(MODULES_BY_MODE.simple),
  /** Null until onboarding is complete. */
  onboardedDate: daySchema.nullable().default(null),
  yearStartMonthNumber: z.int().min(1).max(12).default(SERVICE_YEAR_START_MONTH_NUMBER),
});

export type Settings = z.output<typeof settingsSchema>;
export type ModuleSelection = Pick<Settings, 'mode' | 'modules'>;
