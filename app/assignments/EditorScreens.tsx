import type { RouteProps } from '@/app/navigation/screenTypes';
import { AssignmentForm } from '@/components/assignments/AssignmentForm';
import { RecordScreen } from '@/components/ui';
import { t } from '@/constants/text';
import { getDayOf, getTimeOf } from '@/domain/dates';
import { useAssignment, useAssignmentSuggestions } from '@/hooks/assignments';

export function NewAssignmentScreen({ route }: RouteProps<'NewAssignment'>) {
  const memberId = route.params?.memberId ?? '';
  return (
    <RecordScreen title={t('assignments.editor.newTitle')} query={useAssignmentSuggestions()}>
      {({ titles, time, reminderMinutes }) => (
        <AssignmentForm
          defaultValues={{ title: '', memberId, assistantId: null, date: null, time, reminderMinutes }}
          recentTitles={titles}
        />
      )}
    </RecordScreen>
  );
}

export function EditAssignmentScreen({ route }: RouteProps<'EditAssignment'>) {
  return (
    <RecordScreen title={t('assignments.editor.editTitle')} query={useAssignment(route.params.assignmentId)}>
      {({ id, title, memberId, assistantId, dueAt, reminderMinutes }) => (
        <AssignmentForm
          assignmentId={id}
          defaultValues={{
            title,
            memberId,
            assistantId,
            date: getDayOf(dueAt),
            time: getTimeOf(dueAt),
            reminderMinutes,
          }}
        />
      )}
    </RecordScreen>
  );
}
