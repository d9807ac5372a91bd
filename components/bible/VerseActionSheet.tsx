import { useNavigation } from '@react-navigation/native';

import { Button, Column, Sheet, useActionRunner } from '@/components/ui';
import { t } from '@/constants/text';
import { formatReference, toVerseReference } from '@/domain/bible';
import { useSetBookmark, useSetHighlight } from '@/hooks/bible';
import { usePlatform } from '@/hooks/core';
import type { ChapterVerse } from '@/services/bible';

import { HighlightPicker } from './HighlightPicker';
import { VerseExcerpt } from './ScriptureText';

export function VerseActionSheet({ verse, onClose }: { verse: ChapterVerse; onClose(): void }) {
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const runAction = useActionRunner();
  const setHighlight = useSetHighlight();
  const setBookmark = useSetBookmark();
  const { text, highlightColor, isBookmarked, noteText } = verse;

  function saveAndClose(save: () => Promise<void>) {
    return runAction(async () => {
      await save();
      haptics.playFeedback('success');
      onClose();
    });
  }

  function openNoteEditor() {
    onClose();
    navigation.navigate('VerseNote', toVerseReference(verse));
  }

  return (
    <Sheet title={formatReference(verse)} onClose={onClose}>
      <VerseExcerpt text={text} color="secondaryText" numberOfLines={3} />
      <HighlightPicker
        value={highlightColor}
        onChange={(color) => saveAndClose(() => setHighlight(verse, color))}
      />
      <Column gap="sm">
        {highlightColor !== null && (
          <Button
            variant="plain"
            icon="close-circle-outline"
            label={t('bible.highlight.remove')}
            onPress={() => saveAndClose(() => setHighlight(verse, null))}
          />
        )}
        <Button
          variant="secondary"
          icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
          label={t(isBookmarked ? 'bible.bookmarks.remove' : 'bible.bookmarks.add')}
          onPress={() => saveAndClose(() => setBookmark(verse, !isBookmarked))}
        />
        <Button
          variant="secondary"
          icon="create-outline"
          label={t(noteText === null ? 'bible.notes.add' : 'bible.notes.edit')}
          onPress={openNoteEditor}
        />
      </Column>
    </Sheet>
  );
}
