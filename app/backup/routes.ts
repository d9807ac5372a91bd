import type { ScreenGetters } from '@/app/navigation/screenTypes';

import { BackupScreen } from './BackupScreen';

export interface BackupRoutes {
  Backup: undefined;
}

export const backupScreens: ScreenGetters<BackupRoutes> = {
  Backup: () => BackupScreen,
};
