import { randomUUID } from 'node:crypto';

import { API_KEY, PROJECT_ID, TEST_LOGIN } from './settings';

async function postJson(url: string, body: object, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`${url} returned HTTP status ${response.status}: ${await response.text()}`);
  return response.json();
}

/** Calls the Auth emulator's REST API as the project's owner. */
export function callAdminApi(authUrl: string, operation: 'lookup' | 'update' | 'delete', body: object) {
  const url = `${authUrl}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:${operation}`;
  return postJson(url, body, { Authorization: 'Bearer owner' });
}

export function createUniqueLogin() {
  return { email: `${randomUUID().slice(0, 8)}@example.com`, password: TEST_LOGIN.password };
}

export async function createEmulatorUser(authUrl: string, login = createUniqueLogin()) {
  const url = `${authUrl}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=${API_KEY}`;
  const { localId, idToken }: { localId: string; idToken: string } = await postJson(url, login);
  return { ...login, uid: localId, idToken };
}

export async function seedTestLogin(authUrl: string): Promise<void> {
  const { users } = await callAdminApi(authUrl, 'lookup', { email: [TEST_LOGIN.email] });
  if (!users) await createEmulatorUser(authUrl, TEST_LOGIN);
}
