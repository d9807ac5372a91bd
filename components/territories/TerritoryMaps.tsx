import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Pill, Touchable, useConfirm } from '@/components/ui';
import { t } from '@/constants/text';
import { SPACING } from '@/constants/theme';
import type { TerritoryMap } from '@/domain/territories';
import { useAttachMaps, useRemoveMap } from '@/hooks/territories';

import { MapImage, StoredMap } from './MapImage';
import { MapSection } from './MapSection';

export function TerritoryMaps({ territoryId, maps }: { territoryId: string; maps: TerritoryMap[] }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const attachMaps = useAttachMaps();
  const removeMap = useRemoveMap();

  async function confirmRemoval({ imageId }: TerritoryMap) {
    const isConfirmed = await confirm({
      title: t('territories.maps.removeTitle'),
      message: t('territories.maps.removeMessage'),
      confirmLabel: t('territories.maps.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await removeMap(imageId);
  }

  return (
    <MapSection
      maps={maps}
      onAttach={(pickedMaps) => attachMaps(territoryId, pickedMaps)}
      onRemove={confirmRemoval}
      renderMap={({ imageId }, mapIndex) => (
        <StoredMap imageId={imageId}>
          {(uri) => (
            <Touchable
              aria-label={t('territories.maps.open')}
              onPress={() => navigation.navigate('TerritoryMap', { territoryId, mapIndex })}
              style={styles.preview}
            >
              <MapImage uri={uri} label={t('territories.maps.numbered', { position: mapIndex + 1 })} />
              <View style={styles.hint}>
                <Pill icon="expand" label={t('territories.maps.zoomHint')} />
              </View>
            </Touchable>
          )}
        </StoredMap>
      )}
    />
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
  hint: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
});
