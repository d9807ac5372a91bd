import { G } from 'react-native-svg';
import { Bar, Curve, VictoryBar, VictoryLine } from 'victory-native';

import { formatMonth, type Month } from '@/domain/dates';

import { ChartFrame, type ChartSeries, type ValueFormat } from './ChartFrame';
import { MarkPath } from './MarkPath';
import { DASH_PATTERNS } from './ChartLegend';
import { formatMonthAxisLabel } from './monthAxis';
import { useChartColors } from './useChartColors';

const MAX_BAR_WIDTH = 26;

interface MonthBarChartProps extends ValueFormat {
  label: string;
  /** One to twelve consecutive months. */
  months: Month[];
  /** Up to three series, stacked from the bottom. */
  series: ChartSeries[];
  /** A pale bar beside each stack, such as the year before. */
  comparison?: ChartSeries;
  /** A dashed line across each month that has a value. */
  target?: ChartSeries;
  /** The month whose values show until a bar is tapped. The default is the last. */
  defaultMonth?: Month;
}

function sumSeries(series: ChartSeries[], index: number): number | null {
  const values = series.map((item) => item.values[index]).filter((value) => value !== null);
  return values.length === 0 ? null : values.reduce((sum, value) => sum + value);
}

export function MonthBarChart({
  months,
  series,
  comparison,
  target,
  defaultMonth = '',
  ...frameProps
}: MonthBarChartProps) {
  const colors = useChartColors();
  return (
    <ChartFrame
      {...frameProps}
      columns={months.map((month, index) => ({ title: formatMonth(month), value: sumSeries(series, index) }))}
      series={[
        ...series.map((item, index) => ({ ...item, color: colors.series[index], shape: 'bar' as const })),
        ...(comparison ? [{ ...comparison, color: colors.comparison, shape: 'bar' as const }] : []),
        ...(target ? [{ ...target, color: colors.target, shape: 'dashed' as const }] : []),
      ]}
      defaultIndex={months.includes(defaultMonth) ? months.indexOf(defaultMonth) : months.length - 1}
      getAxisLabel={(index, columnWidth) => formatMonthAxisLabel(months[index], columnWidth)}
    >
      {(plotProps, { columnWidth }) => {
        const stackWidth = Math.min(MAX_BAR_WIDTH, columnWidth * (comparison ? 0.5 : 0.62));
        const comparisonWidth = comparison ? stackWidth * 0.45 : 0;

        function renderBars(values: ChartSeries['values'], fill: string, barWidth: number, offset: number) {
          const data = values
            .map((y, index) => ({ x: index + 0.5 + offset / columnWidth, y }))
            .filter(({ y }) => y);
          return data.length === 0 ? null : (
            <VictoryBar
              dataComponent={<Bar pathComponent={<MarkPath />} />}
              key={fill}
              {...plotProps}
              data={data}
              barWidth={barWidth}
              cornerRadius={{ top: Math.min(4, barWidth / 2) }}
              style={{ data: { fill } }}
            />
          );
        }

        // Each layer is the running total, drawn tallest first, so every segment has a rounded top.
        const layers = series.map((_, seriesIndex) =>
          renderBars(
            months.map((_month, index) => sumSeries(series.slice(0, seriesIndex + 1), index)),
            colors.series[seriesIndex],
            stackWidth,
            comparisonWidth / 2,
          ),
        );
        return (
          <>
            {comparison && renderBars(comparison.values, colors.comparison, comparisonWidth, -stackWidth / 2)}
            {layers.reverse()}
            {target && (
              <VictoryLine
                dataComponent={<Curve pathComponent={<MarkPath />} />}
                {...plotProps}
                groupComponent={<G />}
                data={target.values.flatMap((y, index) => [
                  { x: index, y },
                  { x: index + 1, y },
                ])}
                style={{
                  data: { stroke: colors.target, strokeWidth: 1.5, strokeDasharray: DASH_PATTERNS.dashed },
                }}
              />
            )}
          </>
        );
      }}
    </ChartFrame>
  );
}
