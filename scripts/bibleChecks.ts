import { BIBLE_VERSE_COUNT } from '@/constants/bible';
import { BOOKS } from '@/domain/bible/books';
import type { Verse } from '@/domain/bible/references';

const BOOK_COUNT = 66;
const CHAPTER_COUNT = 1189;

function checkValue(name: string, actual: number, expected: number): void {
  if (actual !== expected) throw new Error(`${name} is ${actual}, expected ${expected}`);
}

/** Throws unless `verses` is the complete text, with each chapter numbered consecutively from 1. */
export function checkCompleteness(verses: Verse[]): void {
  const firstVerses = verses.filter(({ verse }) => verse === 1);
  checkValue('Book count', new Set(verses.map(({ book }) => book)).size, BOOK_COUNT);
  checkValue('Chapter count', firstVerses.length, CHAPTER_COUNT);
  checkValue('Count of verses with text', verses.filter(({ text }) => text !== '').length, BIBLE_VERSE_COUNT);
  for (const { book, key, chapterCount } of BOOKS)
    checkValue(
      `Chapter count of ${key}`,
      firstVerses.filter((first) => first.book === book).length,
      chapterCount,
    );
  for (const [index, { book, chapter, verse }] of verses.entries()) {
    if (verse > 1)
      checkValue(`Verse number in book ${book}, chapter ${chapter}`, verse, verses[index - 1].verse + 1);
  }
}
