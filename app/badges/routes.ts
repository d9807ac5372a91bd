import type { ScreenGetters } from '@/app/navigation/screenTypes';

export type BadgesRoutes = Record<never, never>;

export const badgesScreens: ScreenGetters<BadgesRoutes> = {};
