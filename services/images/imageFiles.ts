import { z } from 'zod';

import type { ImageFileRow } from '@/db/images/tables';
import type { Platform } from '@/platform';
import type { CipherParameters } from '@/platform/cryptography';
import type { FilePath } from '@/platform/files';

// An image file is AES-256-GCM ciphertext followed by its tag.

export const IMAGE_DIRECTORY = 'documents/images';

const CHUNK_SIZE_BYTES = 1024 * 1024;
const TAG_SIZE_BYTES = 16;

export class ImageUnreadableError extends Error {
  readonly imageId: string;

  constructor(imageId: string, reason: string) {
    super(`Image ${imageId} is unreadable: ${reason}`);
    this.imageId = imageId;
  }
}

/** Await each call before the next. */
export interface ImageWriter {
  write(plaintext: Uint8Array): Promise<void>;
  /** Completes the file and returns the number of plaintext bytes written. */
  finalize(): Promise<number>;
}

export function getImagePath(fileName: string): FilePath {
  return `${IMAGE_DIRECTORY}/${fileName}`;
}

function getCipherParameters({ imageId, keyHex }: ImageFileRow): CipherParameters {
  return {
    key: z.util.hexToUint8Array(keyHex),
    // A constant nonce is safe because each key encrypts exactly one message.
    nonce: new Uint8Array(12),
    associatedData: new TextEncoder().encode(imageId),
  };
}

export async function createImageWriter(
  { cryptography, files }: Platform,
  file: ImageFileRow,
): Promise<ImageWriter> {
  const path = getImagePath(file.fileName);
  const encryptor = cryptography.createEncryptor(getCipherParameters(file));
  let sizeBytes = 0;
  await files.writeFile(path, new Uint8Array(0));
  return {
    async write(plaintext) {
      for (let offset = 0; offset < plaintext.length; offset += CHUNK_SIZE_BYTES)
        await files.appendFile(path, encryptor.update(plaintext.subarray(offset, offset + CHUNK_SIZE_BYTES)));
      sizeBytes += plaintext.length;
    },
    async finalize() {
      await files.appendFile(path, encryptor.finalize());
      return sizeBytes;
    },
  };
}

export async function decryptImageFile(
  { cryptography, files }: Platform,
  file: ImageFileRow & { sizeBytes: number },
  onChunk: (plaintext: Uint8Array, offset: number) => unknown,
): Promise<void> {
  const { imageId, sizeBytes } = file;
  const source = await files.openFile(getImagePath(file.fileName)).catch((error) => {
    throw new ImageUnreadableError(imageId, String(error));
  });
  if (source.sizeBytes !== sizeBytes + TAG_SIZE_BYTES)
    throw new ImageUnreadableError(
      imageId,
      `file size ${source.sizeBytes} does not match sizeBytes ${sizeBytes}`,
    );
  const decryptor = cryptography.createDecryptor(getCipherParameters(file));
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_SIZE_BYTES) {
    const ciphertext = await source.read(offset, Math.min(CHUNK_SIZE_BYTES, sizeBytes - offset));
    await onChunk(decryptor.update(ciphertext), offset);
  }
  if (!decryptor.verifyTag(await source.read(sizeBytes, TAG_SIZE_BYTES)))
    throw new ImageUnreadableError(imageId, 'authentication tag mismatch');
}
