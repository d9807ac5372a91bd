import { formatReference } from '@/domain/bible';

import { checkCompleteness } from './bibleChecks';
import { readSourceVerses } from './bibleSource';

const verses = readSourceVerses();
const findVerse = (book, chapter, verse) =>
  verses.find((item) => item.book === book && item.chapter === chapter && item.verse === verse);

test('checkCompleteness accepts the source and rejects a missing book, chapter, verse or verse number', () => {
  const checkWithout = (isRemoved) => () => checkCompleteness(verses.filter((verse) => !isRemoved(verse)));
  expect(checkWithout(() => false)).not.toThrow();
  expect(checkWithout(({ book }) => book === 65)).toThrow('Book count is 65, expected 66');
  expect(checkWithout(({ chapter }) => chapter === 150)).toThrow('Chapter count is 1188, expected 1189');
  expect(checkWithout(({ verse }) => verse === 176)).toThrow('is 31097, expected 31098');
  expect(checkWithout(({ text }) => text === '')).toThrow('book 42, chapter 17 is 37, expected 36');
});

test('exactly five verses are empty', () => {
  expect(verses.filter(({ text }) => text === '').map(formatReference)).toEqual([
    'Luke 17:36',
    'Acts 8:37',
    'Acts 15:34',
    'Acts 24:7',
    'Romans 16:25',
  ]);
});

test.each([
  ['leading, trailing or repeated whitespace', /^\s|\s$|\s\s/],
  ['whitespace before punctuation', /\s[,.;:!?)]/],
  ['a missing space after punctuation', /[,.;:!?”)][A-Za-z“]/],
  ['concatenated words', /[a-z][A-Z]/],
  ['markup or a footnote', /[^A-Za-z \u00a0\n,.;:!?()“”‘’—-]/],
])('no verse or heading has %s', (_description, pattern) => {
  expect(verses.filter(({ text, heading }) => pattern.test(text) || pattern.test(heading ?? ''))).toEqual([]);
});

test('one line feed joins the paragraphs and poetry lines of a verse', () => {
  expect(findVerse(9, 2, 1).text).toMatch(/^Hannah prayed, and said:\n“My heart exults in Yahweh!\nMy horn/);
});

test('a heading belongs to the verse after it', () => {
  expect(findVerse(19, 90, 1).heading).toBe('A Prayer by Moses, the man of God.');
  expect(findVerse(19, 119, 8).heading).toBeNull();
  expect(findVerse(19, 119, 9).heading).toBe('BET');
  expect(verses.filter(({ heading }) => heading)).toHaveLength(138);
});
