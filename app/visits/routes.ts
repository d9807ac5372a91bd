import type { ScreenGetters } from '@/app/navigation/screenTypes';

import {
  EditReturnVisitScreen,
  EditVisitScreen,
  NewReturnVisitScreen,
  NewVisitScreen,
} from './EditorScreens';
import { ReturnVisitDetailScreen } from './ReturnVisitDetailScreen';
import { ReturnVisitsScreen } from './ReturnVisitsScreen';

export interface VisitsRoutes {
  ReturnVisits: undefined;
  ReturnVisitDetail: { returnVisitId: string };
  /** The caller passes `returnVisitId` in order to observe the person being saved. */
  NewReturnVisit: { returnVisitId: string; initialLabel: string } | undefined;
  EditReturnVisit: { returnVisitId: string };
  NewVisit: { returnVisitId: string };
  EditVisit: { visitId: string };
}

export const visitsScreens: ScreenGetters<VisitsRoutes> = {
  ReturnVisits: () => ReturnVisitsScreen,
  ReturnVisitDetail: () => ReturnVisitDetailScreen,
  NewReturnVisit: () => NewReturnVisitScreen,
  EditReturnVisit: () => EditReturnVisitScreen,
  NewVisit: () => NewVisitScreen,
  EditVisit: () => EditVisitScreen,
};
