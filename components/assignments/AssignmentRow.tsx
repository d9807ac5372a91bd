import { useNavigation } from '@react-navigation/native';

import { Avatar, IconButton, ListRow } from '@/components/ui';
import { t } from '@/constants/text';
import type { NamedAssignment } from '@/domain/assignments';
import type { LocalDateTime } from '@/domain/dates';

import { AssignmentStatusPill } from './AssignmentStatusPill';

interface AssignmentRowProps {
  assignment: NamedAssignment;
  currentDateTime: LocalDateTime;
  /** Adds a button to an assignment that is not done. */
  onMarkDone?(assignmentId: string): unknown;
}

export function AssignmentRow({ assignment, currentDateTime, onMarkDone }: AssignmentRowProps) {
  const navigation = useNavigation();
  const { id, title, memberName, assistantName, done } = assignment;
  return (
    <ListRow
      leading={<Avatar name={memberName} />}
      title={title}
      subtitle={
        assistantName === null
          ? memberName
          : t('assignments.withAssistant', { member: memberName, assistant: assistantName })
      }
      onPress={() => navigation.navigate('AssignmentDetail', { assignmentId: id })}
      trailing={
        onMarkDone &&
        !done && (
          <IconButton
            variant="secondary"
            icon="checkmark"
            label={t('assignments.completion.markDoneFor', { title, name: memberName })}
            onPress={() => onMarkDone(id)}
          />
        )
      }
    >
      <AssignmentStatusPill assignment={assignment} currentDateTime={currentDateTime} hasDate />
    </ListRow>
  );
}
