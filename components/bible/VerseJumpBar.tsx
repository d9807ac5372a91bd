import { memo, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, Touchable } from '@/components/ui';
import { t } from '@/constants/text';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/preferences';

interface JumpButtonProps {
  verse: number;
  isCurrent: boolean;
  onSelect(verse: number): void;
}

const JumpButton = memo(function JumpButton({ verse, isCurrent, onSelect }: JumpButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('bible.reader.goToVerse', { verse })}
      onPress={() => onSelect(verse)}
      style={styles.button}
    >
      <View style={[styles.indicator, { backgroundColor: isCurrent ? colors.accent : colors.surface }]}>
        <AppText variant="label" color={isCurrent ? 'onAccent' : 'secondaryText'}>
          {verse}
        </AppText>
      </View>
    </Touchable>
  );
});

interface VerseJumpBarProps extends Pick<JumpButtonProps, 'onSelect'> {
  verseCount: number;
  currentVerse: number;
}

/** A strip of verse numbers that keeps `currentVerse` centered. */
export function VerseJumpBar({ verseCount, currentVerse, onSelect }: VerseJumpBarProps) {
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const [barWidth, setBarWidth] = useState(0);

  useEffect(() => {
    if (barWidth > 0)
      scrollViewRef.current?.scrollTo({
        x: Math.max(0, (currentVerse - 0.5) * MIN_TOUCH_SIZE - barWidth / 2),
      });
  }, [currentVerse, barWidth]);

  return (
    <View
      onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)}
      style={[styles.bar, { backgroundColor: colors.surface, borderBottomColor: colors.divider }]}
    >
      <ScrollView ref={scrollViewRef} horizontal scrollsToTop={false} showsHorizontalScrollIndicator={false}>
        {Array.from({ length: verseCount }, (_, index) => (
          <JumpButton
            key={index}
            verse={index + 1}
            isCurrent={index + 1 === currentVerse}
            onSelect={onSelect}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  button: { width: MIN_TOUCH_SIZE, height: 48, alignItems: 'center' },
  indicator: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
