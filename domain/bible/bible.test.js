import {
  BOOKS,
  formatReference,
  getNextChapter,
  getPreviousChapter,
  parseReferences,
  parseSearchPhrases,
} from '.';

test('getNextChapter visits 1189 chapters, and getPreviousChapter inverts it', () => {
  const chapters = [];
  for (let chapter = { book: 1, chapter: 1 }; chapter; chapter = getNextChapter(chapter))
    chapters.push(chapter);
  expect(chapters).toHaveLength(1189);
  expect(chapters.map(getPreviousChapter)).toEqual([null, ...chapters.slice(0, -1)]);
});

test('parseReferences inverts formatReference for every book', () => {
  for (const { book, chapterCount } of BOOKS) {
    const reference = { book, chapter: chapterCount, verse: 2 };
    expect(parseReferences(formatReference(reference))).toEqual([reference]);
  }
});

test.each([
  ['jn 3:16', ['John 3:16']],
  ['1 Cor 13', ['1 Corinthians 13']],
  ['1cor13.4', ['1 Corinthians 13:4']],
  [' Matt. 24 14 ', ['Matthew 24:14']],
  ['II Tim 3:16, 17', ['2 Timothy 3:16']],
  ['rev 21:3–4', ['Revelation 21:3']],
  ['1st John 4:8', ['1 John 4:8']],
  ['John 3v16', ['John 3:16']],
  ['(John 17:3a)', ['John 17:3']],
  ['Ps 37:10, 11; 83:18.', ['Psalm 37:10']],
  ['ps 119:', ['Psalm 119']],
  ['song of songs 2', ['Song of Solomon 2']],
  ['Jude 21', ['Jude 1:21']],
  ['phil 1:6', ['Philippians 1:6', 'Philemon 1:6']],
  ['phil 4:6', ['Philippians 4:6']],
  ['romans', ['Romans 1']],
  ['is', []],
  ['John 22', []],
  ['John 0', []],
  ['3:16', []],
  ['john the baptizer', []],
])('parseReferences(%j) returns %j', (query, expected) => {
  expect(parseReferences(query).map(formatReference)).toEqual(expected);
});

test.each([
  ['Love  love neighbor', ['love', 'neighbor']],
  ['“good news” kingdom', ['good news', 'kingdom']],
  ['"good news', ['good', 'news']],
  ['" "', []],
])('parseSearchPhrases(%j) returns %j', (query, expected) => {
  expect(parseSearchPhrases(query)).toEqual(expected);
});
