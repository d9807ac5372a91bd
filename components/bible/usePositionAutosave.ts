import { useEffect, useEffectEvent } from 'react';

import { toVerseId, type VerseReference } from '@/domain/bible';
import { useSaveReadingPosition } from '@/hooks/bible';

const SAVE_DEBOUNCE_MS = 400;

/** Saves `position` once it stops changing, and on unmount. */
export function usePositionAutosave(position: VerseReference): void {
  const saveReadingPosition = useSaveReadingPosition();
  // The user did not ask for this write, so a failure must not interrupt reading. The next scroll retries.
  const savePosition = useEffectEvent(() => void saveReadingPosition(position).catch(() => {}));
  const verseId = toVerseId(position);

  useEffect(() => {
    const timeoutId = setTimeout(() => savePosition(), SAVE_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [verseId]);

  useEffect(() => () => savePosition(), []);
}
