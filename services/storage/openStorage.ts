import { openDatabase } from '@/db/openDatabase';
import type { Platform } from '@/platform';
import type { ServiceContext } from '@/services/context';
import { createEmitter } from '@/utils/emitter';

const DATABASE_NAME = 'sheaf.db';
const DATABASE_KEY_NAME = 'sheaf.databaseKey';

async function getDatabaseKey({ secrets, sql, cryptography }: Platform): Promise<string> {
  const storedKey = await secrets.getItem(DATABASE_KEY_NAME);
  if (storedKey !== null) return storedKey;
  if (await sql.hasDatabase(DATABASE_NAME)) throw new Error(`${DATABASE_NAME} exists but its key does not`);
  const keyHex = Array.from(await cryptography.getRandomBytes(32), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  await secrets.setItem(DATABASE_KEY_NAME, keyHex);
  return keyHex;
}

export async function openStorage(platform: Platform): Promise<ServiceContext> {
  const connection = await platform.sql.openEncrypted(DATABASE_NAME, await getDatabaseKey(platform));
  return { database: await openDatabase(connection), platform, changes: createEmitter() };
}
