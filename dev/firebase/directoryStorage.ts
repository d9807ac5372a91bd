import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { ObjectStorage, StoredObject } from '@/functions/src/objectStorage';

/** Returns null if the path that `read` uses is absent. Another emulator process may delete it at any time. */
function readIfPresent<Result>(read: () => Result): Result | null {
  try {
    return read();
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

/** Stores each object as a file under `rootDirectory`, which the first write creates. */
export function createDirectoryStorage(rootDirectory: string): ObjectStorage {
  const resolveKey = (key: string) => path.join(rootDirectory, key);

  function listRecursively(prefix: string): StoredObject[] {
    return (readIfPresent(() => readdirSync(resolveKey(prefix))) ?? []).flatMap((name) => {
      const key = prefix + name;
      const stats = readIfPresent(() => statSync(resolveKey(key)));
      if (!stats) return [];
      return stats.isDirectory() ? listRecursively(`${key}/`) : [{ key, sizeBytes: stats.size }];
    });
  }

  return {
    async writeObject(key, bytes) {
      const temporaryPath = resolveKey(`${randomUUID()}.tmp`);
      mkdirSync(path.dirname(resolveKey(key)), { recursive: true });
      writeFileSync(temporaryPath, bytes);
      renameSync(temporaryPath, resolveKey(key));
    },
    readObject: async (key) => readIfPresent(() => readFileSync(resolveKey(key))),
    listObjects: async (prefix) => listRecursively(prefix),
    deleteObjects: async (prefix) => rmSync(resolveKey(prefix), { recursive: true, force: true }),
  };
}
