import type { Storage } from 'firebase-admin/storage';

import type { ObjectStorage } from './objectStorage';

export function createBucketStorage(bucket: ReturnType<Storage['bucket']>): ObjectStorage {
  return {
    writeObject: (key, bytes) =>
      bucket.file(key).save(bytes, { resumable: false, contentType: 'application/octet-stream' }),

    async readObject(key) {
      try {
        const [bytes] = await bucket.file(key).download();
        return bytes;
      } catch (error) {
        if ((error as { code?: number }).code === 404) return null;
        throw error;
      }
    },

    async listObjects(prefix) {
      const [files] = await bucket.getFiles({ prefix });
      return files.map((file) => ({ key: file.name, sizeBytes: Number(file.metadata.size) }));
    },

    async deleteObjects(prefix) {
      const [files] = await bucket.getFiles({ prefix });
      await Promise.all(files.map((file) => file.delete({ ignoreNotFound: true })));
    },
  };
}
