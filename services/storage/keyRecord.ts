import { z } from 'zod';

import type { Platform } from '@/platform';

import { StorageError } from './faults';

export const KEY_RECORD_NAME = 'sheaf.databaseKey';
const DATABASE_NAME_PREFIX = 'records-';

/** Replaces the key record while "Delete all data" is in progress. */
export const DELETION_TOMBSTONE = 'deleting';

/**
 * Names the live database and holds its key. Both are one secure-store value, so a single atomic
 * write switches to another database, or destroys the key and records that a deletion has begun.
 */
export interface KeyRecord {
  databaseName: string;
  keyHex: string;
}

type StoredKeyRecord = KeyRecord | typeof DELETION_TOMBSTONE;

export async function createKeyHex({ cryptography }: Platform): Promise<string> {
  return z.util.uint8ArrayToHex(await cryptography.getRandomBytes(32));
}

export async function createKeyRecord(platform: Platform): Promise<KeyRecord> {
  return {
    databaseName: `${DATABASE_NAME_PREFIX}${platform.cryptography.createUuid()}.db`,
    keyHex: await createKeyHex(platform),
  };
}

export async function readKeyRecord({ secrets }: Platform): Promise<StoredKeyRecord | null> {
  try {
    return JSON.parse((await secrets.getItem(KEY_RECORD_NAME)) ?? 'null');
  } catch (cause) {
    throw new StorageError('keyUnreadable', `Reading secret ${KEY_RECORD_NAME} failed`, { cause });
  }
}

export function writeKeyRecord({ secrets }: Platform, record: StoredKeyRecord): Promise<void> {
  return secrets.setItem(KEY_RECORD_NAME, JSON.stringify(record));
}

/** On a full disk, Android's secure store reports success but keeps the value only in memory. */
export async function rewriteKeyRecord(platform: Platform): Promise<void> {
  const record = await readKeyRecord(platform);
  if (record) await writeKeyRecord(platform, record);
}

export function deleteKeyRecord({ secrets }: Platform): Promise<void> {
  return secrets.removeItem(KEY_RECORD_NAME);
}

/** Returns the names of the live, staging and superseded databases. */
export async function listEncryptedDatabases({ sql }: Platform): Promise<string[]> {
  return (await sql.listDatabases()).filter((name) => name.startsWith(DATABASE_NAME_PREFIX));
}
