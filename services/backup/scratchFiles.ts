import type { Platform } from '@/platform';
import type { FilePath } from '@/platform/files';
import { ARCHIVE_DIRECTORY } from '@/services/sharing/temporaryFiles';

export function createScratchPath({ cryptography }: Platform): FilePath {
  return `${ARCHIVE_DIRECTORY}/${cryptography.createUuid()}`;
}

/** Never rejects: the file is encrypted, and the next launch deletes it if this call cannot. */
export function deleteScratchFile({ files }: Platform, path: FilePath): Promise<void> {
  return files.deletePath(path).catch(() => {});
}
