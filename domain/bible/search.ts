import { t } from '@/constants/text';
import { normalizeText } from '@/utils/text';

import { BOOKS } from './books';
import { getBookName, type Reference, type VerseReference } from './references';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

export interface SearchResult extends VerseReference {
  segments: TextSegment[];
}

/** Splits `query` into distinct words and quoted phrases. An unpaired quotation mark separates words. */
export function parseSearchPhrases(query: string): string[] {
  const text = normalizeText(query).replace(/[“”„«»]/g, '"');
  const phrases = (text.match(/"[^"]*"|[^ "]+/g) ?? []).map((phrase) => phrase.replaceAll('"', '').trim());
  return [...new Set(phrases)].filter(Boolean);
}

/** Captures the book, the chapter and the verse. The rest, as in 3:16a or 3:16-18, is ignored. */
const REFERENCE_PATTERN =
  /^([1-3]? ?[a-z][a-z ]*)\.? ?(?:(\d+)(?: ?[:. v] ?(\d+)[ab]?)?(?: ?[-–,:.;][-–,:.; \d]*)?)?$/;
/** Without a chapter number, a shorter prefix is more likely a word, such as "he" or "is". */
const MIN_BARE_PREFIX_LENGTH = 3;

const BOOK_SEARCH_ENTRIES = BOOKS.map((book) => ({
  ...book,
  name: normalizeText(getBookName(book.book)).replaceAll(' ', ''),
  aliases: t(`bible.books.${book.key}.aliases`).split(' '),
}));

/** Returns every reading of `query` as a reference to an existing chapter. `verse` is not range-checked. */
export function parseReferences(query: string): Reference[] {
  const text = normalizeText(query.replace(/[()]/g, ' '))
    .replace(/^([1-3])(?:st|nd|rd) /, '$1 ')
    .replace(/^i{1,3}(?= [a-z])/, (numeral) => String(numeral.length));
  const match = REFERENCE_PATTERN.exec(text);
  if (!match) return [];
  const prefix = match[1].replaceAll(' ', '');
  const numbers = match.slice(2).filter(Boolean).map(Number);
  if (numbers.length === 0 && prefix.length < MIN_BARE_PREFIX_LENGTH) return [];

  return BOOK_SEARCH_ENTRIES.filter(
    ({ name, aliases }) => name.startsWith(prefix) || aliases.includes(prefix),
  ).flatMap(({ book, chapterCount }) => {
    // A book with one chapter is cited by verse alone, as in "Jude 21".
    const [chapter = 1, verse] = chapterCount === 1 && numbers.length === 1 ? [1, ...numbers] : numbers;
    return chapter >= 1 && chapter <= chapterCount ? [{ book, chapter, verse }] : [];
  });
}
