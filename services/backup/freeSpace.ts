import { BackupError } from '@/domain/backup';
import type { Platform } from '@/platform';
import { MIN_FREE_BYTES } from '@/services/storage';

export class InsufficientSpaceError extends BackupError {
  readonly missingBytes: number;

  constructor(requiredBytes: number, freeBytes: number) {
    super('insufficientSpace', `requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`);
    this.missingBytes = requiredBytes - freeBytes;
  }
}

/**
 * Rejects unless the database can still open after `byteCount` bytes are written. A write that meets a full
 * disk does not always say so: SQLite and the document picker can report a generic I/O error.
 */
export async function assertFreeSpace({ files }: Platform, byteCount: number): Promise<void> {
  const requiredBytes = byteCount + MIN_FREE_BYTES;
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < requiredBytes) throw new InsufficientSpaceError(requiredBytes, freeBytes);
}
