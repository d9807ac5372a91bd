import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { readFileSync } from 'node:fs';

import { EMULATOR_HOST, getBasePort, getEmulatorPorts, PROJECT_ID } from '@/dev/firebase/settings';
import deployedConfig from '@/firebase.json';

describe('firestore.rules', () => {
  const DOCUMENT_PATHS = ['users/ruth', 'users/ruth/backups/first', 'roles/ruth', 'quotas/ruth'];
  let environment;

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: PROJECT_ID,
      firestore: {
        host: EMULATOR_HOST,
        port: getEmulatorPorts(getBasePort('test')).firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
    await environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      for (const path of DOCUMENT_PATHS) await firestore.doc(path).set({ owner: 'ruth' });
    });
  });

  afterAll(() => environment.cleanup());

  test.each([
    ['a signed-out client', () => environment.unauthenticatedContext()],
    ['the owner', () => environment.authenticatedContext('ruth')],
    ['another user', () => environment.authenticatedContext('boaz')],
    ['a user with an admin claim', () => environment.authenticatedContext('naomi', { admin: true })],
  ])('denies every read and write to %s', async (_, createContext) => {
    const firestore = createContext().firestore();
    for (const path of DOCUMENT_PATHS) {
      const reference = firestore.doc(path);
      await assertFails(reference.get());
      await assertFails(reference.parent.get());
      await assertFails(reference.parent.add({ owner: 'ruth' }));
      await assertFails(reference.update({ role: 'admin' }));
      await assertFails(reference.delete());
    }
  });
});

test('the text of storage.rules has one rule, which denies everything', () => {
  const rules = readFileSync('storage.rules', 'utf8')
    .replace(/\/\/.*/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  expect(rules).toBe(
    "rules_version = '2'; service firebase.storage { match /b/{bucket}/o { match /{path=**} { allow read, write: if false; } } }",
  );
});

test('a deployment includes storage.rules and does not enable Firestore', () => {
  expect(deployedConfig.storage).toEqual({ rules: 'storage.rules' });
  expect(deployedConfig).not.toHaveProperty('firestore');
});
