import type { ScreenGetters } from '@/app/navigation/screenTypes';

export type RemindersRoutes = Record<never, never>;

export const remindersScreens: ScreenGetters<RemindersRoutes> = {};
