import { MAX_ARCHIVE_BYTES } from '@/platform/backup';

import { BackupError } from './BackupError';

export { MAX_ARCHIVE_BYTES };

/** The unpacked size of all entries that are not images. */
export const MAX_TABLE_BYTES = 200_000_000;
export const MAX_ENTRY_COUNT = 10_000;

/** The writer and the reader share these, so every archive that is written can be restored. */
export const ARCHIVE_LIMITS = {
  archiveBytes: MAX_ARCHIVE_BYTES,
  tableBytes: MAX_TABLE_BYTES,
  entryCount: MAX_ENTRY_COUNT,
};

export function assertWithinLimit(
  limitName: keyof typeof ARCHIVE_LIMITS,
  value: number,
  code: 'tooLargeToBackUp' | 'tooLargeToRestore',
): void {
  const limit = ARCHIVE_LIMITS[limitName];
  if (value > limit) throw new BackupError(code, `${limitName} ${value} exceeds the limit ${limit}`);
}
