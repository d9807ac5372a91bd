import type { ScreenGetters } from '@/app/navigation/screenTypes';

export type TerritoriesRoutes = Record<never, never>;

export const territoriesScreens: ScreenGetters<TerritoriesRoutes> = {};
