import { createEmulatorAccount } from '@/dev/firebase/emulatorAccount';
import { getBasePort, getEmulatorUrls } from '@/dev/firebase/settings';
import { createBackupStore } from '@/platform/firebase/backupStore';
import { createHttpTransport } from '@/platform/firebase/httpTransport';
import { createSecureStore } from '@/tests/support/secureStore';

export const { authUrl, functionsUrl } = getEmulatorUrls(getBasePort('test'));

const accounts = [];

// A process has one Firebase app, which eraseSession releases.
afterEach(() => Promise.all(accounts.splice(0).map((account) => account.eraseSession())));

/** Returns the production account and store, on the emulators. `secrets` holds the secure store's values. */
export function createProductionBackup(secrets = new Map()) {
  const account = createEmulatorAccount(authUrl, createSecureStore(secrets));
  accounts.push(account);
  return {
    account,
    secrets,
    store: createBackupStore(createHttpTransport(functionsUrl, account.getIdToken)),
  };
}
