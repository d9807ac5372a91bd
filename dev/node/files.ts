import { constants, existsSync } from 'node:fs';
import { appendFile, mkdir, open, readdir, rm, stat, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ByteSource, FileStore } from '@/platform/files';

async function openByteSource(absolutePath: string): Promise<ByteSource> {
  const sizeBytes = (await stat(absolutePath)).size;
  return {
    sizeBytes,
    async read(offset, length) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, sizeBytes - offset)));
      const handle = await open(absolutePath);
      await handle.read(bytes, 0, bytes.length, offset).finally(() => handle.close());
      return bytes;
    },
  };
}

export function createFileStore(rootDirectory: string): FileStore {
  const resolvePath = (filePath: string) => path.join(rootDirectory, filePath);
  return {
    openFile: (filePath) => openByteSource(resolvePath(filePath)),
    async writeFile(filePath, bytes) {
      await mkdir(path.dirname(resolvePath(filePath)), { recursive: true });
      await writeFile(resolvePath(filePath), bytes);
    },
    appendFile: (filePath, bytes) =>
      appendFile(resolvePath(filePath), bytes, { flag: constants.O_WRONLY | constants.O_APPEND }),
    listDirectory: async (filePath) =>
      existsSync(resolvePath(filePath)) ? readdir(resolvePath(filePath)) : [],
    deletePath: (filePath) => rm(resolvePath(filePath), { recursive: true, force: true }),
    async getFreeBytes() {
      const { bavail, bsize } = await statfs(rootDirectory);
      return bavail * bsize;
    },
  };
}
