import type { ScreenGetters } from '@/app/navigation/screenTypes';

export type PrivacyRoutes = Record<never, never>;

export const privacyScreens: ScreenGetters<PrivacyRoutes> = {};
