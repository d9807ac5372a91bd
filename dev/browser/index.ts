import type { Platform } from '@/platform';

import { cryptography } from './cryptography';
import { appState, authentication, backButton, clock, createLocalStore, network } from './device';
import { logEvent } from './devState';
import { files } from './files';
import { createNotifications } from './notifications';
import { pickers } from './pickers';
import { sharing } from './sharing';
import { sql } from './sql';

export function createBrowserPlatform(): Platform {
  return {
    appState,
    authentication,
    backButton,
    backup: null,
    clock,
    cryptography,
    files,
    haptics: { playFeedback: (kind) => logEvent(`Haptic: ${kind}`) },
    network,
    notifications: createNotifications(),
    pickers,
    preferences: createLocalStore('preferences'),
    screenCover: { enableProtection: async () => logEvent('App switcher protection on') },
    secrets: createLocalStore('secrets'),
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
