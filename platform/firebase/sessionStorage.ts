import type { KeyValueStore } from '@/platform/keyValueStore';

/** The secure store may refuse values over 2 KB. */
const CHUNK_BYTES = 1800;

const getChunkKey = (index: number) => `sheaf.session.${index}`;

type Items = Record<string, string | undefined>;

/** In ASCII, a chunk's length equals its size in bytes, and no boundary splits a surrogate pair. */
function stringifyAsAscii(items: Items): string {
  return JSON.stringify(items).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export interface SessionStorage extends KeyValueStore {
  /** Removes every item, and ignores later writes, such as that of a sign-in that is still in flight. */
  destroy(): Promise<void>;
}

/**
 * Firebase's keys are invalid in the secure store and its values are too long, so all its items are kept as
 * one JSON object split over numbered keys. The numbers stay contiguous, so `destroy` finds every chunk.
 */
export function createSessionStorage(secrets: KeyValueStore): SessionStorage {
  let isDestroyed = false;
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function readChunks(index = 0): Promise<string[]> {
    const chunk = await secrets.getItem(getChunkKey(index));
    return chunk === null ? [] : [chunk, ...(await readChunks(index + 1))];
  }

  async function writeChunks(text: string): Promise<void> {
    const chunkCount = Math.ceil(text.length / CHUNK_BYTES);
    for (let index = (await readChunks()).length - 1; index >= chunkCount; index--)
      await secrets.removeItem(getChunkKey(index));
    for (let index = 0; index < chunkCount; index++)
      await secrets.setItem(getChunkKey(index), text.slice(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES));
  }

  async function readItems(): Promise<Items> {
    const text = (await readChunks()).join('');
    try {
      return JSON.parse(text);
    } catch {
      // There is no session, or its write was interrupted. Either way the user signs in.
      return {};
    }
  }

  async function writeItem(key: string, value: string | undefined): Promise<void> {
    if (isDestroyed) return;
    const text = stringifyAsAscii({ ...(await readItems()), [key]: value });
    await writeChunks(text === '{}' ? '' : text);
  }

  return {
    getItem: (key) => enqueueOperation(async () => (await readItems())[key] ?? null),
    setItem: (key, value) => enqueueOperation(() => writeItem(key, value)),
    removeItem: (key) => enqueueOperation(() => writeItem(key, undefined)),
    destroy() {
      isDestroyed = true;
      return enqueueOperation(() => writeChunks(''));
    },
  };
}
