import { BIBLE_DATABASE_NAME, BIBLE_DATABASE_PREFIX } from '@/constants/bible';
import { openTextDatabase, type TextDatabase } from '@/db/bible';
import type { Platform } from '@/platform';
import { isCorruptionError } from '@/services/errors';

// Keyed by platform rather than by service context: a restore or a deletion does not affect the text.
const connections = new WeakMap<Platform, Promise<TextDatabase>>();

async function openCopy({ sql }: Platform): Promise<TextDatabase> {
  return openTextDatabase(await sql.openReadOnly(BIBLE_DATABASE_NAME));
}

/** Replaces every existing copy, those of earlier versions included, and opens the new one. */
async function installCopy(platform: Platform): Promise<TextDatabase> {
  const { sql } = platform;
  for (const databaseName of await sql.listDatabases()) {
    if (databaseName.startsWith(BIBLE_DATABASE_PREFIX)) await sql.deleteDatabase(databaseName);
  }
  await sql.copyBibleAsset(BIBLE_DATABASE_NAME);
  return openCopy(platform);
}

/** A rejected `connection` is evicted, so that the next read tries again. */
function cacheConnection(platform: Platform, connection: Promise<TextDatabase>): Promise<TextDatabase> {
  connections.set(platform, connection);
  connection.catch(() => connections.delete(platform));
  return connection;
}

function getConnection(platform: Platform): Promise<TextDatabase> {
  // `openCopy` rejects on the first run, and after an interrupted copy.
  return (
    connections.get(platform) ??
    cacheConnection(
      platform,
      openCopy(platform).catch(() => installCopy(platform)),
    )
  );
}

/** Runs `read` on the Bible text, which is opened on first use and copied again if it is found corrupt. */
export async function readBibleText<Result>(
  platform: Platform,
  read: (database: TextDatabase) => Promise<Result>,
): Promise<Result> {
  const connection = getConnection(platform);
  const database = await connection;
  try {
    return await read(database);
  } catch (error) {
    // A different cached connection means that a concurrent read has already started the repair.
    if (connections.get(platform) === connection) {
      if (!isCorruptionError(error)) throw error;
      void cacheConnection(
        platform,
        database.destroy().then(() => installCopy(platform)),
      );
    }
    return read(await getConnection(platform));
  }
}
