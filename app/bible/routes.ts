import type { ScreenGetters } from '@/app/navigation/screenTypes';

export type BibleRoutes = Record<never, never>;

export const bibleScreens: ScreenGetters<BibleRoutes> = {};
