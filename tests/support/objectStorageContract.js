import { randomBytes, randomUUID } from 'node:crypto';

import { PART_BYTES } from '@/functions/src/limits';

export function defineObjectStorageContract(createStorage) {
  let storage;
  let prefix;

  beforeEach(() => {
    storage = createStorage();
    prefix = `${randomUUID()}/`;
  });

  test('readObject returns null, then the latest bytes written', async () => {
    const key = `${prefix}parts/0`;
    expect(await storage.readObject(key)).toBeNull();
    for (const bytes of [randomBytes(PART_BYTES), Buffer.from('{"partCount":1}')]) {
      await storage.writeObject(key, bytes);
      expect(bytes.equals(await storage.readObject(key))).toBe(true);
    }
  });

  test('listObjects and deleteObjects cover nested keys, and no sibling prefix', async () => {
    const objects = ['a/one', 'a/nested/two', 'ab/three'].map((name, index) => ({
      key: prefix + name,
      sizeBytes: index + 1,
    }));
    for (const { key, sizeBytes } of objects) await storage.writeObject(key, randomBytes(sizeBytes));
    expect(new Set(await storage.listObjects(`${prefix}a/`))).toEqual(new Set(objects.slice(0, 2)));
    await Promise.all([storage.deleteObjects(`${prefix}a/`), storage.deleteObjects(`${prefix}a/`)]);
    expect(await storage.listObjects(prefix)).toEqual([objects[2]]);
  });

  test('an unused prefix is empty, and deleting it succeeds', async () => {
    await storage.deleteObjects(prefix);
    expect(await storage.listObjects(prefix)).toEqual([]);
  });
}
