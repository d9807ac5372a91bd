import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/preferences';

// Home shows a ring, so this module draws with react-native-svg alone and keeps victory off the start-up path.

const STROKE_WIDTH = 9;
const RADIUS = (100 - STROKE_WIDTH) / 2;
/** The part of the circle left free at each end of a segment, for its round cap and the gap. */
const SEGMENT_INSET = 0.021;

interface RingProps {
  size: number;
  trackColor?: ColorName;
}

/** `ratio` runs clockwise from the top. */
function getRingPoint(ratio: number) {
  const angle = ratio * 2 * Math.PI;
  return { cx: 50 + RADIUS * Math.sin(angle), cy: 50 - RADIUS * Math.cos(angle) };
}

function Arc({
  startRatio = 0,
  endRatio,
  color,
}: {
  startRatio?: number;
  endRatio: number;
  color: ColorName;
}) {
  const strokeProps = { stroke: useTheme().colors[color], strokeWidth: STROKE_WIDTH, fill: 'none' };
  if (endRatio - startRatio >= 1) return <Circle cx={50} cy={50} r={RADIUS} {...strokeProps} />;
  // Two halves, because the centre of a single, nearly closed arc is numerically unstable.
  const points = [startRatio, (startRatio + endRatio) / 2, endRatio].map(getRingPoint);
  const path = points.map(({ cx, cy }) => `${cx} ${cy}`).join(` A ${RADIUS} ${RADIUS} 0 0 1 `);
  return <Path d={`M ${path}`} strokeLinecap="round" {...strokeProps} />;
}

function RingLayout({ size, marks, children }: PropsWithChildren<{ size: number; marks: ReactNode }>) {
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          {marks}
        </Svg>
      </View>
      {children}
    </View>
  );
}

/** Decorative: its parent carries the label. `markerRatio` puts a dot on the ring, such as the expected progress. */
export function ProgressRing({
  ratio,
  markerRatio = 0,
  trackColor = 'headerControl',
  ...layoutProps
}: PropsWithChildren<RingProps & { ratio: number; markerRatio?: number }>) {
  const { colors } = useTheme();
  const marks = (
    <>
      <Arc endRatio={1} color={trackColor} />
      {ratio > 0 && <Arc endRatio={ratio} color="gold" />}
      {markerRatio > 0 && (
        <Circle
          {...getRingPoint(markerRatio)}
          r={2.4}
          fill={markerRatio <= ratio ? colors.onGold : colors.onHeader}
        />
      )}
    </>
  );
  return <RingLayout {...layoutProps} marks={marks} />;
}

/** Decorative. One segment per item of `segments`, gold where it is true. */
export function SegmentRing({
  segments,
  trackColor = 'headerControl',
  ...layoutProps
}: PropsWithChildren<RingProps & { segments: boolean[] }>) {
  const marks = segments.map((isFilled, index) => (
    <Arc
      key={index}
      startRatio={index / segments.length + SEGMENT_INSET}
      endRatio={(index + 1) / segments.length - SEGMENT_INSET}
      color={isFilled ? 'gold' : trackColor}
    />
  ));
  return <RingLayout {...layoutProps} marks={marks} />;
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
