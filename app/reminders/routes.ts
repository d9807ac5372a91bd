import type { ScreenGetters } from '@/app/navigation/screenTypes';

import { ReminderSettingsScreen } from './ReminderSettingsScreen';
import { RemindersScreen } from './RemindersScreen';

export interface RemindersRoutes {
  Reminders: undefined;
  ReminderSettings: undefined;
}

export const remindersScreens: ScreenGetters<RemindersRoutes> = {
  Reminders: () => RemindersScreen,
  ReminderSettings: () => ReminderSettingsScreen,
};
