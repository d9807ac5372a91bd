import { G } from 'react-native-svg';
import { Area, Curve, Point, VictoryArea, VictoryLine, VictoryScatter } from 'victory-native';

import { ChartFrame, type ChartFrameProps, type ChartSeries, type ValueFormat } from './ChartFrame';
import { MarkPath } from './MarkPath';
import { DASH_PATTERNS } from './ChartLegend';
import { useChartColors } from './useChartColors';

const ORIGIN = { x: 0, y: 0 };

/** Each series holds its running total at the end of each column. */
interface CumulativeChartProps extends ValueFormat, Pick<ChartFrameProps, 'label' | 'getAxisLabel'> {
  columnTitles: string[];
  actual: ChartSeries;
  /** The last column of `actual`, and where in it the line ends, in columns. */
  lastIndex: number;
  lastPosition: number;
  /** A straight line from 0 at `startPosition`, in columns, to `endValue`. */
  pace: (ChartSeries & { startPosition: number; endValue: number }) | null;
  forecast: ChartSeries | null;
}

export function CumulativeChart({
  columnTitles,
  actual,
  lastIndex,
  lastPosition,
  pace,
  forecast,
  ...frameProps
}: CumulativeChartProps) {
  const colors = useChartColors();
  const [color] = colors.series;
  const actualPoints = actual.values
    .slice(0, lastIndex + 1)
    .map((y, index) => ({ x: Math.min(index + 1, lastPosition), y }));
  const forecastPoints = (forecast?.values ?? []).map((y, index) => ({ x: index + 1, y }));
  // The current column shows the forecast for the whole period.
  const forecastValues = forecastPoints.map(({ y }, index) =>
    index === lastIndex ? forecastPoints.at(-1)!.y : y,
  );

  return (
    <ChartFrame
      {...frameProps}
      columns={columnTitles.map((title, index) => ({
        title,
        value: actual.values[index] ?? forecastValues[index] ?? null,
      }))}
      series={[
        { ...actual, color, shape: 'solid' },
        ...(pace ? [{ ...pace, color: colors.target, shape: 'dashed' as const }] : []),
        ...(forecast ? [{ ...forecast, values: forecastValues, color, shape: 'dotted' as const }] : []),
      ]}
      minAxisValue={pace?.endValue}
      defaultIndex={lastIndex}
    >
      {(plotProps, { selectedIndex }) => {
        const markProps = { ...plotProps, groupComponent: <G /> };
        const selectedPoint = actualPoints.at(selectedIndex) ?? forecastPoints.at(selectedIndex);
        const lineStyle = {
          stroke: color,
          strokeWidth: 2.5,
          strokeLinecap: 'round',
          strokeLinejoin: 'round',
        };
        return (
          <>
            <VictoryArea
              dataComponent={<Area pathComponent={<MarkPath />} />}
              {...markProps}
              data={[ORIGIN, ...actualPoints]}
              style={{ data: { fill: color, fillOpacity: 0.14, stroke: 'none' } }}
            />
            {pace && (
              <VictoryLine
                dataComponent={<Curve pathComponent={<MarkPath />} />}
                {...markProps}
                data={[
                  { x: pace.startPosition, y: 0 },
                  { x: columnTitles.length, y: pace.endValue },
                ]}
                style={{
                  data: { stroke: colors.target, strokeWidth: 1.5, strokeDasharray: DASH_PATTERNS.dashed },
                }}
              />
            )}
            {forecast && (
              <VictoryLine
                dataComponent={<Curve pathComponent={<MarkPath />} />}
                {...markProps}
                data={[actualPoints[lastIndex], ...forecastPoints.slice(lastIndex)]}
                style={{ data: { ...lineStyle, strokeDasharray: DASH_PATTERNS.dotted } }}
              />
            )}
            <VictoryLine
              dataComponent={<Curve pathComponent={<MarkPath />} />}
              {...markProps}
              data={[ORIGIN, ...actualPoints]}
              style={{ data: lineStyle }}
            />
            {selectedPoint && (
              <VictoryScatter
                dataComponent={<Point pathComponent={<MarkPath />} />}
                {...markProps}
                data={[selectedPoint]}
                size={5}
                style={{ data: { fill: color, stroke: colors.surface, strokeWidth: 2 } }}
              />
            )}
          </>
        );
      }}
    </ChartFrame>
  );
}
