import type { ScreenGetters } from '@/app/navigation/screenTypes';

export type RosterRoutes = Record<never, never>;

export const rosterScreens: ScreenGetters<RosterRoutes> = {};
