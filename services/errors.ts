import { t } from '@/constants/text';
import { ValidationError } from '@/domain/validation';

/** Matches the messages of SQLite, POSIX and Foundation. Native modules expose no error code for this. */
export function isDiskFullError(error: unknown): boolean {
  return /disk is full|ENOSPC|no space left|out of space|enough space/i.test(String(error));
}

/**
 * Matches SQLITE_CORRUPT and SQLITE_NOTADB. After a page fails its HMAC, SQLCipher also fails every
 * later statement with a bare SQLITE_ERROR, whose default message is "SQL logic error".
 */
export function isCorruptionError(error: unknown): boolean {
  return /disk image is malformed|malformed database schema|file is not a database|SQL logic error/i.test(
    String(error),
  );
}

/** Returns the text that users see for `error`. */
export function getErrorMessage(
  error: unknown,
  defaultMessage: string = t('common.errors.actionFailed'),
): string {
  if (error instanceof ValidationError) return error.userMessage;
  return isDiskFullError(error) ? t('common.errors.diskFull') : defaultMessage;
}
