import type { ScreenGetters } from '@/app/navigation/screenTypes';

import { EditWitnessPointScreen, NewWitnessPointScreen } from './EditorScreens';

export interface WitnessingRoutes {
  NewWitnessPoint: undefined;
  EditWitnessPoint: { witnessPointId: string };
}

export const witnessingScreens: ScreenGetters<WitnessingRoutes> = {
  NewWitnessPoint: () => NewWitnessPointScreen,
  EditWitnessPoint: () => EditWitnessPointScreen,
};
