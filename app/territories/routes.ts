import type { ScreenGetters } from '@/app/navigation/screenTypes';

import { EditTerritoryScreen, NewTerritoryScreen } from './EditorScreens';
import { TerritoryDetailScreen } from './TerritoryDetailScreen';
import { TerritoryMapScreen } from './TerritoryMapScreen';

export interface TerritoriesRoutes {
  TerritoryDetail: { territoryId: string };
  TerritoryMap: { territoryId: string; mapIndex: number };
  NewTerritory: undefined;
  EditTerritory: { territoryId: string };
}

export const territoriesScreens: ScreenGetters<TerritoriesRoutes> = {
  TerritoryDetail: () => TerritoryDetailScreen,
  TerritoryMap: () => TerritoryMapScreen,
  NewTerritory: () => NewTerritoryScreen,
  EditTerritory: () => EditTerritoryScreen,
};
