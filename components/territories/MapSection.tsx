import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Banner,
  Button,
  Card,
  Divider,
  IconButton,
  Row,
  SectionTitle,
  useActionRunner,
} from '@/components/ui';
import { t } from '@/constants/text';
import { SPACING } from '@/constants/theme';
import { MAX_MAP_SOURCE_BYTES, MAX_MAPS_PER_TERRITORY } from '@/domain/territories';
import { usePlatform } from '@/hooks/core';
import { usePickMaps } from '@/hooks/territories';
import type { EncodedPhoto } from '@/platform/pickers';
import { getErrorMessage } from '@/services/errors';
import type { MapRefusal } from '@/services/territories';

import { MapPager } from './MapPager';

const LIMIT_VALUES = { maxMegabytes: MAX_MAP_SOURCE_BYTES / 1_000_000, maxMapCount: MAX_MAPS_PER_TERRITORY };

function RefusalBanner({ refusal }: { refusal: MapRefusal }) {
  const { systemSettings } = usePlatform();
  const runAction = useActionRunner();
  const settingsAction = {
    label: t('territories.maps.openSettings'),
    onPress: () => runAction(() => systemSettings.openAppSettings()),
  };
  return (
    <Banner
      tone="danger"
      message={t(`territories.refusals.${refusal}`, LIMIT_VALUES)}
      actions={refusal === 'denied' ? [settingsAction] : []}
    />
  );
}

interface MapSectionProps<Item> {
  maps: Item[];
  renderMap(map: Item, mapIndex: number): ReactNode;
  onAttach(maps: EncodedPhoto[]): unknown;
  onRemove(map: Item): unknown;
  onBusyChange?(isBusy: boolean): void;
}

/** Shows one map at a time, so that only one is decoded however many are attached. */
export function MapSection<Item>({
  maps,
  renderMap,
  onAttach,
  onRemove,
  onBusyChange,
}: MapSectionProps<Item>) {
  const pickMaps = usePickMaps();
  const runAction = useActionRunner();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isBusy, setIsBusy] = useState(false);
  const [refusals, setRefusals] = useState<MapRefusal[]>([]);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const mapIndex = Math.min(selectedIndex, maps.length - 1);

  async function attachPickedMaps() {
    setIsBusy(true);
    onBusyChange?.(true);
    setRefusals([]);
    setErrorMessage(null);
    try {
      const selection = await pickMaps(maps.length);
      setRefusals(selection.refusals);
      if (selection.maps.length === 0) return;
      setSelectedIndex(maps.length);
      await onAttach(selection.maps);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsBusy(false);
      onBusyChange?.(false);
    }
  }

  return (
    <>
      <SectionTitle title={t('territories.maps.title')} />
      {maps.length === 0 ? (
        <AppText variant="caption" color="secondaryText">
          {t('territories.maps.hint')}
        </AppText>
      ) : (
        <Card style={styles.card}>
          <View style={styles.preview}>{renderMap(maps[mapIndex], mapIndex)}</View>
          <Divider />
          <Row gap="none" style={styles.controls}>
            <MapPager mapIndex={mapIndex} mapCount={maps.length} onChange={setSelectedIndex} />
            <IconButton
              icon="trash-outline"
              label={t('territories.maps.remove')}
              onPress={() => runAction(async () => onRemove(maps[mapIndex]))}
            />
          </Row>
        </Card>
      )}
      {refusals.map((refusal) => (
        <RefusalBanner key={refusal} refusal={refusal} />
      ))}
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <Button
        variant="secondary"
        icon="images-outline"
        label={t('territories.maps.attach')}
        isBusy={isBusy}
        onPress={() => runAction(attachPickedMaps)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  preview: { height: 250 },
  controls: { justifyContent: 'space-between', padding: SPACING.xs },
});
