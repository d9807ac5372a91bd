import { StyleSheet } from 'react-native';

import { Button, IconButton, Row, useActionRunner } from '@/components/ui';
import { BIBLE_TEXT_SIZE } from '@/constants/bible';
import { t } from '@/constants/text';
import { SPACING } from '@/constants/theme';
import { type ChapterReference, getNextChapter, getPreviousChapter } from '@/domain/bible';
import { usePreferences } from '@/hooks/preferences';

function TextSizeButton({ action }: { action: 'smallerText' | 'largerText' }) {
  const { preferences, updatePreferences } = usePreferences();
  const runAction = useActionRunner();
  const { min, max, step } = BIBLE_TEXT_SIZE;
  const bibleTextSize = preferences.bibleTextSize + (action === 'largerText' ? step : -step);
  return (
    <Button
      variant="plain"
      label={t(`bible.reader.${action}.symbol`)}
      accessibilityLabel={t(`bible.reader.${action}.label`)}
      isDisabled={action === 'largerText' ? bibleTextSize > max : bibleTextSize < min}
      onPress={() => runAction(() => updatePreferences({ bibleTextSize }))}
    />
  );
}

interface ReaderControlsProps {
  reference: ChapterReference;
  onChapterChange(reference: ChapterReference): void;
}

export function ReaderControls({ reference, onChapterChange }: ReaderControlsProps) {
  const previousChapter = getPreviousChapter(reference);
  const nextChapter = getNextChapter(reference);
  return (
    <Row style={styles.controls}>
      <IconButton
        variant="secondary"
        icon="chevron-back"
        label={t('bible.reader.previousChapter')}
        isDisabled={!previousChapter}
        onPress={() => previousChapter && onChapterChange(previousChapter)}
      />
      <Row>
        <TextSizeButton action="smallerText" />
        <TextSizeButton action="largerText" />
      </Row>
      <IconButton
        variant="secondary"
        icon="chevron-forward"
        label={t('bible.reader.nextChapter')}
        isDisabled={!nextChapter}
        onPress={() => nextChapter && onChapterChange(nextChapter)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'space-between', marginVertical: -SPACING.xs },
});
