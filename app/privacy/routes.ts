import type { ScreenGetters } from '@/app/navigation/screenTypes';

import { PrivacyScreen } from './PrivacyScreen';
import { StalePeopleScreen } from './StalePeopleScreen';

export interface PrivacyRoutes {
  Privacy: undefined;
  StalePeople: undefined;
}

export const privacyScreens: ScreenGetters<PrivacyRoutes> = {
  Privacy: () => PrivacyScreen,
  StalePeople: () => StalePeopleScreen,
};
