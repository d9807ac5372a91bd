import { z } from 'zod';

import { t } from '@/constants/text';

import { BOOKS, getBook } from './books';

export interface ChapterReference {
  book: number;
  chapter: number;
}

export interface VerseReference extends ChapterReference {
  verse: number;
}

/** A whole chapter when `verse` is absent. */
export type Reference = ChapterReference & { verse?: number };

export interface Verse extends VerseReference {
  /** Empty for a verse that the translation numbers but omits. Line feeds separate lines of poetry. */
  text: string;
}

const ordinalSchema = z.int().min(1);

export const readingPositionSchema = z.object({
  position: z
    .object({ book: ordinalSchema.max(BOOKS.length), chapter: ordinalSchema, verse: ordinalSchema })
    .nullable()
    .default(null),
});

/** Returns an integer that identifies the verse and sorts in canonical order. */
export function toVerseId({ book, chapter, verse }: VerseReference): number {
  return book * 1_000_000 + chapter * 1000 + verse;
}

export function parseVerseId(verseId: number): VerseReference {
  return {
    book: Math.floor(verseId / 1_000_000),
    chapter: Math.floor(verseId / 1000) % 1000,
    verse: verseId % 1000,
  };
}

/** Drops every other property of a verse or an annotation. */
export function toVerseReference({ book, chapter, verse }: VerseReference): VerseReference {
  return { book, chapter, verse };
}

export function getBookName(book: number): string {
  return t(`bible.books.${getBook(book).key}.name`);
}

export function formatReference({ book, chapter, verse }: Reference): string {
  const bookName = getBook(book).key === 'psalms' ? t('bible.psalm') : getBookName(book);
  return verse === undefined ? `${bookName} ${chapter}` : `${bookName} ${chapter}:${verse}`;
}

/** Returns null for Genesis 1. */
export function getPreviousChapter({ book, chapter }: ChapterReference): ChapterReference | null {
  if (chapter > 1) return { book, chapter: chapter - 1 };
  return book > 1 ? { book: book - 1, chapter: getBook(book - 1).chapterCount } : null;
}

/** Returns null for Revelation 22. */
export function getNextChapter({ book, chapter }: ChapterReference): ChapterReference | null {
  if (chapter < getBook(book).chapterCount) return { book, chapter: chapter + 1 };
  return book < BOOKS.length ? { book: book + 1, chapter: 1 } : null;
}
