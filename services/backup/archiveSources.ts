import { MIGRATIONS } from '@/db/migrations';
import { assertWithinLimit, decodeHeader } from '@/domain/backup';
import type { Platform } from '@/platform';
import type { ByteSource } from '@/platform/files';
import type { PickedDocument } from '@/platform/pickers';

import { getCloudBackup } from './account';
import { readHeader } from './archive/container';
import { assertFreeSpace } from './freeSpace';
import { createProgressReporter, type TaskOptions } from './progress';
import { createScratchPath, deleteScratchFile } from './scratchFiles';

/** A temporary copy of an archive, which `dispose` deletes. */
export interface ArchiveSource extends ByteSource {
  /** Set for a picked file. */
  fileName?: string;
  /** Set for a download. */
  fileHandle?: string;
  dispose(): Promise<void>;
}

/** Resolves to null when the user cancels, and rejects a file whose header cannot be restored. */
export async function pickArchiveFile(platform: Platform): Promise<PickedDocument | null> {
  // The picker copies the file, whose size is not known yet.
  await assertFreeSpace(platform, 0);
  const file = await platform.pickers.pickDocument();
  try {
    if (file) await readHeader(file, MIGRATIONS.length);
    return file;
  } catch (error) {
    await file?.dispose();
    throw error;
  }
}

/** Downloads to a file, because a restore reads the archive twice and a wrong passphrase reads it again. */
export async function downloadArchive(
  platform: Platform,
  fileHandle: string,
  options: TaskOptions = {},
): Promise<ArchiveSource> {
  const { files } = platform;
  const path = createScratchPath(platform);
  const reportProgress = createProgressReporter(platform, 'downloading', options);
  await reportProgress(0);
  try {
    const parts = getCloudBackup(platform).store.get(fileHandle, {
      signal: options.signal,
      onProgress: (transferredBytes, totalBytes) =>
        options.onProgress?.({ step: 'downloading', ratio: transferredBytes / totalBytes }),
    });
    let sizeBytes = 0;
    await files.writeFile(path, new Uint8Array(0));
    for await (const part of parts) {
      if (sizeBytes === 0) decodeHeader(part, MIGRATIONS.length);
      sizeBytes += part.length;
      assertWithinLimit('archiveBytes', sizeBytes, 'tooLargeToRestore');
      await files.appendFile(path, part);
    }
    const source = await files.openFile(path);
    await reportProgress(1);
    return { ...source, fileHandle, dispose: () => deleteScratchFile(platform, path) };
  } catch (error) {
    await deleteScratchFile(platform, path);
    throw error;
  }
}
