import type { RouteProps } from '@/app/navigation/screenTypes';
import { EntryForm } from '@/components/activity/EntryForm';
import { RecordScreen } from '@/components/ui';
import { t } from '@/constants/text';
import { useEntry } from '@/hooks/activity';

export function NewEntryScreen({ route }: RouteProps<'NewEntry'>) {
  return <EntryForm initialDate={route.params?.date} timerMinutes={route.params?.timerMinutes} />;
}

export function EditEntryScreen({ route }: RouteProps<'EditEntry'>) {
  return (
    <RecordScreen title={t('activity.editor.editTitle')} query={useEntry(route.params.entryId)}>
      {(entry) => <EntryForm entry={entry} />}
    </RecordScreen>
  );
}
