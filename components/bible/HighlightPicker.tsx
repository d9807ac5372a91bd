import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Row, Touchable } from '@/components/ui';
import { t } from '@/constants/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { HIGHLIGHT_COLORS, type HighlightColor } from '@/domain/bible';
import { useTheme } from '@/hooks/preferences';

import { HIGHLIGHT_ICONS } from './highlightIcons';

interface HighlightPickerProps {
  value: HighlightColor | null;
  onChange(color: HighlightColor): unknown;
}

export function HighlightPicker({ value, onChange }: HighlightPickerProps) {
  const { colors } = useTheme();
  return (
    <Row role="radiogroup" aria-label={t('bible.highlight.title')} gap="none">
      {HIGHLIGHT_COLORS.map((color) => {
        const isSelected = color === value;
        return (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`bible.highlight.colors.${color}`)}
            aria-checked={isSelected}
            onPress={() => onChange(color)}
            style={styles.option}
          >
            <View
              style={[
                styles.swatch,
                isSelected && styles.selectedSwatch,
                {
                  backgroundColor: colors[`${color}Highlight`],
                  borderColor: isSelected ? colors.accent : colors.outline,
                },
              ]}
            >
              <Icon name={isSelected ? 'checkmark' : HIGHLIGHT_ICONS[color]} color="text" />
            </View>
            <AppText variant="caption">{t(`bible.highlight.colors.${color}`)}</AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  swatch: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  selectedSwatch: { borderWidth: 3 },
});
