import fc from 'fast-check';

import { createSecureStore } from '@/tests/support/secureStore';

import { createSessionStorage } from './sessionStorage';

const USER_KEY = 'firebase:authUser:key:[DEFAULT]';

test('any sequence of values round-trips within the secure store limits, and removal leaves nothing', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.string({ unit: 'binary', maxLength: 1500, size: 'max' }), { maxLength: 3 }),
      async (texts) => {
        const values = new Map();
        const storage = createSessionStorage(createSecureStore(values));
        for (const text of texts) {
          await storage.setItem(USER_KEY, text);
          expect(await createSessionStorage(createSecureStore(values)).getItem(USER_KEY)).toBe(text);
        }
        await storage.removeItem(USER_KEY);
        expect(values.size).toBe(0);
      },
    ),
    { numRuns: 25 },
  ));

test('concurrent writes keep both items', async () => {
  const storage = createSessionStorage(createSecureStore(new Map()));
  await Promise.all([storage.setItem('first', '1'), storage.setItem('second', '2')]);
  expect([await storage.getItem('first'), await storage.getItem('second')]).toEqual(['1', '2']);
});

test('an interrupted write reads as no session; destroy removes it and ignores later writes', async () => {
  const values = new Map([['databaseKey', 'secret']]);
  const storage = createSessionStorage(createSecureStore(values));
  await storage.setItem(USER_KEY, 'x'.repeat(5000));
  values.delete([...values.keys()].at(-1));
  expect(await storage.getItem(USER_KEY)).toBeNull();
  await storage.destroy();
  await storage.setItem(USER_KEY, 'token');
  expect([...values.keys()]).toEqual(['databaseKey']);
});
