import { memo } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { AppText, Column, Icon, Touchable } from '@/components/ui';
import { t } from '@/constants/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/preferences';
import type { ChapterVerse } from '@/services/bible';
import { joinDetails } from '@/utils/text';

import { HIGHLIGHT_ICONS } from './highlightIcons';
import { NotePreview } from './NotePreview';
import { getLineHeight, ScriptureText } from './ScriptureText';

/** Keeps a verse from flashing its pressed state at the start of a scroll. */
const PRESS_DELAY_MS = 120;

interface VerseRowProps {
  verse: ChapterVerse;
  textSize: number;
  /** True for the verse that the user asked to see. */
  isTarget: boolean;
  onSelect(verseNumber: number): void;
  onLayout(verseNumber: number, layout: LayoutRectangle): void;
}

function getAccessibilityLabel({
  verse,
  text,
  highlightColor,
  isBookmarked,
  noteText,
}: ChapterVerse): string {
  return joinDetails(
    [
      t('bible.reader.verseLabel', { verse, text: text || t('bible.emptyVerse') }),
      highlightColor &&
        t('bible.reader.highlighted', { color: t(`bible.highlight.colors.${highlightColor}`) }),
      isBookmarked && t('bible.reader.bookmarked'),
      noteText && t('bible.reader.note', { text: noteText }),
    ],
    ' ',
  );
}

export const VerseRow = memo(function VerseRow({
  verse,
  textSize,
  isTarget,
  onSelect,
  onLayout,
}: VerseRowProps) {
  const { colors } = useTheme();
  const { verse: verseNumber, text, heading, highlightColor, isBookmarked, noteText } = verse;
  const selectVerse = () => onSelect(verseNumber);
  return (
    <View onLayout={(event) => onLayout(verseNumber, event.nativeEvent.layout)} style={styles.row}>
      {heading !== null && (
        <ScriptureText
          role="heading"
          aria-level={2}
          textSize={textSize - 3}
          color="secondaryText"
          align="center"
          style={styles.heading}
        >
          {heading}
        </ScriptureText>
      )}
      {/* A plain press also opens the actions, because screen readers and keyboards activate with one. */}
      <Touchable
        aria-label={getAccessibilityLabel(verse)}
        accessibilityHint={t('bible.reader.verseHint')}
        unstable_pressDelay={PRESS_DELAY_MS}
        onPress={selectVerse}
        onLongPress={selectVerse}
        style={[
          styles.verse,
          { borderColor: isTarget ? colors.accent : colors.background },
          highlightColor && { backgroundColor: colors[`${highlightColor}Highlight`] },
        ]}
      >
        <Column gap="xs" style={styles.gutter}>
          <AppText variant="small" color="accent" style={{ lineHeight: getLineHeight(textSize) }}>
            {verseNumber}
          </AppText>
          {highlightColor !== null && <Icon name={HIGHLIGHT_ICONS[highlightColor]} size={13} />}
          {isBookmarked && <Icon name="bookmark" size={15} />}
        </Column>
        <Column gap="none" isFlexible>
          <ScriptureText textSize={text ? textSize : textSize - 3} color={text ? 'text' : 'secondaryText'}>
            {text || t('bible.emptyVerse')}
          </ScriptureText>
          {noteText !== null && <NotePreview text={noteText} />}
        </Column>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.sm },
  heading: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  verse: {
    flexDirection: 'row',
    gap: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    paddingVertical: 7,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
  },
  gutter: { minWidth: 28, alignItems: 'center' },
});
