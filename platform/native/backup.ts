import type { CloudBackup } from '@/platform/backup';
import { createFirebaseAccount } from '@/platform/firebase/account';
import { createBackupStore } from '@/platform/firebase/backupStore';
import { createHttpTransport } from '@/platform/firebase/httpTransport';
import type { KeyValueStore } from '@/platform/keyValueStore';

export function createCloudBackup(secrets: KeyValueStore): CloudBackup | null {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const functionsUrl = process.env.EXPO_PUBLIC_FIREBASE_FUNCTIONS_URL;
  if (!apiKey || !functionsUrl) return null;
  const account = createFirebaseAccount({
    apiKey,
    secrets,
    initializeAuth(app, storage) {
      // eslint-disable-next-line @typescript-eslint/no-require-imports -- Keeps Firebase off the start-up path.
      const firebaseAuth: typeof import('firebase/auth') = require('firebase/auth');
      return firebaseAuth.initializeAuth(app, {
        persistence: firebaseAuth.getReactNativePersistence(storage),
      });
    },
  });
  return { account, store: createBackupStore(createHttpTransport(functionsUrl, account.getIdToken)) };
}
