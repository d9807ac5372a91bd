import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui';
import { t } from '@/constants/text';
import { SPACING } from '@/constants/theme';
import { usePreferences } from '@/hooks/preferences';
import type { Chapter } from '@/services/bible';

import { usePositionAutosave } from './usePositionAutosave';
import { useVerseScroll } from './useVerseScroll';
import { VerseActionSheet } from './VerseActionSheet';
import { VerseJumpBar } from './VerseJumpBar';
import { VerseRow } from './VerseRow';

/**
 * Needs a `key` per chapter. The list is not virtualized: a chapter has at most 176 verses, and scrolling
 * to one needs the exact height of those before it.
 */
export function ChapterView({ book, chapter, verses, initialVerse }: Chapter & { initialVerse: number }) {
  const textSize = usePreferences().preferences.bibleTextSize;
  const { scrollViewRef, currentVerse, scrollToVerse, handleVerseLayout, handleScroll } = useVerseScroll(
    initialVerse,
    textSize,
  );
  const [targetVerse, setTargetVerse] = useState(initialVerse > 1 ? initialVerse : null);
  const [selectedVerse, setSelectedVerse] = useState<number | null>(null);
  usePositionAutosave({ book, chapter, verse: currentVerse });

  const jumpToVerse = useCallback(
    (verse: number) => {
      setTargetVerse(verse);
      scrollToVerse(verse);
    },
    [scrollToVerse],
  );

  return (
    <>
      <VerseJumpBar verseCount={verses.length} currentVerse={currentVerse} onSelect={jumpToVerse} />
      <ScrollView
        ref={scrollViewRef}
        onScroll={handleScroll}
        scrollEventThrottle={100}
        // Android's throttle can drop the last scroll event.
        onScrollEndDrag={handleScroll}
        onMomentumScrollEnd={handleScroll}
        contentContainerStyle={styles.content}
      >
        {verses.map((verse) => (
          <VerseRow
            key={verse.verse}
            verse={verse}
            textSize={textSize}
            isTarget={verse.verse === targetVerse}
            onSelect={setSelectedVerse}
            onLayout={handleVerseLayout}
          />
        ))}
        <AppText variant="caption" color="secondaryText" align="center" style={styles.tip}>
          {t('bible.reader.tip')}
        </AppText>
      </ScrollView>
      {selectedVerse !== null && (
        <VerseActionSheet verse={verses[selectedVerse - 1]} onClose={() => setSelectedVerse(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.sm },
  tip: { padding: SPACING.xl },
});
