import type { ScreenGetters } from '@/app/navigation/screenTypes';

export type YearReviewRoutes = Record<never, never>;

export const yearReviewScreens: ScreenGetters<YearReviewRoutes> = {};
