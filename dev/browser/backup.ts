import { createEmulatorAccount } from '@/dev/firebase/emulatorAccount';
import { BASE_PORT_STORAGE_KEY, getBasePort, getEmulatorUrls } from '@/dev/firebase/settings';
import { addStoreModes } from '@/dev/firebase/storeModes';
import type { CloudBackup } from '@/platform/backup';
import { createBackupStore } from '@/platform/firebase/backupStore';
import { createHttpTransport } from '@/platform/firebase/httpTransport';
import type { KeyValueStore } from '@/platform/keyValueStore';

import { getDevState } from './devState';

/** The phone's account and store, on the emulators, with the dev panel's faults added. */
export function createCloudBackup(secrets: KeyValueStore): CloudBackup {
  const basePort =
    localStorage.getItem(BASE_PORT_STORAGE_KEY) ??
    process.env.EXPO_PUBLIC_SHEAF_EMULATOR_PORT ??
    getBasePort('test');
  const { authUrl, functionsUrl } = getEmulatorUrls(Number(basePort));
  const account = createEmulatorAccount(authUrl, secrets);
  const transport = addStoreModes(createHttpTransport(functionsUrl, account.getIdToken), () => {
    const { isOnline, backupStoreMode, backupStoreDelayMs } = getDevState();
    return { mode: isOnline ? backupStoreMode : 'offline', delayMs: backupStoreDelayMs };
  });
  return { account, store: createBackupStore(transport) };
}
