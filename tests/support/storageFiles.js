import { createDecipheriv, createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { readKeyRecord } from '@/services/storage/keyRecord';

// The layout of SQLCipher 4: each page ends in a 16-byte IV and a 64-byte HMAC, and page 1 starts with a salt.
export const PAGE_SIZE = 4096;
const IV_OFFSET = PAGE_SIZE - 80;
const SALT_SIZE = 16;
const WAL_HEADER_SIZE = 32;
const FRAME_HEADER_SIZE = 24;

/** Returns the SHA-256 of every file under `rootDirectory`, keyed by relative path. */
export function hashFiles(rootDirectory) {
  return Object.fromEntries(
    readdirSync(rootDirectory, { recursive: true })
      .filter((name) => statSync(path.join(rootDirectory, name)).isFile())
      .map((name) => [
        name,
        createHash('sha256')
          .update(readFileSync(path.join(rootDirectory, name)))
          .digest('hex'),
      ]),
  );
}

export function flipByte(filePath, offset) {
  const bytes = readFileSync(filePath);
  bytes[offset] ^= 0xff;
  writeFileSync(filePath, bytes);
}

export async function getDatabasePath({ platform, rootDirectory }) {
  return path.join(rootDirectory, 'documents/SQLite', (await readKeyRecord(platform)).databaseName);
}

/** Returns the plaintext of every page in the live database and its WAL, including free pages and unused space. */
export async function decryptDatabasePages(installation) {
  const key = Buffer.from((await readKeyRecord(installation.platform)).keyHex, 'hex');
  const databasePath = await getDatabasePath(installation);

  function decryptPage(page, isFirstPage) {
    const decipher = createDecipheriv('aes-256-cbc', key, page.subarray(IV_OFFSET, IV_OFFSET + 16));
    return decipher.setAutoPadding(false).update(page.subarray(isFirstPage ? SALT_SIZE : 0, IV_OFFSET));
  }

  const pages = [];
  const databaseBytes = readFileSync(databasePath);
  for (let offset = 0; offset < databaseBytes.length; offset += PAGE_SIZE)
    pages.push(decryptPage(databaseBytes.subarray(offset), offset === 0));
  const walBytes = existsSync(`${databasePath}-wal`) ? readFileSync(`${databasePath}-wal`) : Buffer.alloc(0);
  for (let offset = WAL_HEADER_SIZE; offset < walBytes.length; offset += FRAME_HEADER_SIZE + PAGE_SIZE)
    pages.push(
      decryptPage(walBytes.subarray(offset + FRAME_HEADER_SIZE), walBytes.readUInt32BE(offset) === 1),
    );
  return Buffer.concat(pages);
}
