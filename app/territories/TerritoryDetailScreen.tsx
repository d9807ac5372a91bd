import { useNavigation } from '@react-navigation/native';

import type { RouteProps } from '@/app/navigation/screenTypes';
import { DeleteButton } from '@/components/form';
import { StatusButton } from '@/components/territories/StatusButton';
import { TerritoryCard, TerritoryHeading } from '@/components/territories/TerritoryCard';
import { TerritoryMaps } from '@/components/territories/TerritoryMaps';
import { RecordScreen, Screen, SectionTitle } from '@/components/ui';
import { t } from '@/constants/text';
import { useDeleteTerritory, useTerritory } from '@/hooks/territories';

export function TerritoryDetailScreen({ route }: RouteProps<'TerritoryDetail'>) {
  const { territoryId } = route.params;
  const navigation = useNavigation();
  const deleteTerritory = useDeleteTerritory();
  return (
    <RecordScreen title={t('territories.detail.title')} query={useTerritory(territoryId)}>
      {(territory) => (
        <Screen
          title={t('territories.numberedTitle', { number: territory.number })}
          headerActions={
            <DeleteButton
              label={t('territories.detail.delete')}
              title={t('territories.detail.deleteTitle', { number: territory.number })}
              message={t('territories.detail.deleteMessage')}
              run={() => deleteTerritory(territoryId)}
              onDeleted={navigation.goBack}
            />
          }
          footer={<StatusButton territory={territory} />}
        >
          <TerritoryHeading territory={territory} />
          <TerritoryMaps territoryId={territoryId} maps={territory.maps} />
          <SectionTitle title={t('territories.detail.record')} />
          <TerritoryCard territory={territory} />
        </Screen>
      )}
    </RecordScreen>
  );
}
