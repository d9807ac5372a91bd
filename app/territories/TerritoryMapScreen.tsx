import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';

import type { RouteProps } from '@/app/navigation/screenTypes';
import { StoredMap } from '@/components/territories/MapImage';
import { MapPager } from '@/components/territories/MapPager';
import { MapViewer } from '@/components/territories/MapViewer';
import { RecordScreen, Screen } from '@/components/ui';
import { t } from '@/constants/text';
import { useTerritory } from '@/hooks/territories';

export function TerritoryMapScreen({ route }: RouteProps<'TerritoryMap'>) {
  const navigation = useNavigation();
  const [mapIndex, setMapIndex] = useState(route.params.mapIndex);

  // The swipe-back gesture of iOS would close the screen on a pan to the right.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  return (
    <RecordScreen title={t('territories.detail.title')} query={useTerritory(route.params.territoryId)}>
      {({ number, maps }) => {
        const map = maps.at(mapIndex);
        return (
          <Screen
            title={t('territories.numberedTitle', { number })}
            isScrollable={false}
            isFullWidth
            footer={
              maps.length > 1 && (
                <MapPager mapIndex={mapIndex} mapCount={maps.length} onChange={setMapIndex} />
              )
            }
          >
            {map && (
              <StoredMap key={map.imageId} imageId={map.imageId}>
                {(uri) => (
                  <MapViewer
                    uri={uri}
                    size={map}
                    label={t('territories.maps.numbered', { position: mapIndex + 1 })}
                  />
                )}
              </StoredMap>
            )}
          </Screen>
        );
      }}
    </RecordScreen>
  );
}
