import type { ScreenGetters } from '@/app/navigation/screenTypes';

export type GoalsRoutes = Record<never, never>;

export const goalsScreens: ScreenGetters<GoalsRoutes> = {};
