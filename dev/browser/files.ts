import type { ByteSource, FilePath, FileStore } from '@/platform/files';

import { getDevState } from './devState';

async function getDirectory(segments: string[], create = false): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const segment of segments) directory = await directory.getDirectoryHandle(segment, { create });
  return directory;
}

async function getFileHandle(path: FilePath, create = false): Promise<FileSystemFileHandle> {
  const segments = path.split('/');
  return (await getDirectory(segments.slice(0, -1), create)).getFileHandle(segments.at(-1)!, { create });
}

export async function getFile(path: FilePath): Promise<File> {
  return (await getFileHandle(path)).getFile();
}

async function writeBytes(path: FilePath, bytes: Uint8Array, isAppending: boolean): Promise<void> {
  if (getDevState().isDiskFull) throw new Error('ENOSPC: no space left on device');
  const handle = await getFileHandle(path, !isAppending);
  const position = isAppending ? (await handle.getFile()).size : 0;
  const stream = await handle.createWritable({ keepExistingData: isAppending });
  await stream.write({ type: 'write', position, data: bytes.slice() });
  await stream.close();
}

function ignoreNotFound(error: Error): undefined {
  if (error.name !== 'NotFoundError') throw error;
}

export function toByteSource(blob: Blob): ByteSource {
  return {
    sizeBytes: blob.size,
    read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

export const files: FileStore = {
  openFile: async (path) => toByteSource(await getFile(path)),
  writeFile: (path, bytes) => writeBytes(path, bytes, false),
  appendFile: (path, bytes) => writeBytes(path, bytes, true),
  async listDirectory(path) {
    const directory = await getDirectory(path.split('/')).catch(ignoreNotFound);
    return directory ? Array.fromAsync(directory.keys()) : [];
  },
  async deletePath(path) {
    const segments = path.split('/');
    await getDirectory(segments.slice(0, -1))
      .then((directory) => directory.removeEntry(segments.at(-1)!, { recursive: true }))
      .catch(ignoreNotFound);
  },
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return getDevState().isDiskFull ? 0 : quota - usage;
  },
};
