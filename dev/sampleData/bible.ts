import { readingPositionStore } from '@/db/bible';
import { insertRows } from '@/db/queries';
import { BOOKS, HIGHLIGHT_COLORS, parseReferences, toVerseId, type VerseReference } from '@/domain/bible';
import { getTimestamp } from '@/services/context';

import type { SampleOptions } from './sampleSizes';

const POSITION = 'Matthew 5:1';
const HIGHLIGHTS = ['Matthew 5:3', 'Matthew 5:5', 'Matthew 5:14', 'Psalm 37:11', 'Psalm 83:18', 'John 17:3'];
const BOOKMARKS = ['Psalm 83:18', 'Isaiah 41:10', 'Matthew 5:5', 'Matthew 24:14', 'Revelation 21:4'];
const NOTES = {
  'Psalm 34:18': 'A gentle verse to read with someone who is grieving.',
  'Matthew 5:5': 'Compare Psalm 37:11. Ask what it would mean to inherit the earth.',
  'Acts 20:20': 'Paul taught both in public and from house to house.',
  '2 Timothy 3:16': 'For the next study: why can we trust the Bible?',
};
/** Psalm 117, the shortest chapter, has two verses. */
const MIN_VERSE_COUNT = 2;

export async function insertBibleSamples({ context, database, size, random }: SampleOptions): Promise<void> {
  const parseVerse = (citation: string) => parseReferences(citation)[0] as VerseReference;

  /** Returns rows for `citations`, then for random verses, up to one row per `entriesPerRow` activity entries. */
  function createRows(citations: string[], entriesPerRow: number) {
    const references = new Map(
      citations.map(parseVerse).map((reference) => [toVerseId(reference), reference]),
    );
    while (references.size < size.entryCount / entriesPerRow) {
      const { book, chapterCount } = random.pickItem(BOOKS);
      const reference = {
        book,
        chapter: random.getInteger(1, chapterCount),
        verse: random.getInteger(1, MIN_VERSE_COUNT),
      };
      references.set(toVerseId(reference), reference);
    }
    return [...references.values()].map((reference) => ({ id: random.createUuid(), ...reference }));
  }

  const timestamp = getTimestamp(context);
  const noteTexts = Object.values(NOTES);
  await insertRows(
    database,
    'highlights',
    createRows(HIGHLIGHTS, 20).map((row, index) => ({
      ...row,
      color: HIGHLIGHT_COLORS[index % HIGHLIGHT_COLORS.length],
    })),
  );
  await insertRows(
    database,
    'bookmarks',
    createRows(BOOKMARKS, 70).map((row) => ({ ...row, createdAt: timestamp })),
  );
  await insertRows(
    database,
    'verseNotes',
    createRows(Object.keys(NOTES), 90).map((row, index) => ({
      ...row,
      text: noteTexts[index % noteTexts.length],
      updatedAt: timestamp,
    })),
  );
  await readingPositionStore.update(database, { position: parseVerse(POSITION) });
}
