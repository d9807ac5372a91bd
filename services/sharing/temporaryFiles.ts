import type { Platform } from '@/platform';
import type { FilePath } from '@/platform/files';

const SHARED_DIRECTORY = 'cache/shared';

/** Holds encrypted archives while they are uploaded or restored. */
export const ARCHIVE_DIRECTORY = 'cache/archives';

/** Sheaf's own directories, then those of the Expo modules that write plaintext copies. */
const TEMPORARY_DIRECTORIES: FilePath[] = [
  SHARED_DIRECTORY,
  ARCHIVE_DIRECTORY,
  'cache/DocumentPicker',
  'cache/ImagePicker',
  'cache/ImageManipulator',
  'cache/Print',
];

/** On Android, the receiving app may still be reading a file after the share sheet has closed. */
const RETENTION_MS = 10 * 60_000;

const releaseTimesByPlatform = new WeakMap<Platform, Map<FilePath, number>>();

function getReleaseTimes(platform: Platform): Map<FilePath, number> {
  const releaseTimes = releaseTimesByPlatform.get(platform) ?? new Map<FilePath, number>();
  releaseTimesByPlatform.set(platform, releaseTimes);
  return releaseTimes;
}

/**
 * Calls `writeAndShare` with a unique cache path, whose retention period starts when the call settles.
 * `baseName` may be users' text.
 */
export async function withSharedPath(
  platform: Platform,
  { baseName, extension }: { baseName: string; extension: string },
  writeAndShare: (path: FilePath) => Promise<void>,
): Promise<void> {
  // The limit counts code points, so that it never splits a surrogate pair.
  const safeName = [...baseName.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-')].slice(0, 60).join('');
  const directory: FilePath = `${SHARED_DIRECTORY}/${platform.cryptography.createUuid()}`;
  try {
    await writeAndShare(`${directory}/${safeName}.${extension}`);
  } finally {
    getReleaseTimes(platform).set(directory, platform.clock.getCurrentTime().getTime());
  }
}

export async function deleteExpiredSharedFiles(platform: Platform): Promise<void> {
  const releaseTimes = getReleaseTimes(platform);
  for (const [directory, releaseTimeMs] of releaseTimes) {
    // The absolute value keeps a clock that was set backwards from extending the retention.
    if (Math.abs(platform.clock.getCurrentTime().getTime() - releaseTimeMs) < RETENTION_MS) continue;
    await platform.files.deletePath(directory);
    releaseTimes.delete(directory);
  }
}

export async function deleteTemporaryFiles({ files }: Platform): Promise<void> {
  await Promise.all(TEMPORARY_DIRECTORIES.map((path) => files.deletePath(path)));
}
