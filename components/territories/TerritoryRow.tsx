import { useNavigation } from '@react-navigation/native';

import { IconButton, ListCard, ListRow } from '@/components/ui';
import { t } from '@/constants/text';
import type { TerritorySummary } from '@/db/territories';
import { formatDay } from '@/domain/dates';
import { joinDetails } from '@/utils/text';

import { TerritoryStatusPill } from './TerritoryStatusPill';

export function TerritoryRow({ territory }: { territory: TerritorySummary }) {
  const navigation = useNavigation();
  const { id: territoryId, number, name, status, lastWorkedAt, mapCount } = territory;
  return (
    <ListCard>
      <ListRow
        title={name ? joinDetails([number, name]) : t('territories.numberedTitle', { number })}
        subtitle={
          lastWorkedAt
            ? t('territories.lastWorked', { date: formatDay(lastWorkedAt) })
            : t('territories.neverWorked')
        }
        onPress={() => navigation.navigate('TerritoryDetail', { territoryId })}
        trailing={
          mapCount > 0 && (
            <IconButton
              variant="secondary"
              icon="map"
              label={t('territories.maps.openFor', { number })}
              onPress={() => navigation.navigate('TerritoryMap', { territoryId, mapIndex: 0 })}
            />
          )
        }
      >
        <TerritoryStatusPill status={status} />
      </ListRow>
    </ListCard>
  );
}
