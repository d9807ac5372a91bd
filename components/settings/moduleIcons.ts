import type { IconName } from '@/components/ui';
import type { ModuleName } from '@/domain/settings';

export const MODULE_ICONS = {
  activity: 'home',
  bible: 'book',
  goals: 'trophy',
  territories: 'map',
  witnessing: 'storefront',
  congregation: 'people',
} as const satisfies Record<ModuleName, IconName>;
