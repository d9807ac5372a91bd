import { countMatchingVerses, selectMatchingVerses, selectVerseTexts } from '@/db/bible';
import type { Page } from '@/db/queries';
import { parseReferences, parseSearchPhrases, type Reference, type SearchResult } from '@/domain/bible';
import type { ServiceContext } from '@/services/context';

import { readBibleText } from './textConnection';

interface SearchSummary {
  /** The existing passages that the query names, each with the text of its first verse. */
  passages: (Reference & { verseText: string })[];
  /** The number of results across all pages of `searchVerses`. */
  matchCount: number;
}

export function getSearchSummary({ platform }: ServiceContext, query: string): Promise<SearchSummary> {
  const references = parseReferences(query);
  const firstVerses = references.map(({ book, chapter, verse = 1 }) => ({ book, chapter, verse }));
  return readBibleText(platform, async (database) => {
    const texts = await selectVerseTexts(database, firstVerses);
    return {
      passages: texts.flatMap((verseText, index) =>
        verseText === null ? [] : [{ ...references[index], verseText }],
      ),
      matchCount: await countMatchingVerses(database, parseSearchPhrases(query)),
    };
  });
}

/** Returns the verses that contain every word and quoted phrase of `query`. Case and punctuation are ignored. */
export function searchVerses(
  { platform }: ServiceContext,
  query: string,
  page: Page,
): Promise<SearchResult[]> {
  return readBibleText(platform, (database) =>
    selectMatchingVerses(database, parseSearchPhrases(query), page),
  );
}
