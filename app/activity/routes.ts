import type { ScreenGetters } from '@/app/navigation/screenTypes';
import type { Day } from '@/domain/dates';

import { DayActivityScreen } from './DayActivityScreen';
import { EntriesScreen } from './EntriesScreen';
import { EditEntryScreen, NewEntryScreen } from './EntryScreens';

export interface ActivityRoutes {
  NewEntry: { date?: Day; timerMinutes?: number } | undefined;
  EditEntry: { entryId: string };
  Entries: undefined;
  DayActivity: { date: Day };
}

export const activityScreens: ScreenGetters<ActivityRoutes> = {
  NewEntry: () => NewEntryScreen,
  EditEntry: () => EditEntryScreen,
  Entries: () => EntriesScreen,
  DayActivity: () => DayActivityScreen,
};
