import type { ScreenGetters } from '@/app/navigation/screenTypes';
import type { ChapterReference, VerseReference } from '@/domain/bible';

import { BookmarksScreen } from './BookmarksScreen';
import { VerseNoteScreen, VerseNotesScreen } from './NoteScreens';
import { ChapterPickerScreen, VersePickerScreen } from './PickerScreens';
import { ReaderScreen } from './ReaderScreen';
import { SearchScreen } from './SearchScreen';

export interface BibleRoutes {
  BibleChapters: { book: number };
  BibleVerses: ChapterReference;
  BibleReader: VerseReference;
  BibleSearch: undefined;
  Bookmarks: undefined;
  VerseNotes: undefined;
  VerseNote: VerseReference;
}

export const bibleScreens: ScreenGetters<BibleRoutes> = {
  BibleChapters: () => ChapterPickerScreen,
  BibleVerses: () => VersePickerScreen,
  BibleReader: () => ReaderScreen,
  BibleSearch: () => SearchScreen,
  Bookmarks: () => BookmarksScreen,
  VerseNotes: () => VerseNotesScreen,
  VerseNote: () => VerseNoteScreen,
};
