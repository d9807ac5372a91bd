import type { RouteProps } from '@/app/navigation/screenTypes';
import { RecordScreen } from '@/components/ui';
import { WitnessPointForm } from '@/components/witnessing/WitnessPointForm';
import { t } from '@/constants/text';
import { useWitnessPoint } from '@/hooks/witnessing';

export function NewWitnessPointScreen() {
  return <WitnessPointForm />;
}

export function EditWitnessPointScreen({ route }: RouteProps<'EditWitnessPoint'>) {
  return (
    <RecordScreen
      title={t('witnessing.editor.editTitle')}
      query={useWitnessPoint(route.params.witnessPointId)}
    >
      {(point) => <WitnessPointForm point={point} />}
    </RecordScreen>
  );
}
