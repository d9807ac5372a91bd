import type { Platform } from '@/platform';
import { waitUntilUnlocked } from '@/services/lock';

import { withSharedPath } from './temporaryFiles';

const MIME_TYPES = {
  txt: 'text/plain',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** Waits for the unlock first: the system draws its share sheet above the lock screen. */
export async function shareFile(
  platform: Platform,
  file: { baseName: string; extension: keyof typeof MIME_TYPES; bytes: Uint8Array },
): Promise<void> {
  await waitUntilUnlocked(platform);
  await withSharedPath(platform, file, async (path) => {
    await platform.files.writeFile(path, file.bytes);
    await platform.sharing.shareFile(path, MIME_TYPES[file.extension]);
  });
}

export async function sharePdf(
  platform: Platform,
  document: { baseName: string; html: string },
): Promise<void> {
  await waitUntilUnlocked(platform);
  await withSharedPath(platform, { baseName: document.baseName, extension: 'pdf' }, (path) =>
    platform.sharing.sharePdf(path, document.html),
  );
}
