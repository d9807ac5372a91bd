export const PART_BYTES = 8 * 1024 * 1024;
export const MAX_ARCHIVE_BYTES = 500_000_000;
export const MAX_ACCOUNT_ARCHIVE_COUNT = 10;
export const MAX_ACCOUNT_BYTES = 1_000_000_000;
export const UPLOAD_EXPIRY_MS = 24 * 60 * 60 * 1000;
