import { sql } from '@/db/kysely';
import { type Page, prepareQuery } from '@/db/queries';
import {
  type ChapterReference,
  parseVerseId,
  type SearchResult,
  toVerseId,
  type VerseReference,
} from '@/domain/bible';

import type { TextDatabase, TextSchema } from './textDatabase';

/** Does not occur in the text. */
const MATCH_DELIMITER = '|';

const selectVerseRange = prepareQuery<{ startId: number; endId: number }, TextSchema>()((builder, bind) =>
  builder
    .selectFrom('verses')
    .select(['book', 'chapter', 'verse', 'text', 'heading'])
    .where('id', '>', bind('startId'))
    .where('id', '<', bind('endId'))
    .orderBy('id'),
);

export function selectChapterVerses(database: TextDatabase, { book, chapter }: ChapterReference) {
  return selectVerseRange(database, {
    startId: toVerseId({ book, chapter, verse: 0 }),
    endId: toVerseId({ book, chapter: chapter + 1, verse: 0 }),
  });
}

/** Returns the text of each of `references`, in order, or null where the verse does not exist. */
export async function selectVerseTexts(
  database: TextDatabase,
  references: VerseReference[],
): Promise<(string | null)[]> {
  if (references.length === 0) return [];
  const rows = await database
    .selectFrom('verses')
    .select(['id', 'verse', 'text'])
    .where('id', 'in', references.map(toVerseId))
    .execute();
  // A typed verse number above 999 has the id of a verse in a later chapter.
  return references.map(
    (reference) =>
      rows.find(({ id, verse }) => id === toVerseId(reference) && verse === reference.verse)?.text ?? null,
  );
}

/** Quotes each phrase, so that FTS5 reads no operator in it. A NUL character would terminate the expression. */
function toMatchExpression(phrases: string[]): string {
  return phrases.map((phrase) => `"${phrase.replace(/["\0]/g, ' ')}"`).join(' ');
}

const selectMatchCount = prepareQuery<{ expression: string }, TextSchema>()((builder, bind) =>
  builder
    .selectFrom('verseIndex')
    .select(builder.fn.countAll<number>().as('matchCount'))
    .where(sql<boolean>`verseIndex MATCH ${bind('expression')}`),
);

export async function countMatchingVerses(database: TextDatabase, phrases: string[]): Promise<number> {
  if (phrases.length === 0) return 0;
  const [{ matchCount }] = await selectMatchCount(database, { expression: toMatchExpression(phrases) });
  return matchCount;
}

const selectMatchPage = prepareQuery<Page & { expression: string }, TextSchema>()((builder, bind) =>
  builder
    .selectFrom('verseIndex')
    .select('rowid')
    .select(sql<string>`highlight(verseIndex, 0, ${MATCH_DELIMITER}, ${MATCH_DELIMITER})`.as('delimitedText'))
    .where(sql<boolean>`verseIndex MATCH ${bind('expression')}`)
    .orderBy('rowid')
    // SQLite recompiles a statement on every execution when its LIMIT is a bare parameter.
    .limit(sql<number>`${bind('limit')} + 0`)
    .offset(bind('offset')),
);

/** Returns the verses that contain all `phrases`, in canonical order. */
export async function selectMatchingVerses(
  database: TextDatabase,
  phrases: string[],
  page: Page,
): Promise<SearchResult[]> {
  if (phrases.length === 0) return [];
  const rows = await selectMatchPage(database, { ...page, expression: toMatchExpression(phrases) });
  return rows.map(({ rowid, delimitedText }) => {
    const { book, chapter, verse } = parseVerseId(rowid);
    const segments = delimitedText
      .split(MATCH_DELIMITER)
      .map((text, index) => ({ text, isMatch: index % 2 === 1 }));
    return { book, chapter, verse, segments };
  });
}
