import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutRectangle, NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

/** Each verse reports its height in a separate event. Alignment waits for the last one. */
const LAYOUT_DEBOUNCE_MS = 30;
/** A verse of which less than this height remains visible is no longer the current one. */
const MIN_VISIBLE_HEIGHT = 24;
const ROUNDING_TOLERANCE = 2;

function getVerseOffset(heights: number[], verse: number): number {
  return heights.slice(0, verse - 1).reduce((sum, height) => sum + height, 0);
}

function findVerseAtOffset(heights: number[], offset: number): number {
  let endOffset = 0;
  const index = heights.findIndex((height) => (endOffset += height) > offset);
  return index === -1 ? heights.length : index + 1;
}

/**
 * Tracks the verse at the top of a ScrollView. It scrolls to `initialVerse` once the verses are measured,
 * and keeps the current verse at the top when `textSize` or the width changes. Verses must be as wide as the content.
 */
export function useVerseScroll(initialVerse: number, textSize: number) {
  const scrollViewRef = useRef<ScrollView>(null);
  const heightsRef = useRef<number[]>([]);
  const widthRef = useRef(0);
  const timeoutIdRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isAlignmentPendingRef = useRef(true);
  const currentVerseRef = useRef(initialVerse);
  const [currentVerse, setCurrentVerse] = useState(initialVerse);

  useLayoutEffect(() => {
    isAlignmentPendingRef.current = true;
    return () => clearTimeout(timeoutIdRef.current);
  }, [textSize]);

  const scrollToVerse = useCallback((verse: number) => {
    currentVerseRef.current = verse;
    setCurrentVerse(verse);
    scrollViewRef.current?.scrollTo({ y: getVerseOffset(heightsRef.current, verse), animated: false });
  }, []);

  const handleVerseLayout = useCallback(
    (verse: number, { width, height }: LayoutRectangle) => {
      // A screen that is covered by another can report a height of 0.
      if (height === 0) return;
      heightsRef.current[verse - 1] = height;
      if (width !== widthRef.current) isAlignmentPendingRef.current = true;
      widthRef.current = width;
      if (!isAlignmentPendingRef.current) return;
      clearTimeout(timeoutIdRef.current);
      timeoutIdRef.current = setTimeout(() => {
        isAlignmentPendingRef.current = false;
        scrollToVerse(currentVerseRef.current);
      }, LAYOUT_DEBOUNCE_MS);
    },
    [scrollToVerse],
  );

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    // A rotation can clamp the offset before the verses report their new heights.
    const hasStaleHeights = Math.abs(contentSize.width - widthRef.current) > ROUNDING_TOLERANCE;
    if (isAlignmentPendingRef.current || hasStaleHeights) return;
    // The last verses cannot reach the top, so the event that `scrollToVerse` causes must not replace them.
    const maxOffset = Math.max(0, contentSize.height - layoutMeasurement.height);
    const alignedOffset = Math.min(getVerseOffset(heightsRef.current, currentVerseRef.current), maxOffset);
    if (Math.abs(contentOffset.y - alignedOffset) <= ROUNDING_TOLERANCE) return;
    currentVerseRef.current = findVerseAtOffset(heightsRef.current, contentOffset.y + MIN_VISIBLE_HEIGHT);
    setCurrentVerse(currentVerseRef.current);
  }

  return { scrollViewRef, currentVerse, scrollToVerse, handleVerseLayout, handleScroll };
}
