import type { ChapterReference } from '@/domain/bible';
import { usePagedServiceQuery, useServiceMutation, useServiceQuery } from '@/hooks/core';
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
} from '@/services/bible';

const topics = ['bible'] as const;

export function useChapter({ book, chapter }: ChapterReference) {
  return useServiceQuery({
    queryKey: ['bibleChapter', book, chapter],
    topics,
    read: (context) => getChapter(context, { book, chapter }),
  });
}

export function useReadingPosition() {
  return useServiceQuery({
    queryKey: ['biblePosition'],
    topics: ['biblePosition'],
    read: getReadingPosition,
  });
}

export function useBookmarks() {
  return usePagedServiceQuery({ queryKey: ['bookmarks'], topics, read: listBookmarks });
}

export function useVerseNotes() {
  return usePagedServiceQuery({ queryKey: ['verseNotes'], topics, read: listVerseNotes });
}

export function useSearchSummary(query: string) {
  return useServiceQuery({
    queryKey: ['bibleSearchSummary', query],
    topics: [],
    read: (context) => getSearchSummary(context, query),
  });
}

export function useSearchResults(query: string) {
  return usePagedServiceQuery({
    queryKey: ['bibleSearchResults', query],
    topics: [],
    read: (context, page) => searchVerses(context, query, page),
  });
}

export const useSetHighlight = () => useServiceMutation(setHighlight);
export const useSetBookmark = () => useServiceMutation(setBookmark);
export const useSaveVerseNote = () => useServiceMutation(saveVerseNote);
export const useDeleteVerseNote = () => useServiceMutation(deleteVerseNote);
export const useSaveReadingPosition = () => useServiceMutation(saveReadingPosition);
