import type { ScreenGetters } from '@/app/navigation/screenTypes';

export type WitnessingRoutes = Record<never, never>;

export const witnessingScreens: ScreenGetters<WitnessingRoutes> = {};
