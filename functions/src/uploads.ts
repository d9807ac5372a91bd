import { createHash } from 'node:crypto';

import { parseArchiveHeader } from './archiveHeader';
import type { Archive, ArchiveRepository } from './archiveRepository';
import { HttpError } from './HttpError';
import { MAX_ACCOUNT_ARCHIVE_COUNT, MAX_ACCOUNT_BYTES, MAX_ARCHIVE_BYTES, PART_BYTES } from './limits';

interface UploadParameters {
  name: string;
  partCount: number;
  /** An earlier upload to discard, unless it completed or is the one being resumed. */
  abandonedHandle?: string;
}

/** Another account's `fileHandle` is absent from `repository`, so it gets the same response as a missing one. */
export async function requireArchive(repository: ArchiveRepository, fileHandle: string): Promise<Archive> {
  const archive = await repository.findArchive(fileHandle);
  if (!archive) throw new HttpError(404, 'No archive has this fileHandle');
  return archive;
}

function validatePart(part: Buffer, partIndex: number, partCount: number): void {
  if (partIndex >= partCount)
    throw new HttpError(400, `partIndex ${partIndex} is not below partCount ${partCount}`);
  if (part.length > PART_BYTES) throw new HttpError(413, `The part exceeds ${PART_BYTES} bytes`);
  const isLastPart = partIndex === partCount - 1;
  if ((partCount - 1) * PART_BYTES + (isLastPart ? part.length : 1) > MAX_ARCHIVE_BYTES)
    throw new HttpError(413, `The archive exceeds ${MAX_ARCHIVE_BYTES} bytes`);
  const minimumLength = isLastPart ? 1 : PART_BYTES;
  if (part.length < minimumLength)
    throw new HttpError(
      400,
      `Part ${partIndex} has ${part.length} bytes, expected at least ${minimumLength}`,
    );
}

/** An unfinished upload counts as the largest size that it can reach. */
function getQuotaBytes({ isComplete, sizeBytes, partCount }: Archive): number {
  return isComplete ? sizeBytes : Math.min(partCount * PART_BYTES, MAX_ARCHIVE_BYTES);
}

function exceedsQuota(archives: Archive[]): boolean {
  const totalBytes = archives.reduce((total, archive) => total + getQuotaBytes(archive), 0);
  return archives.length > MAX_ACCOUNT_ARCHIVE_COUNT || totalBytes > MAX_ACCOUNT_BYTES;
}

/** Reserves quota and stores part 0. The `fileHandle` is derived from the request, so a retry is idempotent. */
export async function startUpload(
  repository: ArchiveRepository,
  { name, partCount, abandonedHandle }: UploadParameters,
  firstPart: Buffer,
): Promise<Archive> {
  const { header, schemaVersion } = parseArchiveHeader(firstPart);
  validatePart(firstPart, 0, partCount);
  const fileHandle = createHash('sha256')
    .update(JSON.stringify([repository.uid, name, partCount]))
    .update(header)
    .digest('hex');

  if (abandonedHandle && abandonedHandle !== fileHandle) {
    const abandonedArchive = await repository.findArchive(abandonedHandle);
    if (abandonedArchive?.isComplete === false) await repository.deleteArchive(abandonedHandle);
  }

  const existingArchive = (await repository.listArchives()).find(
    (archive) => archive.fileHandle === fileHandle,
  );
  if (existingArchive?.storedPartCount) return existingArchive;

  // Reserving before listing guarantees that, of two concurrent uploads, at least one sees the other.
  await repository.writeReservation(fileHandle, { partCount, schemaVersion });
  if (exceedsQuota(await repository.listArchives())) {
    await repository.deleteArchive(fileHandle);
    throw new HttpError(
      409,
      `The quota is ${MAX_ACCOUNT_ARCHIVE_COUNT} archives and ${MAX_ACCOUNT_BYTES} bytes`,
    );
  }
  await repository.writePart(fileHandle, 0, firstPart);
  return requireArchive(repository, fileHandle);
}

/** Stores the next part. A part that is already stored is acknowledged and left unchanged. */
export async function continueUpload(
  repository: ArchiveRepository,
  { fileHandle, partIndex }: { fileHandle: string; partIndex: number },
  part: Buffer,
): Promise<Archive> {
  const archive = await requireArchive(repository, fileHandle);
  validatePart(part, partIndex, archive.partCount);
  if (partIndex < archive.storedPartCount) return archive;
  // Only startUpload writes part 0, after it has checked the header and the quota.
  if (partIndex === 0 || partIndex > archive.storedPartCount)
    throw new HttpError(400, `partIndex ${partIndex} is out of order`);
  await repository.writePart(fileHandle, partIndex, part);
  return requireArchive(repository, fileHandle);
}
