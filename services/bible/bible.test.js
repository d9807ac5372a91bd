import fc from 'fast-check';

import { formatReference, toVerseId } from '@/domain/bible';
import { createTestContext } from '@/tests/support/testContext';

import {
  deleteVerseNote,
  getChapter,
  getReadingPosition,
  getSearchSummary,
  listBookmarks,
  listVerseNotes,
  saveReadingPosition,
  saveVerseNote,
  searchVerses,
  setBookmark,
  setHighlight,
} from '.';

const PAGE = { offset: 0, limit: 50 };
const JOHN_3_16 = { book: 43, chapter: 3, verse: 16 };
const JOHN_3_17 = { ...JOHN_3_16, verse: 17 };

let context;
beforeEach(async () => {
  context = await createTestContext();
});

const getVerse = async (reference) => (await getChapter(context, reference)).verses[reference.verse - 1];
const searchFirstPage = (query) => searchVerses(context, query, PAGE);
const getMatchTexts = ({ segments }) => segments.filter(({ isMatch }) => isMatch).map(({ text }) => text);

test('setHighlight replaces the color, and null removes only that highlight', async () => {
  await setHighlight(context, JOHN_3_16, 'green');
  await setHighlight(context, await getVerse(JOHN_3_16), 'blue');
  expect(await context.database.selectFrom('highlights').select('color').execute()).toEqual([
    { color: 'blue' },
  ]);
  await setHighlight(context, JOHN_3_17, 'pink');
  await setBookmark(context, JOHN_3_16, true);
  await setHighlight(context, JOHN_3_16, null);
  expect(await getVerse(JOHN_3_16)).toMatchObject({ highlightColor: null, isBookmarked: true });
  expect(await getVerse(JOHN_3_17)).toMatchObject({ highlightColor: 'pink', isBookmarked: false });
});

test('listBookmarks returns each verse once, in canonical order, with its text', async () => {
  for (const reference of [JOHN_3_16, { book: 19, chapter: 23, verse: 1 }, JOHN_3_16])
    await setBookmark(context, reference, true);
  const bookmarks = await listBookmarks(context, PAGE);
  expect(bookmarks.map(formatReference)).toEqual(['Psalm 23:1', 'John 3:16']);
  expect(bookmarks[1].verseText).toMatch(/^For God so loved the world/);
  await setBookmark(context, bookmarks[0], false);
  expect(await listBookmarks(context, PAGE)).toEqual([bookmarks[1]]);
});

test('saveVerseNote replaces the note, and invalid input leaves it unchanged', async () => {
  const text = "Robert'); DROP TABLE verseNotes; -- 🙂\nSecond line";
  await saveVerseNote(context, JOHN_3_16, { text: 'First' });
  await saveVerseNote(context, JOHN_3_16, { text });
  for (const invalidText of [' \n', 'x'.repeat(10_001)])
    await expect(saveVerseNote(context, JOHN_3_16, { text: invalidText })).rejects.toMatchObject({
      fieldName: 'text',
    });
  expect(await listVerseNotes(context, PAGE)).toMatchObject([{ ...JOHN_3_16, text }]);
  await deleteVerseNote(context, JOHN_3_16);
  expect((await getVerse(JOHN_3_16)).noteText).toBeNull();
});

test('the reading position defaults to Genesis 1:1, and saving it emits only biblePosition', async () => {
  expect(await getReadingPosition(context)).toMatchObject({
    book: 1,
    chapter: 1,
    verse: 1,
    hasStarted: false,
  });
  const listener = jest.fn();
  context.changes.subscribe(listener);
  await saveReadingPosition(context, JOHN_3_16);
  expect(await getReadingPosition(context)).toMatchObject({ ...JOHN_3_16, hasStarted: true });
  expect(listener.mock.calls).toEqual([[['biblePosition']]]);
});

test('words match in any order, and a phrase only in its own order', async () => {
  expect((await searchFirstPage('WEPT jesus')).map(formatReference)).toEqual([
    'Matthew 26:75',
    'Mark 14:72',
    'John 11:35',
  ]);
  expect((await searchFirstPage('“jesus wept”')).map(getMatchTexts)).toEqual([['Jesus wept']]);
  expect(await searchFirstPage('"wept jesus"')).toEqual([]);
  expect((await searchFirstPage('"my shepherd I shall lack"')).map(formatReference)).toEqual(['Psalm 23:1']);
});

test('straight and curly apostrophes return the same results', async () => {
  const results = await searchFirstPage("God's Kingdom");
  expect(results.map(getMatchTexts)).toContainEqual(['God’s', 'Kingdom']);
  expect(await searchFirstPage('God’s Kingdom')).toEqual(results);
});

test('FTS5 operators are searched as text', async () => {
  expect(getMatchTexts((await searchFirstPage('AND'))[0])).toEqual(['and']);
  expect(await searchFirstPage('faith NOT works')).toEqual(await searchFirstPage('works faith not'));
  const expected = await searchFirstPage('faith');
  expect(expected).toHaveLength(PAGE.limit);
  for (const query of ['faith*', '-faith', 'faith -', '* faith', '"faith', '^faith', '(faith', 'faith\0'])
    expect(await searchFirstPage(query)).toEqual(expected);
  for (const query of ['*', '-', '"', "'", '']) expect(await searchFirstPage(query)).toEqual([]);
});

test('any query resolves, with a matchCount that agrees with its first page', async () => {
  const tokenArbitrary = fc.oneof(
    fc.constantFrom(
      ...'"“”\'*-+^:(){} \0\ud800＂',
      ' OR ',
      'NEAR(',
      'text:',
      ' love ',
      'jn 3',
      '9'.repeat(30),
    ),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: tokenArbitrary, maxLength: 6 }), async (query) => {
      const { matchCount } = await getSearchSummary(context, query);
      expect(await searchFirstPage(query)).toHaveLength(Math.min(matchCount, PAGE.limit));
    }),
    { numRuns: 300 },
  );
});

test('pages cover every match once, in canonical order', async () => {
  const { matchCount } = await getSearchSummary(context, 'kingdom');
  const verseIds = [];
  for (let offset = 0; offset < matchCount; offset += PAGE.limit)
    verseIds.push(...(await searchVerses(context, 'kingdom', { ...PAGE, offset })).map(toVerseId));
  expect(matchCount).toBeGreaterThan(PAGE.limit);
  expect(verseIds).toHaveLength(matchCount);
  expect(verseIds).toEqual([...new Set(verseIds)].sort((left, right) => left - right));
});

test('getSearchSummary returns only passages that exist', async () => {
  const listPassages = async (query) => (await getSearchSummary(context, query)).passages;
  expect(await listPassages('jn 3:16')).toEqual([
    { ...JOHN_3_16, verseText: (await getVerse(JOHN_3_16)).text },
  ]);
  expect(await listPassages('Acts 8:37')).toMatchObject([{ verse: 37, verseText: '' }]);
  for (const query of ['jn 3:37', 'jn 3:0', 'jn 3:1001', 'jn 3:1000001'])
    expect(await listPassages(query)).toEqual([]);
});
