import type { FirebaseApp } from 'firebase/app';
import type { Auth } from 'firebase/auth';

import { type Account, AccountError, type AccountErrorCode } from '@/platform/backup';
import type { KeyValueStore } from '@/platform/keyValueStore';

import type { AuthClient } from './authClient';
import { createSessionStorage } from './sessionStorage';

const ERROR_CODES_BY_FIREBASE_CODE: Record<string, AccountErrorCode> = {
  'auth/network-request-failed': 'offline',
  'auth/invalid-credential': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/missing-password': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/missing-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-token-expired': 'signedOut',
  'auth/invalid-user-token': 'signedOut',
  'auth/invalid-refresh-token': 'signedOut',
  'auth/user-mismatch': 'signedOut',
};

interface FirebaseAccountOptions {
  apiKey: string;
  secrets: KeyValueStore;
  /** Must persist the session in `storage`. Firebase's API for that differs between its builds. */
  initializeAuth(app: FirebaseApp, storage: KeyValueStore): Auth;
}

export interface FirebaseAccount extends Account {
  getIdToken(forceRefresh: boolean): Promise<string>;
}

/** Loads Firebase on first use, because initialising it contacts Google when a session is stored. */
export function createFirebaseAccount({
  apiKey,
  secrets,
  initializeAuth,
}: FirebaseAccountOptions): FirebaseAccount {
  let storage = createSessionStorage(secrets);
  let activeClient: AuthClient | null = null;

  function loadClient(): AuthClient {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const { createAuthClient }: typeof import('./authClient') = require('./authClient');
    return createAuthClient(apiKey, (app) => initializeAuth(app, storage));
  }

  async function callClient<Result>(operation: (client: AuthClient) => Promise<Result>): Promise<Result> {
    try {
      activeClient ??= loadClient();
      return await operation(activeClient);
    } catch (cause) {
      if (cause instanceof AccountError) throw cause;
      const { code = '' } = cause as { code?: string };
      throw new AccountError(ERROR_CODES_BY_FIREBASE_CODE[code] ?? 'server', { cause });
    }
  }

  return {
    getCurrentUser: () => callClient((client) => client.getCurrentUser()),
    getIdToken: (forceRefresh) => callClient((client) => client.getIdToken(forceRefresh)),
    signIn: (email, password) => callClient((client) => client.signIn(email, password)),
    createAccount: (email, password) => callClient((client) => client.createAccount(email, password)),
    sendPasswordReset: (email) => callClient((client) => client.sendPasswordReset(email)),
    signOut: () => callClient((client) => client.signOut()),
    deleteAccount: (password) => callClient((client) => client.deleteAccount(password)),
    async eraseSession() {
      const destructions = [storage.destroy(), activeClient?.destroy()];
      storage = createSessionStorage(secrets);
      activeClient = null;
      await Promise.all(destructions);
    },
  };
}
