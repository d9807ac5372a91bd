import type { ScreenGetters } from '@/app/navigation/screenTypes';

import { RosterImportScreen } from './RosterImportScreen';

export interface RosterRoutes {
  RosterImport: undefined;
}

export const rosterScreens: ScreenGetters<RosterRoutes> = { RosterImport: () => RosterImportScreen };
