import { StyleSheet } from 'react-native';

import { AppText, IconButton, Row } from '@/components/ui';
import { t } from '@/constants/text';
import { SPACING } from '@/constants/theme';

interface MapPagerProps {
  mapIndex: number;
  mapCount: number;
  onChange(mapIndex: number): void;
}

export function MapPager({ mapIndex, mapCount, onChange }: MapPagerProps) {
  return (
    <Row gap="none" style={styles.pager}>
      {mapCount > 1 && (
        <IconButton
          icon="chevron-back"
          label={t('territories.viewer.previous')}
          isDisabled={mapIndex === 0}
          onPress={() => onChange(mapIndex - 1)}
        />
      )}
      <AppText variant="label" aria-live="polite" style={styles.position}>
        {t('territories.maps.position', { position: mapIndex + 1, total: mapCount })}
      </AppText>
      {mapCount > 1 && (
        <IconButton
          icon="chevron-forward"
          label={t('territories.viewer.next')}
          isDisabled={mapIndex === mapCount - 1}
          onPress={() => onChange(mapIndex + 1)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pager: { justifyContent: 'center' },
  position: { paddingHorizontal: SPACING.md },
});
