import type { ScreenGetters } from '@/app/navigation/screenTypes';

export type BackupRoutes = Record<never, never>;

export const backupScreens: ScreenGetters<BackupRoutes> = {};
