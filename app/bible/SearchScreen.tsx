import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';

import { PassageRow } from '@/components/bible/PassageRow';
import { VerseExcerpt } from '@/components/bible/ScriptureText';
import { SearchResultRow } from '@/components/bible/SearchResultRow';
import { EmptyState, Screen, SearchBar, SectionTitle, VirtualList } from '@/components/ui';
import { t } from '@/constants/text';
import { type SearchResult, toVerseId } from '@/domain/bible';
import { useSearchResults, useSearchSummary } from '@/hooks/bible';

export function SearchScreen() {
  const [searchQuery, setSearchQuery] = useState('');
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  const { passages = [], matchCount = 0 } = useSearchSummary(searchQuery).data ?? {};
  const emptyKey = searchQuery.trim() ? 'noMatch' : 'prompt';

  function handleQueryChange(nextQuery: string) {
    setSearchQuery(nextQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen
      title={t('bible.search.title')}
      isScrollable={false}
      toolbar={
        <SearchBar
          label={t('bible.search.field')}
          value={searchQuery}
          onChange={handleQueryChange}
          autoFocus
        />
      }
    >
      <VirtualList
        ref={listRef}
        query={useSearchResults(searchQuery)}
        keyExtractor={(result) => String(toVerseId(result))}
        renderItem={({ item }) => <SearchResultRow result={item} />}
        header={
          <>
            {passages.length > 0 && <SectionTitle title={t('bible.search.passages')} />}
            {passages.map((passage) => (
              <PassageRow key={passage.book} reference={passage}>
                <VerseExcerpt text={passage.verseText} numberOfLines={passage.verse ? undefined : 2} />
              </PassageRow>
            ))}
            {matchCount > 0 && <SectionTitle title={t('bible.search.matchCount', { count: matchCount })} />}
          </>
        }
        emptyState={
          <>
            {passages.length === 0 && matchCount === 0 && (
              <EmptyState
                icon="search"
                title={t(`bible.search.${emptyKey}.title`)}
                message={t(`bible.search.${emptyKey}.message`)}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
