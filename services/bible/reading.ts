import {
  readingPositionStore,
  selectChapterAnnotations,
  selectChapterVerses,
  selectVerseTexts,
} from '@/db/bible';
import {
  type ChapterReference,
  type Verse,
  type VerseAnnotations,
  type VerseReference,
} from '@/domain/bible';
import { commitChange, type ServiceContext } from '@/services/context';

import { readBibleText } from './textConnection';

const FIRST_VERSE: VerseReference = { book: 1, chapter: 1, verse: 1 };

export interface ChapterVerse extends Verse, VerseAnnotations {
  heading: string | null;
}

export interface Chapter extends ChapterReference {
  /** Numbered consecutively from 1. */
  verses: ChapterVerse[];
}

export async function getChapter(
  { database, platform }: ServiceContext,
  reference: ChapterReference,
): Promise<Chapter> {
  const [verses, annotationsByVerse] = await Promise.all([
    readBibleText(platform, (textDatabase) => selectChapterVerses(textDatabase, reference)),
    selectChapterAnnotations(database, reference),
  ]);
  return {
    book: reference.book,
    chapter: reference.chapter,
    verses: verses.map((verse) => ({
      highlightColor: null,
      isBookmarked: false,
      noteText: null,
      ...verse,
      ...annotationsByVerse.get(verse.verse),
    })),
  };
}

export async function attachVerseTexts<Item extends VerseReference>(
  { platform }: ServiceContext,
  items: Item[],
): Promise<(Item & { verseText: string })[]> {
  const texts = await readBibleText(platform, (database) => selectVerseTexts(database, items));
  return items.map((item, index) => ({ ...item, verseText: texts[index] ?? '' }));
}

/** Returns the verse at which reading stopped, or Genesis 1:1 when `hasStarted` is false. */
export async function getReadingPosition(context: ServiceContext) {
  const { position } = await readingPositionStore.read(context.database);
  const [verse] = await attachVerseTexts(context, [position ?? FIRST_VERSE]);
  return { ...verse, hasStarted: position !== null };
}

export function saveReadingPosition(context: ServiceContext, position: VerseReference): Promise<void> {
  return commitChange(context, ['biblePosition'], (transaction) =>
    readingPositionStore.update(transaction, { position }),
  );
}
