import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Touchable } from '@/components/ui';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/preferences';

const NUMBER_CELL_WIDTH = 58;

interface PickerGridProps {
  options: { value: number; label: string; accessibilityLabel?: string }[];
  minCellWidth: number;
  onSelect(value: number): void;
}

export function PickerGrid({ options, minCellWidth, onSelect }: PickerGridProps) {
  const { colors } = useTheme();
  const contentWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
  const columnCount = Math.max(2, Math.floor(contentWidth / minCellWidth));
  // Rounded down: a sum that exceeds 100 % by a rounding error would wrap the last column.
  const width = `${Math.floor(10_000 / columnCount - 1) / 100}%` as const;
  return (
    <View style={styles.grid}>
      {options.map(({ value, label, accessibilityLabel }) => (
        <View key={value} style={[styles.cell, { width }]}>
          <Touchable
            aria-label={accessibilityLabel}
            onPress={() => onSelect(value)}
            style={[styles.option, { backgroundColor: colors.surface, borderColor: colors.divider }]}
          >
            <AppText variant="strong" align="center" maxFontSizeMultiplier={1.15}>
              {label}
            </AppText>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

interface NumberGridProps extends Pick<PickerGridProps, 'onSelect'> {
  count: number;
  getAccessibilityLabel(value: number): string;
}

/** Offers the numbers from 1 to `count`. */
export function NumberGrid({ count, getAccessibilityLabel, onSelect }: NumberGridProps) {
  const options = Array.from({ length: count }, (_, index) => ({
    value: index + 1,
    label: String(index + 1),
    accessibilityLabel: getAccessibilityLabel(index + 1),
  }));
  return <PickerGrid options={options} minCellWidth={NUMBER_CELL_WIDTH} onSelect={onSelect} />;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  option: { flexGrow: 1, minHeight: 52, borderWidth: 1, borderRadius: RADIUS.control, padding: SPACING.xs },
});
