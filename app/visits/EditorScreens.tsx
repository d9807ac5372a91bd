import type { RouteProps } from '@/app/navigation/screenTypes';
import { RecordScreen } from '@/components/ui';
import { ReturnVisitForm } from '@/components/visits/ReturnVisitForm';
import { EditVisitForm, NewVisitForm } from '@/components/visits/VisitForms';
import { t } from '@/constants/text';
import { useReturnVisit, useVisit } from '@/hooks/visits';

export function NewReturnVisitScreen({ route }: RouteProps<'NewReturnVisit'>) {
  return <ReturnVisitForm {...route.params} />;
}

export function EditReturnVisitScreen({ route }: RouteProps<'EditReturnVisit'>) {
  return (
    <RecordScreen title={t('visits.editor.editTitle')} query={useReturnVisit(route.params.returnVisitId)}>
      {(person) => <ReturnVisitForm person={person} />}
    </RecordScreen>
  );
}

export function NewVisitScreen({ route }: RouteProps<'NewVisit'>) {
  return (
    <RecordScreen title={t('visits.record.label')} query={useReturnVisit(route.params.returnVisitId)}>
      {(person) => <NewVisitForm person={person} />}
    </RecordScreen>
  );
}

export function EditVisitScreen({ route }: RouteProps<'EditVisit'>) {
  return (
    <RecordScreen title={t('visits.visitEditor.editTitle')} query={useVisit(route.params.visitId)}>
      {(visit) => <EditVisitForm visit={visit} />}
    </RecordScreen>
  );
}
