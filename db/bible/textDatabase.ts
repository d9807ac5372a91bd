import type { Kysely as KyselyDatabase } from 'kysely';

import { BIBLE_VERSE_COUNT } from '@/constants/bible';
import { createDialect, createDriver } from '@/db/driver';
import { Kysely } from '@/db/kysely';
import { prepareQuery } from '@/db/queries';
import type { Verse } from '@/domain/bible';
import type { SqlConnection } from '@/platform/sql';

/** The tables that scripts/buildBible.ts writes. */
export interface TextSchema {
  /** `id` is `toVerseId`. `heading` is a psalm's title, or a stanza's letter in Psalm 119. */
  verses: Verse & { id: number; heading: string | null };
  /** The FTS5 index of `verses.text`. */
  verseIndex: { rowid: number };
  /** One row, stored in the last bytes of the file. */
  trailer: { verseCount: number };
}

export type TextDatabase = KyselyDatabase<TextSchema>;

const selectTrailer = prepareQuery<void, TextSchema>()((builder) =>
  builder.selectFrom('trailer').select('verseCount'),
);

/** Takes ownership of `connection`. Rejects a file that is truncated at any offset, without scanning it. */
export async function openTextDatabase(connection: SqlConnection): Promise<TextDatabase> {
  const database = new Kysely<TextSchema>({ dialect: createDialect(createDriver(connection)) });
  try {
    // The file never changes, so one shared lock is kept instead of locking it for each statement.
    await connection.executeScript('PRAGMA locking_mode = EXCLUSIVE');
    const verseCount = (await selectTrailer(database)).at(0)?.verseCount;
    if (verseCount !== BIBLE_VERSE_COUNT)
      throw new Error(`trailer.verseCount is ${verseCount}, expected ${BIBLE_VERSE_COUNT}`);
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}
