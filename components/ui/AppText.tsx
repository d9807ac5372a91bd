import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, FONT_FAMILIES, FONT_SCALE_LIMIT } from '@/constants/theme';
import { useTheme } from '@/hooks/preferences';

interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the free space of a row, and wraps inside it. */
  isFlexible?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isFlexible,
  style,
  ...props
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={FONT_SCALE_LIMIT}
      style={[
        variants[variant],
        isFlexible && styles.flexible,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const variants = StyleSheet.create({
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 31 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 19, lineHeight: 25 },
  strong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 16 },
});

const styles = StyleSheet.create({ flexible: { flex: 1, minWidth: 0 } });
