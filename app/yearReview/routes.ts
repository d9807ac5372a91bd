import type { ScreenGetters } from '@/app/navigation/screenTypes';

import { YearReviewScreen } from './YearReviewScreen';

export interface YearReviewRoutes {
  YearReview: undefined;
}

export const yearReviewScreens: ScreenGetters<YearReviewRoutes> = { YearReview: () => YearReviewScreen };
