import type { ScreenGetters } from '@/app/navigation/screenTypes';

export type CongregationRoutes = Record<never, never>;

export const congregationScreens: ScreenGetters<CongregationRoutes> = {};
