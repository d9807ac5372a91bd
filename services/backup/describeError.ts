import { t } from '@/constants/text';
import {
  BackupError,
  formatByteCount,
  MAX_ARCHIVE_BYTES,
  MAX_ENTRY_COUNT,
  MAX_TABLE_BYTES,
} from '@/domain/backup';
import { BackupStoreError } from '@/platform/backup';
import { isDiskFullError } from '@/services/errors';
import { ImageUnreadableError } from '@/services/images';

import { InsufficientSpaceError } from './freeSpace';

function classifyError(error: unknown) {
  if (error instanceof BackupError || error instanceof BackupStoreError) return error.code;
  if (error instanceof ImageUnreadableError) return 'imageUnreadable';
  return isDiskFullError(error) ? 'diskFull' : 'unknown';
}

/** Returns the text that users see for a failed backup, restore or store request. */
export function describeBackupError(error: unknown): { title: string; message: string } {
  const code = classifyError(error);
  return {
    title: t(`backup.errors.${code}.title`),
    message: t(`backup.errors.${code}.message`, {
      archiveSize: formatByteCount(MAX_ARCHIVE_BYTES),
      tableSize: formatByteCount(MAX_TABLE_BYTES),
      entryCount: MAX_ENTRY_COUNT,
      missingMegabytes:
        error instanceof InsufficientSpaceError ? Math.ceil(error.missingBytes / 1_000_000) : 0,
    }),
  };
}
