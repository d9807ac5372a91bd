import type { ScreenGetters } from '@/app/navigation/screenTypes';

export type ChatReportsRoutes = Record<never, never>;

export const chatReportsScreens: ScreenGetters<ChatReportsRoutes> = {};
