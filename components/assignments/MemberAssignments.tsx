import { useNavigation } from '@react-navigation/native';

import { NotificationPermissionBanner } from '@/components/reminders/NotificationPermissionBanner';
import { ListCard, ListRow, QueryView, SectionTitle } from '@/components/ui';
import { t } from '@/constants/text';
import { isArchived } from '@/domain/congregation';
import { useFirstAssignments } from '@/hooks/assignments';
import { useMember } from '@/hooks/congregation';
import { useCurrentDateTime } from '@/hooks/core';

import { AssignmentRow } from './AssignmentRow';

const MAX_ROW_COUNT = 4;

/** The member's latest assignments, including those as an assistant. */
export function MemberAssignments({ memberId }: { memberId: string }) {
  const navigation = useNavigation();
  const currentDateTime = useCurrentDateTime();
  const member = useMember(memberId).data;
  const assignmentsQuery = useFirstAssignments({ personIds: [memberId] }, MAX_ROW_COUNT);
  const canAssign = !member || !isArchived(member);
  const isEmpty = assignmentsQuery.data?.length === 0;
  const hasReminder = assignmentsQuery.data?.some(
    ({ done, dueAt, reminderMinutes }) => !done && reminderMinutes !== null && dueAt > currentDateTime,
  );
  if (isEmpty && !canAssign) return null;

  const listAction = {
    label: t('assignments.all'),
    onPress: () => navigation.navigate('AssignmentHistory', { memberId }),
  };
  return (
    <>
      <SectionTitle title={t('assignments.title')} action={isEmpty ? undefined : listAction} />
      {hasReminder && <NotificationPermissionBanner />}
      <QueryView query={assignmentsQuery}>
        {(assignments) => (
          <ListCard>
            {assignments.map((assignment) => (
              <AssignmentRow key={assignment.id} assignment={assignment} currentDateTime={currentDateTime} />
            ))}
            {canAssign && (
              <ListRow
                icon="add"
                title={t('assignments.add')}
                subtitle={isEmpty ? t('assignments.noneForMember') : undefined}
                onPress={() => navigation.navigate('NewAssignment', { memberId })}
              />
            )}
          </ListCard>
        )}
      </QueryView>
    </>
  );
}
