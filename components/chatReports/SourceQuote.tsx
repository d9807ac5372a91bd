import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/preferences';

/** Bounds the cost of laying out one message. */
const MAX_QUOTE_LENGTH = 2000;

export function SourceQuote({ text, lineCount }: { text: string; lineCount?: number }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.bubble, { backgroundColor: colors.raisedSurface }]}>
      <AppText variant="caption" numberOfLines={lineCount}>
        {text.length > MAX_QUOTE_LENGTH ? `${text.slice(0, MAX_QUOTE_LENGTH)}…` : text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    borderRadius: SPACING.md,
    borderTopLeftRadius: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
});
