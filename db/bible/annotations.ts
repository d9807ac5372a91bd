import { sql } from '@/db/kysely';
import { type Page, prepareQuery } from '@/db/queries';
import type { Database } from '@/db/schema';
import { createSettingStore } from '@/db/settings';
import {
  type Bookmark,
  type ChapterReference,
  type Highlight,
  type HighlightColor,
  readingPositionSchema,
  toVerseReference,
  type VerseAnnotations,
  type VerseNote,
  type VerseReference,
} from '@/domain/bible';

import type { BibleTables } from './tables';

const VERSE_COLUMNS = ['book', 'chapter', 'verse'] as const;
const CANONICAL_ORDER = sql`book, chapter, verse`;

export const readingPositionStore = createSettingStore('settings', 'biblePosition', readingPositionSchema);

const selectAnnotationRows = prepareQuery<ChapterReference>()((builder, bind) => {
  const selectValues = (table: keyof BibleTables, column: string) =>
    builder
      .selectFrom(table)
      .select(['verse', sql.lit(table).as('table'), sql.ref<string>(column).as('value')])
      .where('book', '=', bind('book'))
      .where('chapter', '=', bind('chapter'));
  return selectValues('highlights', 'color')
    .unionAll(selectValues('bookmarks', 'id'))
    .unionAll(selectValues('verseNotes', 'text'));
});

/** Returns the annotations that exist in the chapter, by verse number. */
export async function selectChapterAnnotations(
  database: Database,
  reference: ChapterReference,
): Promise<Map<number, Partial<VerseAnnotations>>> {
  const annotationsByVerse = new Map<number, Partial<VerseAnnotations>>();
  for (const { verse, table, value } of await selectAnnotationRows(database, reference)) {
    const annotations = annotationsByVerse.get(verse) ?? {};
    if (table === 'highlights') annotations.highlightColor = value as HighlightColor;
    else if (table === 'bookmarks') annotations.isBookmarked = true;
    else annotations.noteText = value;
    annotationsByVerse.set(verse, annotations);
  }
  return annotationsByVerse;
}

export function selectBookmarks(database: Database, { offset, limit }: Page): Promise<Bookmark[]> {
  return database
    .selectFrom('bookmarks')
    .selectAll()
    .orderBy(CANONICAL_ORDER)
    .limit(limit)
    .offset(offset)
    .execute();
}

export function selectVerseNotes(database: Database, { offset, limit }: Page): Promise<VerseNote[]> {
  return database
    .selectFrom('verseNotes')
    .selectAll()
    .orderBy(CANONICAL_ORDER)
    .limit(limit)
    .offset(offset)
    .execute();
}

export async function upsertHighlight(database: Database, highlight: Highlight): Promise<void> {
  await database
    .insertInto('highlights')
    .values(highlight)
    .onConflict((conflict) => conflict.columns(VERSE_COLUMNS).doUpdateSet({ color: highlight.color }))
    .execute();
}

/** Does nothing if the verse is already bookmarked. */
export async function insertBookmark(database: Database, bookmark: Bookmark): Promise<void> {
  await database
    .insertInto('bookmarks')
    .values(bookmark)
    .onConflict((conflict) => conflict.columns(VERSE_COLUMNS).doNothing())
    .execute();
}

export async function upsertVerseNote(database: Database, note: VerseNote): Promise<void> {
  const { text, updatedAt } = note;
  await database
    .insertInto('verseNotes')
    .values(note)
    .onConflict((conflict) => conflict.columns(VERSE_COLUMNS).doUpdateSet({ text, updatedAt }))
    .execute();
}

export async function deleteAnnotation(
  database: Database,
  table: keyof BibleTables,
  reference: VerseReference,
): Promise<void> {
  await database
    .deleteFrom(table)
    .where((expression) => expression.and(toVerseReference(reference)))
    .execute();
}
