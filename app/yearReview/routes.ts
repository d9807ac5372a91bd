import type { ScreenGetters } from '@/app/navigation/screenTypes';
import type { Month } from '@/domain/dates';

import { YearReviewScreen } from './YearReviewScreen';

export interface YearReviewRoutes {
  YearReview: { yearStartMonth: Month } | undefined;
}

export const yearReviewScreens: ScreenGetters<YearReviewRoutes> = { YearReview: () => YearReviewScreen };
