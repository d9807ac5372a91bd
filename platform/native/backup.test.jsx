import { createSecureStore } from '@/tests/support/secureStore';

import { createCloudBackup } from './backup';

const mockOnFirebaseLoad = jest.fn();
jest.mock('firebase/app', () => {
  mockOnFirebaseLoad();
  return jest.requireActual('firebase/app');
});

const USER = { localId: 'ruth', email: 'ruth@example.com' };
const TOKENS = { idToken: `e30.e30.${'s'.repeat(2000)}`, refreshToken: 'refresh-token', expiresIn: '3600' };

test('a build without Firebase settings has no cloud backup', () => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = '';
  expect(createCloudBackup(createSecureStore(new Map()))).toBeNull();
});

test("Firebase's React Native build loads on first use, and keeps its session in the secure store", async () => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'api-key';
  process.env.EXPO_PUBLIC_FIREBASE_FUNCTIONS_URL = 'https://functions.invalid';
  globalThis.fetch = jest.fn(async () => ({
    ok: true,
    json: async () => ({ ...USER, ...TOKENS, users: [USER] }),
  }));
  const secrets = new Map([['sheaf.session.0', '{"key":"token"}']]);
  const { account } = createCloudBackup(createSecureStore(secrets));

  await account.eraseSession();
  expect(secrets.size).toBe(0);
  expect(mockOnFirebaseLoad).not.toHaveBeenCalled();
  expect(fetch).not.toHaveBeenCalled();

  expect(await account.signIn(USER.email, 'password')).toEqual({ email: USER.email });
  expect(mockOnFirebaseLoad).toHaveBeenCalled();
  expect([...secrets.values()].join('')).toContain(TOKENS.idToken);

  await account.signOut();
  expect(secrets.size).toBe(0);
});
