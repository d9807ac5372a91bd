import type { RouteProps } from '@/app/navigation/screenTypes';
import { EditTerritoryForm, NewTerritoryForm } from '@/components/territories/TerritoryForms';
import { RecordScreen } from '@/components/ui';
import { t } from '@/constants/text';
import { useTerritory } from '@/hooks/territories';

export function NewTerritoryScreen() {
  return <NewTerritoryForm />;
}

export function EditTerritoryScreen({ route }: RouteProps<'EditTerritory'>) {
  return (
    <RecordScreen title={t('territories.editor.editTitle')} query={useTerritory(route.params.territoryId)}>
      {(territory) => <EditTerritoryForm territory={territory} />}
    </RecordScreen>
  );
}
