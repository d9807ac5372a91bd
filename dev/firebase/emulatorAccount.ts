import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';

import { createFirebaseAccount } from '@/platform/firebase/account';
import type { KeyValueStore } from '@/platform/keyValueStore';

import { API_KEY } from './settings';

/** Stands in for `getReactNativePersistence`, which Firebase's browser and Node builds omit. */
function createPersistence(storage: KeyValueStore): Persistence {
  return class {
    static type = 'LOCAL' as const;
    type = 'LOCAL';
    _isAvailable = async () => true;
    _set = (key: string, value: unknown) => storage.setItem(key, JSON.stringify(value));
    _get = async (key: string) => JSON.parse((await storage.getItem(key)) ?? 'null');
    _remove = (key: string) => storage.removeItem(key);
    _addListener() {}
    _removeListener() {}
  };
}

/** The production account adapter, connected to the Auth emulator at `authUrl`. */
export function createEmulatorAccount(authUrl: string, secrets: KeyValueStore) {
  return createFirebaseAccount({
    apiKey: API_KEY,
    secrets,
    initializeAuth(app, storage) {
      const auth = initializeAuth(app, { persistence: createPersistence(storage) });
      connectAuthEmulator(auth, authUrl, { disableWarnings: true });
      return auth;
    },
  });
}
