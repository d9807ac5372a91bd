import { MIGRATIONS } from '@/db/migrations';
import { openDatabase } from '@/db/openDatabase';
import type { Platform } from '@/platform';
import type { ServiceContext } from '@/services/context';
import { createEmitter } from '@/utils/emitter';

import { completeDeletion } from './deletion';
import { StorageError } from './faults';
import {
  createKeyRecord,
  DELETION_TOMBSTONE,
  type KeyRecord,
  listEncryptedDatabases,
  readKeyRecord,
  writeKeyRecord,
} from './keyRecord';

async function resolveKeyRecord(platform: Platform): Promise<KeyRecord> {
  let record = await readKeyRecord(platform);
  if (record === DELETION_TOMBSTONE) {
    await completeDeletion(platform);
    record = null;
  }
  const databaseNames = await listEncryptedDatabases(platform);
  if (databaseNames.length > 0 && !(record && databaseNames.includes(record.databaseName)))
    throw new StorageError('keyMissing', `The secure store has no key for ${databaseNames.join(', ')}`);
  // On iOS the secure store outlives the app. Whoever reinstalls it must not inherit the account's session.
  if (record && databaseNames.length === 0) await platform.backup?.account.eraseSession();
  if (!record) {
    // The key is stored first, so that an interruption never leaves a database without one.
    record = await createKeyRecord(platform);
    await writeKeyRecord(platform, record);
  }
  return record;
}

/** Opens the live database, or creates it on the first launch. An interrupted "Delete all data" finishes first. */
export async function openStorage(
  platform: Platform,
  onSqlError?: (error: unknown) => void,
): Promise<ServiceContext> {
  const { databaseName, keyHex } = await resolveKeyRecord(platform);
  const connection = await platform.sql.openEncrypted(databaseName, keyHex);
  const database = await openDatabase(connection, MIGRATIONS, onSqlError);
  return { database, platform, changes: createEmitter() };
}
