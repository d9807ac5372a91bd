import { createHash, randomBytes } from 'node:crypto';

/** Returns random bytes behind a valid archive signature. */
export function createArchiveBytes(sizeBytes = 100, schemaVersion = 1) {
  const bytes = randomBytes(sizeBytes);
  bytes.write('SHEAF\x01', 'latin1');
  bytes.writeUInt16BE(schemaVersion, 6);
  return bytes;
}

export function toByteSource(bytes) {
  return { sizeBytes: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}

/** Jest compares megabytes slowly, so tests compare digests. `chunks` may be asynchronous. */
export async function hashChunks(chunks) {
  const hash = createHash('sha256');
  for await (const chunk of chunks) hash.update(chunk);
  return hash.digest('hex');
}
