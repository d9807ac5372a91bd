import { createArchiveRepository } from '@/functions/src/archiveRepository';
import { handlers } from '@/functions/src/handlers';
import { HttpError } from '@/functions/src/HttpError';
import { createBackupStore, type Transport } from '@/platform/firebase/backupStore';

import { createDirectoryStorage } from './firebase/directoryStorage';
import { addStoreModes, type StoreBehaviour } from './firebase/storeModes';

interface FakeStoreOptions {
  directory: string;
  /** Returns null when nobody is signed in. */
  getUid(): string | null;
  getCurrentTime(): Date;
  getBehaviour(): StoreBehaviour;
}

/**
 * A `BackupStore` on a local directory, which can be slow, offline or refusing. It calls the server's
 * handlers in process, so its validation and quota are the real ones.
 */
export function createFakeBackupStore({ directory, getUid, getCurrentTime, getBehaviour }: FakeStoreOptions) {
  const storage = createDirectoryStorage(directory);
  const openRepository = (uid: string) => createArchiveRepository(storage, uid, getCurrentTime());

  const transport: Transport = async ({ functionName, query = {}, body = new Uint8Array() }) => {
    try {
      const uid = getUid();
      if (uid === null) throw new HttpError(401, 'No user is signed in');
      const buffer = Buffer.from(body.buffer, body.byteOffset, body.length);
      const result = await handlers[functionName](openRepository(uid), query, buffer);
      const bytes = Buffer.isBuffer(result) ? result : Buffer.from(JSON.stringify(result));
      return { status: 200, body: new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length) };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      return { status: error.status, body: new Uint8Array() };
    }
  };

  return {
    store: createBackupStore(addStoreModes(transport, getBehaviour)),
    deleteAccountArchives: (uid: string) => openRepository(uid).deleteAllArchives(),
  };
}
