export { MAX_ARCHIVE_BYTES } from '@/platform/backup';

/** The unpacked size of every entry that is not an image. */
export const MAX_TABLE_BYTES = 200_000_000;
export const MAX_ENTRY_COUNT = 10_000;
