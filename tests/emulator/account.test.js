import { callAdminApi, createEmulatorUser, createUniqueLogin } from '@/dev/firebase/authApi';
import { createDirectoryStorage } from '@/dev/firebase/directoryStorage';
import { getProjectDirectory, PROJECT_ID } from '@/dev/firebase/settings';
import { createArchiveBytes, toByteSource } from '@/tests/support/archiveBytes';
import { expectStoreError } from '@/tests/support/backupStoreContract';

import { authUrl, createProductionBackup } from './support';

const expectAccountError = (promise, code) =>
  expect(promise).rejects.toMatchObject({ name: 'AccountError', code });

async function signInNewUser() {
  const user = await createEmulatorUser(authUrl);
  const backup = createProductionBackup();
  await backup.account.signIn(user.email, user.password);
  return { ...backup, user };
}

/** Returns a new account and store on a copy of the secure store. */
async function simulateRelaunch({ account, secrets }) {
  const storedSecrets = new Map(secrets);
  await account.eraseSession();
  fetch.mockClear();
  return createProductionBackup(storedSecrets);
}

// Firebase does not clear its 30 s timeout after a failed fetch, and a real timer would delay Jest's exit.
beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
});

afterEach(() => jest.useRealTimers());

test('refusals have typed codes, and an unknown address equals a wrong password', async () => {
  const { email, password, uid } = await createEmulatorUser(authUrl);
  const { account, secrets } = createProductionBackup();
  await expectAccountError(account.signIn(email, 'incorrect'), 'invalidCredentials');
  await expectAccountError(account.signIn(createUniqueLogin().email, password), 'invalidCredentials');
  await expectAccountError(account.signIn('ruth', password), 'invalidEmail');
  await expectAccountError(account.createAccount(email, password), 'emailInUse');
  await expectAccountError(account.createAccount(createUniqueLogin().email, '123'), 'weakPassword');
  await expectAccountError(account.deleteAccount(password), 'signedOut');
  fetch.mockRejectedValueOnce(new TypeError('fetch failed'));
  await expectAccountError(account.signIn(email, password), 'offline');
  await callAdminApi(authUrl, 'update', { localId: uid, disableUser: true });
  await expectAccountError(account.signIn(email, password), 'accountDisabled');
  expect(secrets.size).toBe(0);
});

test('a session survives a relaunch while offline, and sign-out removes it', async () => {
  const { user, ...backup } = await signInNewUser();
  const { account, store, secrets } = await simulateRelaunch(backup);
  fetch.mockRejectedValueOnce(new TypeError('fetch failed'));
  expect(await account.getCurrentUser()).toEqual({ email: user.email });
  expect(await store.list()).toEqual([]);
  await account.signOut();
  expect(await account.getCurrentUser()).toBeNull();
  expect(secrets.size).toBe(0);
});

test('an expired token is refreshed by the next call, never by a timer', async () => {
  const { store } = await signInNewUser();
  fetch.mockClear();
  await jest.advanceTimersByTimeAsync(24 * 60 * 60 * 1000);
  expect(fetch).not.toHaveBeenCalled();
  expect(await store.list()).toEqual([]);
  expect(fetch.mock.calls[0][0]).toContain('/v1/token');
});

test('eraseSession signs out without a request, and the account stays usable', async () => {
  const { account, secrets, user } = await signInNewUser();
  fetch.mockClear();
  await account.eraseSession();
  expect(secrets.size).toBe(0);
  expect(await account.getCurrentUser()).toBeNull();
  expect(fetch).not.toHaveBeenCalled();
  await account.signIn(user.email, user.password);
  expect([...secrets.values()].join('')).toContain(await account.getIdToken(false));
});

test('sendPasswordReset sends a link to a known address, and does not reveal an unknown one', async () => {
  const { account, user } = await signInNewUser();
  await account.sendPasswordReset(user.email);
  await account.sendPasswordReset(createUniqueLogin().email);
  const { oobCodes } = await (await fetch(`${authUrl}/emulator/v1/projects/${PROJECT_ID}/oobCodes`)).json();
  expect(oobCodes).toMatchObject([{ email: user.email, requestType: 'PASSWORD_RESET' }]);
});

test("deleteAccount requires the password, and removes only that account's archives", async () => {
  const storage = createDirectoryStorage(`${getProjectDirectory('test')}/objects`);
  const countObjects = async ({ uid }) => (await storage.listObjects(`backups/${uid}/`)).length;
  const { account, store, secrets, user: otherUser } = await signInNewUser();
  await store.put('backup', toByteSource(createArchiveBytes()));
  const user = await createEmulatorUser(authUrl);
  await account.signIn(user.email, user.password);
  await store.put('backup', toByteSource(createArchiveBytes()));

  await expectAccountError(account.deleteAccount('incorrect'), 'invalidCredentials');
  expect(await countObjects(user)).toBe(2);
  await account.deleteAccount(user.password);
  expect(secrets.size).toBe(0);
  await expectAccountError(account.signIn(user.email, user.password), 'invalidCredentials');
  // The trigger is asynchronous. The test times out if it never deletes the objects.
  while ((await countObjects(user)) > 0) await new Promise((resolve) => setTimeout(resolve, 100));
  expect(await countObjects(otherUser)).toBe(2);
});

test('the store is unauthorised after the account is deleted on another device', async () => {
  const { store, user } = await signInNewUser();
  await callAdminApi(authUrl, 'delete', { localId: user.uid });
  await expectStoreError(store.list(), 'unauthorised');
});
