import type { Platform } from '@/platform';

import { createCloudBackup } from './backup';
import { cryptography } from './cryptography';
import { appState, authentication, backButton, clock, createLocalStore, network } from './device';
import { getDevState, logEvent } from './devState';
import { files } from './files';
import { createNotifications } from './notifications';
import { pickers } from './pickers';
import { sharing } from './sharing';
import { sql } from './sql';

export function createBrowserPlatform(): Platform {
  const secrets = createLocalStore('secrets');
  const backup = createCloudBackup(secrets);
  return {
    appState,
    authentication,
    backButton,
    get backup() {
      return getDevState().hasFirebaseSettings ? backup : null;
    },
    clock,
    cryptography,
    files,
    haptics: { playFeedback: (kind) => logEvent(`Haptic: ${kind}`) },
    network,
    notifications: createNotifications(),
    pickers,
    preferences: createLocalStore('preferences'),
    screenCover: { enableProtection: async () => logEvent('App switcher protection on') },
    secrets,
    sharing,
    sql,
    systemSettings: {
      openAppSettings: async () => logEvent('Opened system settings'),
      openExactAlarmSettings: async () => logEvent('Opened exact alarm settings'),
    },
    systemUi: {
      setRootBackgroundColor: (color) => void (document.body.style.backgroundColor = color),
      hideSplashScreen: () => logEvent('Splash screen hidden'),
    },
  };
}
