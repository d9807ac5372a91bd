import {
  type ArchiveHeader,
  assertValidContent,
  assertWithinLimit,
  BackupError,
  decodeHeader,
  encodeHeader,
  HEADER_BYTES,
  ITERATION_COUNT,
  NONCE_BYTES,
  SALT_BYTES,
  TAG_BYTES,
} from '@/domain/backup';
import type { Platform } from '@/platform';
import type { CipherParameters } from '@/platform/cryptography';
import type { ByteSource, FilePath } from '@/platform/files';
import type { ReportProgress } from '@/services/backup/progress';

import { runWithWriteBehind, type WriteBytes } from './writeBehind';

export const CHUNK_BYTES = 1024 * 1024;

export async function deriveCipherParameters(
  { cryptography }: Platform,
  header: ArchiveHeader,
  passphrase: string,
): Promise<CipherParameters> {
  const passphraseBytes = new TextEncoder().encode(passphrase.normalize('NFKC'));
  return {
    key: await cryptography.deriveKey(passphraseBytes, header.salt, header.iterationCount),
    nonce: header.nonce,
    associatedData: encodeHeader(header),
  };
}

/** Writes an archive file under a new salt and nonce. `writePlaintext` must await each `write`. */
export async function writeContainer(
  platform: Platform,
  path: FilePath,
  schemaVersion: number,
  passphrase: string,
  writePlaintext: (write: WriteBytes) => Promise<void>,
): Promise<void> {
  const { cryptography, files } = platform;
  const header = {
    schemaVersion,
    iterationCount: ITERATION_COUNT,
    salt: await cryptography.getRandomBytes(SALT_BYTES),
    nonce: await cryptography.getRandomBytes(NONCE_BYTES),
  };
  const encryptor = cryptography.createEncryptor(await deriveCipherParameters(platform, header, passphrase));
  let archiveBytes = HEADER_BYTES + TAG_BYTES;
  await files.writeFile(path, encodeHeader(header));
  await runWithWriteBehind(
    (bytes) => files.appendFile(path, bytes),
    async (write) => {
      await writePlaintext(async (plaintext) => {
        archiveBytes += plaintext.length;
        assertWithinLimit('archiveBytes', archiveBytes, 'tooLargeToBackUp');
        await write(encryptor.update(plaintext));
      });
      await write(encryptor.finalize());
    },
  );
}

/** Performs the checks that need no passphrase. */
export async function readHeader(source: ByteSource, supportedSchemaVersion: number): Promise<ArchiveHeader> {
  const header = decodeHeader(await source.read(0, HEADER_BYTES), supportedSchemaVersion);
  assertWithinLimit('archiveBytes', source.sizeBytes, 'tooLargeToRestore');
  assertValidContent(source.sizeBytes > HEADER_BYTES + TAG_BYTES, 'The archive has no ciphertext');
  return header;
}

/** One forward pass over an archive's plaintext, which is unauthenticated until `verifyTag` resolves. */
export interface PlaintextReader {
  sizeBytes: number;
  /** `offset` must not precede the end of the previous read. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Decrypts the remaining bytes and checks the tag. */
  verifyTag(): Promise<void>;
}

export function createPlaintextReader(
  { cryptography }: Platform,
  source: ByteSource,
  parameters: CipherParameters,
  reportProgress: ReportProgress,
): PlaintextReader {
  const decryptor = cryptography.createDecryptor(parameters);
  const sizeBytes = source.sizeBytes - HEADER_BYTES - TAG_BYTES;
  let position = 0;
  let readAhead: Promise<Uint8Array> | null = null;

  async function decryptNext(length: number): Promise<Uint8Array> {
    await reportProgress(position / sizeBytes);
    let ciphertext = await readAhead;
    if (!ciphertext || ciphertext.length < length)
      ciphertext = await source.read(HEADER_BYTES + position, length);
    position += length;
    // The next read overlaps with decryption. Its error surfaces when it is awaited.
    readAhead =
      ciphertext.length > length
        ? Promise.resolve(ciphertext.subarray(length))
        : source.read(HEADER_BYTES + position, CHUNK_BYTES);
    readAhead.catch(() => {});
    return decryptor.update(ciphertext.subarray(0, length));
  }

  async function skipTo(offset: number): Promise<void> {
    while (position < offset) await decryptNext(Math.min(CHUNK_BYTES, offset - position));
  }

  return {
    sizeBytes,
    async read(offset, length) {
      assertValidContent(
        offset >= position && offset + length <= sizeBytes,
        `${length} bytes at offset ${offset} are outside the unread range ${position} to ${sizeBytes}`,
      );
      await skipTo(offset);
      return decryptNext(length);
    },
    async verifyTag() {
      await skipTo(sizeBytes);
      if (!decryptor.verifyTag(await source.read(HEADER_BYTES + sizeBytes, TAG_BYTES)))
        throw new BackupError('cannotDecrypt', 'The authentication tag does not match');
    },
  };
}
