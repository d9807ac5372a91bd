import type { ScreenGetters } from '@/app/navigation/screenTypes';
import type { Month } from '@/domain/dates';

import { PasteReportsScreen } from './PasteReportsScreen';

export interface ChatReportsRoutes {
  /** `month` is offered for the reports that name none. */
  PasteReports: { month: Month };
}

export const chatReportsScreens: ScreenGetters<ChatReportsRoutes> = {
  PasteReports: () => PasteReportsScreen,
};
