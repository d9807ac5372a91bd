import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { AppText, Card, IconButton } from '@/components/ui';
import { t } from '@/constants/text';
import { RADIUS, SPACING } from '@/constants/theme';
import type { PixelSize } from '@/platform/pickers';

import { MapImage } from './MapImage';
import { useMapZoom } from './useMapZoom';
import { calculateZoomLayout } from './zoomGeometry';

const BUTTON_ZOOM_FACTOR = 2;

interface MapViewerProps {
  uri: string;
  label: string;
  size: PixelSize;
}

function ZoomableMap({ uri, label, size, viewport }: MapViewerProps & { viewport: PixelSize }) {
  const layout = calculateZoomLayout(size, viewport);
  const { gesture, animatedStyle, settledScale, zoomByFactor } = useMapZoom(layout);
  return (
    <>
      {/* The detector's view is not transformed, so its events are in viewport coordinates. */}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.surface}>
          <Animated.View style={[layout.fittedSize, animatedStyle]}>
            <MapImage uri={uri} label={label} isZoomable />
          </Animated.View>
        </View>
      </GestureDetector>
      <Card style={styles.controls}>
        <IconButton
          icon="remove"
          label={t('territories.viewer.zoomOut')}
          isDisabled={settledScale <= 1}
          onPress={() => zoomByFactor(1 / BUTTON_ZOOM_FACTOR)}
        />
        <AppText variant="label" align="center" aria-live="polite" style={styles.zoomLevel}>
          {t('territories.viewer.zoomLevel', { percent: Math.round(settledScale * 100) })}
        </AppText>
        <IconButton
          icon="add"
          label={t('territories.viewer.zoomIn')}
          isDisabled={settledScale >= layout.maxScale}
          onPress={() => zoomByFactor(BUTTON_ZOOM_FACTOR)}
        />
      </Card>
    </>
  );
}

/** Fills its parent. The zoom resets when the viewport changes, as on rotation. */
export function MapViewer(props: MapViewerProps) {
  const [{ width, height }, setViewport] = useState<PixelSize>({ width: 0, height: 0 });
  return (
    <View onLayout={(event) => setViewport(event.nativeEvent.layout)} style={styles.viewport}>
      {width > 0 && height > 0 && (
        <ZoomableMap key={`${width}x${height}`} viewport={{ width, height }} {...props} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  surface: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  controls: {
    position: 'absolute',
    bottom: SPACING.lg,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  zoomLevel: { minWidth: 64 },
});
