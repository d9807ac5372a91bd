import type { ScreenGetters } from '@/app/navigation/screenTypes';

import { SettingsScreen } from './SettingsScreen';

export interface SettingsRoutes {
  Settings: undefined;
}

export const settingsScreens: ScreenGetters<SettingsRoutes> = { Settings: () => SettingsScreen };
