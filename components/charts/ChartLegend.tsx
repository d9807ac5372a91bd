import { StyleSheet } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { AppText, Column, Row } from '@/components/ui';
import { SPACING } from '@/constants/theme';

export const DASH_PATTERNS = { solid: undefined, dashed: '5,5', dotted: '0.5,5' };
const SWATCH_SIZE = 18;

export interface LegendItem {
  label: string;
  color: string;
  shape: 'bar' | keyof typeof DASH_PATTERNS;
  /** Null where the series has no value in the selected column. */
  valueText: string | null;
}

/** Names each series and shows its value in the selected column. */
export function ChartLegend({ items }: { items: LegendItem[] }) {
  return (
    <Row gap="none" align="flex-start" canWrap style={styles.legend}>
      {items.map(({ label, color, shape, valueText }) => (
        <Row key={label} gap="sm" align="flex-start" style={styles.item}>
          <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
            {shape === 'bar' ? (
              <Rect x={3} y={3} width={12} height={12} rx={3} fill={color} />
            ) : (
              <Line
                x1={1.5}
                x2={SWATCH_SIZE - 1}
                y1={9}
                y2={9}
                stroke={color}
                strokeWidth={2.5}
                strokeLinecap="round"
                strokeDasharray={DASH_PATTERNS[shape]}
              />
            )}
          </Svg>
          <Column gap="none" isFlexible>
            <AppText variant="small" color="secondaryText">
              {label}
            </AppText>
            <AppText variant="label">{valueText ?? '–'}</AppText>
          </Column>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: SPACING.sm },
  item: { width: '50%', maxWidth: 170 },
});
