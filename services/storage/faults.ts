import { SchemaVersionError } from '@/db/openDatabase';
import type { Platform } from '@/platform';
import { EncryptionUnavailableError } from '@/platform/sql';
import { isCorruptionError, isDiskFullError } from '@/services/errors';

export const MIN_FREE_BYTES = 10 * 1024 * 1024;

/** Why the records cannot be used. Each fault has a recovery screen. */
export type StorageFault =
  | 'keyUnreadable'
  | 'keyMissing'
  | 'corrupt'
  | 'corruptAfterOpen'
  | 'diskFull'
  | 'newerVersion'
  | 'encryptionUnavailable'
  | 'deletionIncomplete'
  | 'unknown';

export class StorageError extends Error {
  readonly fault: StorageFault;

  constructor(fault: StorageFault, message: string, options?: ErrorOptions) {
    super(message, options);
    this.fault = fault;
  }
}

/** Classifies an error thrown by `openStorage`. */
export async function classifyOpenError({ files }: Platform, error: unknown): Promise<StorageFault> {
  if (error instanceof StorageError) return error.fault;
  if (error instanceof SchemaVersionError) return 'newerVersion';
  if (error instanceof EncryptionUnavailableError) return 'encryptionUnavailable';
  if (isCorruptionError(error)) return 'corrupt';
  if (isDiskFullError(error)) return 'diskFull';
  // Without space for the WAL index, SQLite reports SQLITE_IOERR or SQLITE_CANTOPEN, not SQLITE_FULL.
  const freeBytes = await files.getFreeBytes().catch(() => Infinity);
  return freeBytes < MIN_FREE_BYTES ? 'diskFull' : 'unknown';
}
