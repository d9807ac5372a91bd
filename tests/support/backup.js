import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createCipheriv, createDecipheriv, createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from '@/db/kysely';
import { saveEntry } from '@/services/activity';
import { restoreArchive } from '@/services/backup';
import { writeArchive } from '@/services/backup/writeArchive';
import { listImages, readImage, saveImage } from '@/services/images';
import { saveReturnVisit } from '@/services/visits';

import { createTestContext } from './testContext';

export const PASSPHRASE = 'barley harvest 1914';

/** Depends on the same inputs as PBKDF2, without its cost. */
function deriveTestKey(passphrase, salt, iterationCount) {
  return createHash('sha256').update(passphrase).update(salt).update(String(iterationCount)).digest();
}

/** No backup test cuts the power: a copy of the files sees every committed write, flushed or not. */
export function disableFsync({ sql: provider }) {
  const { openEncrypted } = provider;
  provider.openEncrypted = async (...args) => {
    const connection = await openEncrypted(...args);
    return {
      ...connection,
      executeScript: (source) =>
        connection.executeScript(source.replace('synchronous = FULL', 'synchronous = OFF')),
    };
  };
}

export function addImage(context, bytes) {
  return saveImage(context, { mimeType: 'image/jpeg', bytes }, [], async () => {});
}

/** Returns a context that uses `deriveTestKey`. With `label`, a person, an entry and an image contain that text. */
export async function createBackupContext(label) {
  const context = await createTestContext();
  await sql`PRAGMA synchronous = OFF`.execute(context.database);
  disableFsync(context.platform);
  context.platform.cryptography.deriveKey = async (...args) => deriveTestKey(...args);
  if (label) {
    await saveReturnVisit(context, { label });
    await saveEntry(context, { date: '2027-01-14', hours: 0, minutes: label.length, note: label });
    await addImage(context, strToU8(label));
  }
  return context;
}

export async function createArchive(context, passphrase = PASSPHRASE) {
  await writeArchive(context, 'cache/test.sheaf', passphrase);
  const archive = readFileSync(path.join(context.rootDirectory, 'cache/test.sheaf'));
  await context.platform.files.deletePath('cache/test.sheaf');
  return archive;
}

export function createByteSource(bytes) {
  return {
    sizeBytes: bytes.length,
    read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  };
}

/** A `target` without a database restores as a recovery screen does. */
export function restoreBytes(target, bytes, { passphrase = PASSPHRASE, ...options } = {}) {
  const context = target.database ? target : null;
  return restoreArchive({ platform: target.platform, context }, createByteSource(bytes), passphrase, {
    waitForUser: async () => {},
    ...options,
  });
}

/** Returns the rows of all but the device tables in storage order, and each image's hash. */
export async function dumpData(context) {
  const { database } = context;
  const { rows: tables } = await sql`select name from sqlite_schema
    where type = 'table' and name not like 'device%' and name not like 'sqlite%'`.execute(database);
  const dump = { imageHashes: [] };
  for (const { name } of tables)
    dump[name] = (await sql`select * from ${sql.id(name)} not indexed`.execute(database)).rows;
  for (const { id } of await listImages(context)) {
    const { bytes } = await readImage(context, id);
    dump.imageHashes.push(createHash('sha256').update(bytes).digest('hex'));
  }
  return dump;
}

function createTestCipher(createCipher, header) {
  const key = deriveTestKey(PASSPHRASE, header.subarray(12, 28), header.readUInt32BE(8));
  return createCipher('aes-256-gcm', key, header.subarray(28, 40)).setAAD(header);
}

export function decryptArchive(archive) {
  return createTestCipher(createDecipheriv, archive.subarray(0, 40)).update(archive.subarray(40, -16));
}

/** Returns a correctly encrypted copy of `archive` whose plaintext is `editZip(zipBytes)`. */
export function editPlaintext(archive, editZip) {
  const header = archive.subarray(0, 40);
  const cipher = createTestCipher(createCipheriv, header);
  const ciphertext = cipher.update(editZip(decryptArchive(archive)));
  return Buffer.concat([header, ciphertext, cipher.final(), cipher.getAuthTag()]);
}

/** `editTexts` mutates an object that maps entry names to their text. */
export function editEntries(archive, editTexts) {
  const mapValues = (object, convert) =>
    Object.fromEntries(Object.entries(object).map(([name, value]) => [name, convert(value)]));
  return editPlaintext(archive, (zipBytes) => {
    const texts = mapValues(unzipSync(zipBytes), strFromU8);
    editTexts(texts);
    return zipSync(mapValues(texts, (text) => Uint8Array.from(strToU8(text))));
  });
}
