import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Platform } from '@/platform';

import { createCloudBackup } from './backup';
import { cryptography } from './cryptography';
import { appState, backButton, clock, haptics, network, systemSettings, systemUi } from './device';
import { files } from './files';
import { createNotifications } from './notifications';
import { pickers } from './pickers';
import { authentication, screenCover, secrets } from './security';
import { sharing } from './sharing';
import { sql } from './sql';

export function createNativePlatform(): Platform {
  return {
    appState,
    authentication,
    backButton,
    backup: createCloudBackup(secrets),
    clock,
    cryptography,
    files,
    haptics,
    network,
    notifications: createNotifications(),
    pickers,
    preferences: AsyncStorage,
    screenCover,
    secrets,
    sharing,
    sql,
    systemSettings,
    systemUi,
  };
}
