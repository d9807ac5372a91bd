import type { ScreenGetters } from '@/app/navigation/screenTypes';

import {
  CreateAccountScreen,
  DeleteAccountScreen,
  ResetPasswordScreen,
  SignInScreen,
} from './AccountScreens';
import { BackupScreen } from './BackupScreen';
import { NewBackupScreen } from './NewBackupScreen';
import { RestoreScreen } from './RestoreScreen';
import { RestoreSourceScreen } from './RestoreSourceScreen';

interface RestoreRoutes {
  RestoreSource: undefined;
  /** Without params, the user picks a file. */
  Restore: { fileHandle: string; createdAt: string } | undefined;
  SignIn: undefined;
  CreateAccount: undefined;
  ResetPassword: { email: string };
  DeleteAccount: undefined;
}

export interface BackupRoutes extends RestoreRoutes {
  Backup: undefined;
  NewBackup: { destination: 'account' | 'file' };
}

/** These screens need no database, so the recovery stack has them too. */
export const restoreScreens: ScreenGetters<RestoreRoutes> = {
  RestoreSource: () => RestoreSourceScreen,
  Restore: () => RestoreScreen,
  SignIn: () => SignInScreen,
  CreateAccount: () => CreateAccountScreen,
  ResetPassword: () => ResetPasswordScreen,
  DeleteAccount: () => DeleteAccountScreen,
};

export const backupScreens: ScreenGetters<BackupRoutes> = {
  ...restoreScreens,
  Backup: () => BackupScreen,
  NewBackup: () => NewBackupScreen,
};
