import type { Bookmark, Highlight, VerseNote } from '@/domain/bible';

export interface BibleTables {
  highlights: Highlight;
  bookmarks: Bookmark;
  verseNotes: VerseNote;
}
