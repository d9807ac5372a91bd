import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { ByteSource, FilePath, FileStore } from '@/platform/files';

function resolveSegments(path: FilePath): [Directory, ...string[]] {
  const [rootName, ...segments] = path.split('/');
  return [rootName === 'cache' ? Paths.cache : Paths.document, ...segments];
}

export function resolveFile(path: FilePath): File {
  return new File(...resolveSegments(path));
}

function assertExists(file: File): void {
  if (!file.exists) throw new Error(`File ${file.name} does not exist`);
}

/**
 * `File.write` mishandles a full disk: appending raises an Objective-C exception on iOS, and Android
 * ignores a short write. A handle throws an ordinary error on both.
 */
function appendBytes(file: File, bytes: Uint8Array): void {
  assertExists(file);
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

export function toByteSource(file: File): ByteSource {
  assertExists(file);
  const sizeBytes = file.size;
  return {
    sizeBytes,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(Math.max(0, Math.min(length, sizeBytes - offset)));
      } finally {
        handle.close();
      }
    },
  };
}

export const files: FileStore = {
  openFile: async (path) => toByteSource(resolveFile(path)),
  async writeFile(path, bytes) {
    const file = resolveFile(path);
    file.create({ intermediates: true, overwrite: true });
    appendBytes(file, bytes);
  },
  appendFile: async (path, bytes) => appendBytes(resolveFile(path), bytes),
  async listDirectory(path) {
    const directory = new Directory(...resolveSegments(path));
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async deletePath(path) {
    const segments = resolveSegments(path);
    for (const entry of [new Directory(...segments), new File(...segments)]) {
      if (entry.exists) entry.delete();
    }
  },
  getFreeBytes: async () => Paths.availableDiskSpace,
};
