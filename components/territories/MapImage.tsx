import { Image } from 'expo-image';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Column, LoadingState } from '@/components/ui';
import { t } from '@/constants/text';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/preferences';
import { useMapUri } from '@/hooks/territories';

interface MapImageProps {
  uri: string;
  label: string;
  /** Decodes every pixel. Otherwise the image is decoded at the size of its view, and blurs when scaled. */
  isZoomable?: boolean;
}

/** Fills its parent. The backdrop is white in every theme, so that dark lines on a transparent map stay readable. */
export function MapImage({ uri, label, isZoomable = false }: MapImageProps) {
  const { colors } = useTheme();
  const source = useMemo(() => ({ uri }), [uri]);
  return (
    <Image
      source={source}
      cachePolicy="memory"
      contentFit="contain"
      allowDownscaling={!isZoomable}
      accessible
      accessibilityLabel={label}
      style={[styles.image, { backgroundColor: colors.paper }]}
    />
  );
}

/** Decrypts a stored map and passes its data URI to `children`. */
export function StoredMap({ imageId, children }: { imageId: string; children(uri: string): ReactNode }) {
  const { data: uri, isError, refetch } = useMapUri(imageId);
  if (uri) return children(uri);
  if (!isError) return <LoadingState />;
  return (
    <Column style={styles.error}>
      <Banner
        tone="danger"
        title={t('territories.maps.unreadableTitle')}
        message={t('territories.maps.unreadableMessage')}
        actions={[{ label: t('common.retry'), onPress: refetch }]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, pointerEvents: 'none' },
  error: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
});
