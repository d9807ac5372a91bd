import type { ScreenGetters } from '@/app/navigation/screenTypes';

import { OnboardingSetupScreen } from './OnboardingSetupScreen';

export interface OnboardingRoutes {
  OnboardingSetup: undefined;
}

export const onboardingScreens: ScreenGetters<OnboardingRoutes> = {
  OnboardingSetup: () => OnboardingSetupScreen,
};
