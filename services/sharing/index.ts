import type { Platform } from '@/platform';
import type { FilePath } from '@/platform/files';

import { SHARED_DIRECTORY } from './temporaryFiles';

const MIME_TYPES = {
  txt: 'text/plain',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** Returns a unique cache path. `baseName` may be users' text. */
export function createSharedPath(platform: Platform, baseName: string, extension: string): FilePath {
  const safeName = baseName.replace(/[^\p{L}\p{N}]+/gu, '-').slice(0, 60);
  return `${SHARED_DIRECTORY}/${platform.cryptography.createUuid()}/${safeName}.${extension}`;
}

export async function shareFile(
  platform: Platform,
  file: { baseName: string; extension: keyof typeof MIME_TYPES; bytes: Uint8Array },
): Promise<void> {
  const path = createSharedPath(platform, file.baseName, file.extension);
  await platform.files.writeFile(path, file.bytes);
  await platform.sharing.shareFile(path, MIME_TYPES[file.extension]);
}

export async function sharePdf(
  platform: Platform,
  document: { baseName: string; html: string },
): Promise<void> {
  await platform.sharing.sharePdf(createSharedPath(platform, document.baseName, 'pdf'), document.html);
}
