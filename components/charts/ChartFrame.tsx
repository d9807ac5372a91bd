import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { AppText, Column, IconButton, Row } from '@/components/ui';
import { t } from '@/constants/text';
import { formatNumber } from '@/domain/dates';
import { useTheme } from '@/hooks/preferences';
import { joinDetails } from '@/utils/text';

import { calculateAxisTicks } from './axisTicks';
import { ChartLegend, type LegendItem } from './ChartLegend';

const HEIGHT = 176;
const LABEL_HEIGHT = 22;
const LABEL_WIDTH = 56;
const PADDING = { top: LABEL_HEIGHT / 2, bottom: LABEL_HEIGHT / 2, left: 6, right: 6 };

export interface ChartSeries {
  label: string;
  /** One per column. Null where the series has no value. */
  values: (number | null)[];
}

export interface ValueFormat {
  formatValue?(value: number): string;
  /** The value that the axis shows as 1, such as 60 for minutes on an axis of hours. */
  axisUnit?: number;
}

/** Props for a victory component. Column `index` spans x from `index` to `index + 1`. */
interface PlotProps {
  standalone: false;
  width: number;
  height: number;
  padding: typeof PADDING;
  domain: { x: [number, number]; y: [number, number] };
}

export interface ChartFrameProps extends ValueFormat {
  label: string;
  /** `value` is the headline figure of the column. */
  columns: { title: string; value: number | null }[];
  series: (ChartSeries & Pick<LegendItem, 'color' | 'shape'>)[];
  defaultIndex: number;
  /** The value axis reaches at least this far. */
  minAxisValue?: number;
  getAxisLabel(index: number, columnWidth: number): string | null;
  children(plotProps: PlotProps, layout: { columnWidth: number; selectedIndex: number }): ReactNode;
}

/**
 * The axes, selection and legend around victory marks. Labels are native text, so they follow the
 * text size setting. Each column is a button whose label lists its values: the chart's text equivalent.
 * Columns are narrower than `MIN_TOUCH_SIZE`, so two full-size buttons also step the selection.
 */
export function ChartFrame({
  label,
  columns,
  series,
  defaultIndex,
  minAxisValue = 0,
  getAxisLabel,
  formatValue = formatNumber,
  axisUnit = 1,
  children,
}: ChartFrameProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  // Selecting by title drops the selection when the chart moves to another period.
  const [selectedTitle, setSelectedTitle] = useState<string>();
  const titleIndex = columns.findIndex(({ title }) => title === selectedTitle);
  const selectedIndex = titleIndex < 0 ? defaultIndex : titleIndex;

  const values = [...columns.map(({ value }) => value), ...series.flatMap((item) => item.values)];
  const maxValue = Math.max(minAxisValue, ...values.map((value) => value ?? 0));
  const ticks = calculateAxisTicks(maxValue / axisUnit).reverse();
  const topValue = Math.max(maxValue, ticks[0] * axisUnit);
  const getTickOffset = (tick: number) =>
    (HEIGHT - PADDING.top - PADDING.bottom) * (1 - (tick * axisUnit) / topValue);
  const columnWidth = (width - PADDING.left - PADDING.right) / columns.length;
  const domain: PlotProps['domain'] = { x: [0, columns.length], y: [0, topValue] };
  const getValueText = (value: number | null) => (value === null ? null : formatValue(value));
  const getLegendItems = (index: number) =>
    series.map((item) => ({ ...item, valueText: getValueText(item.values[index]) }));

  function describeColumn(index: number): string {
    const details = getLegendItems(index).map((item) => item.valueText && `${item.label}: ${item.valueText}`);
    return joinDetails([columns[index].title, ...details], '. ');
  }

  return (
    <Column gap="sm" role="group" aria-label={label}>
      <Row gap="none">
        <Column gap="none" aria-hidden isFlexible>
          <AppText variant="label" color="secondaryText">
            {columns[selectedIndex].title}
          </AppText>
          <AppText variant="heading">{getValueText(columns[selectedIndex].value) ?? '–'}</AppText>
        </Column>
        <IconButton
          icon="caret-back"
          label={t('goals.charts.previousColumn', { label })}
          isDisabled={selectedIndex === 0}
          onPress={() => setSelectedTitle(columns[selectedIndex - 1].title)}
        />
        <IconButton
          icon="caret-forward"
          label={t('goals.charts.nextColumn', { label })}
          isDisabled={selectedIndex === columns.length - 1}
          onPress={() => setSelectedTitle(columns[selectedIndex + 1].title)}
        />
      </Row>
      <Row gap="none" align="flex-start">
        <View aria-hidden style={[styles.valueAxis, { paddingTop: getTickOffset(ticks[0]) }]}>
          {ticks.map((tick) => (
            <View key={tick} style={styles.tick}>
              <AppText variant="small" color="secondaryText" align="right">
                {formatNumber(tick)}
              </AppText>
            </View>
          ))}
        </View>
        <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          {width > 0 && (
            <View aria-hidden style={StyleSheet.absoluteFill}>
              <Svg width={width} height={HEIGHT}>
                <Rect
                  x={PADDING.left + selectedIndex * columnWidth}
                  y={2}
                  width={columnWidth}
                  height={HEIGHT - PADDING.bottom - 2}
                  rx={Math.min(6, columnWidth / 2)}
                  fill={maxValue > 0 ? colors.raisedSurface : 'none'}
                />
                {ticks.map((tick) => {
                  const y = PADDING.top + getTickOffset(tick);
                  const x2 = width - PADDING.right;
                  return <Line key={tick} x1={PADDING.left} x2={x2} y1={y} y2={y} stroke={colors.divider} />;
                })}
                {children(
                  { standalone: false, width, height: HEIGHT, padding: PADDING, domain },
                  { columnWidth, selectedIndex },
                )}
              </Svg>
              {columns.map(({ title }, index) => {
                const axisLabel = getAxisLabel(index, columnWidth);
                const left = PADDING.left + (index + 0.5) * columnWidth - LABEL_WIDTH / 2;
                return axisLabel === null ? null : (
                  <AppText
                    key={title}
                    variant="small"
                    align="center"
                    color={index === selectedIndex ? 'text' : 'secondaryText'}
                    style={[styles.axisLabel, { left }]}
                  >
                    {axisLabel}
                  </AppText>
                );
              })}
            </View>
          )}
          {maxValue === 0 && (
            <AppText variant="caption" color="secondaryText" align="center" style={styles.emptyMessage}>
              {t('goals.charts.empty')}
            </AppText>
          )}
          <View style={styles.targets}>
            {columns.map(({ title }, index) => (
              <Pressable
                key={title}
                role="button"
                aria-label={describeColumn(index)}
                onPress={() => setSelectedTitle(title)}
                style={styles.target}
              />
            ))}
          </View>
        </View>
      </Row>
      {series.length > 1 && (
        <View aria-hidden>
          <ChartLegend items={getLegendItems(selectedIndex)} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  valueAxis: { height: HEIGHT, justifyContent: 'space-between' },
  tick: { height: LABEL_HEIGHT, justifyContent: 'center' },
  plot: { flex: 1, height: HEIGHT + LABEL_HEIGHT - 6 },
  axisLabel: { position: 'absolute', top: HEIGHT - 6, width: LABEL_WIDTH },
  emptyMessage: { position: 'absolute', top: HEIGHT / 5, left: PADDING.left, right: PADDING.right },
  targets: { flex: 1, flexDirection: 'row', paddingLeft: PADDING.left, paddingRight: PADDING.right },
  target: { flex: 1 },
});
