import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { panTransform, type ZoomLayout, zoomTransform } from './zoomGeometry';

const DOUBLE_TAP_SCALE = 3;
/** The library's default on the web. On iOS and Android it is 200 ms, which misses a slow double tap. */
const DOUBLE_TAP_DELAY_MS = 500;
const TIMING = { duration: 200 };

export function useMapZoom(layout: ZoomLayout) {
  const transform = useSharedValue({ scale: 1, x: 0, y: 0, isAnimated: false });
  // Set when a gesture ends, so that a pinch causes no render.
  const [settledScale, setSettledScale] = useState(1);
  const centerX = layout.viewport.width / 2;
  const centerY = layout.viewport.height / 2;

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focalPoint = { x: focalX - centerX, y: focalY - centerY };
      transform.set({
        ...zoomTransform(transform.get(), scaleChange, focalPoint, layout),
        isAnimated: false,
      });
    })
    .onEnd(() => {
      scheduleOnRN(setSettledScale, transform.get().scale);
    });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set({
        ...panTransform(transform.get(), { x: changeX, y: changeY }, layout),
        isAnimated: false,
      });
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .onStart(({ x, y }) => {
      const current = transform.get();
      const factor = current.scale > 1 ? 0 : DOUBLE_TAP_SCALE;
      const next = zoomTransform(current, factor, { x: x - centerX, y: y - centerY }, layout);
      transform.set({ ...next, isAnimated: true });
      scheduleOnRN(setSettledScale, next.scale);
    });

  function zoomByFactor(factor: number) {
    const next = zoomTransform(transform.get(), factor, { x: 0, y: 0 }, layout);
    transform.set({ ...next, isAnimated: true });
    setSettledScale(next.scale);
  }

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y, isAnimated } = transform.get();
    const animateTo = (value: number) => (isAnimated ? withTiming(value, TIMING) : value);
    return {
      transform: [{ translateX: animateTo(x) }, { translateY: animateTo(y) }, { scale: animateTo(scale) }],
    };
  });

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    animatedStyle,
    settledScale,
    zoomByFactor,
  };
}
