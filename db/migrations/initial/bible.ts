/** Each table holds at most one row per verse. */
const createVerseTable = (table: string, columns: string) => `
CREATE TABLE ${table} (
  id TEXT PRIMARY KEY,
  book INTEGER NOT NULL CHECK (book BETWEEN 1 AND 66),
  chapter INTEGER NOT NULL CHECK (chapter BETWEEN 1 AND 150),
  verse INTEGER NOT NULL CHECK (verse BETWEEN 1 AND 176),
  ${columns},
  UNIQUE (book, chapter, verse)
) STRICT;`;

export const BIBLE_SQL = [
  createVerseTable(
    'highlights',
    "color TEXT NOT NULL CHECK (color IN ('yellow', 'green', 'blue', 'pink', 'orange'))",
  ),
  createVerseTable('bookmarks', 'createdAt TEXT NOT NULL'),
  createVerseTable('verseNotes', "text TEXT NOT NULL CHECK (text <> ''), updatedAt TEXT NOT NULL"),
].join('');
