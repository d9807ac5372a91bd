import type { ScreenGetters } from '@/app/navigation/screenTypes';

import { BadgesScreen } from './BadgesScreen';

export interface BadgesRoutes {
  Badges: undefined;
}

export const badgesScreens: ScreenGetters<BadgesRoutes> = { Badges: () => BadgesScreen };
