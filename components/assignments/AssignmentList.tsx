import { NotificationPermissionBanner } from '@/components/reminders/NotificationPermissionBanner';
import { Column, EmptyState, ListCard, SectionTitle, VirtualList } from '@/components/ui';
import { t } from '@/constants/text';
import { type Assignment, getAssignmentStatus } from '@/domain/assignments';
import { formatRelativeDay, getDayOf } from '@/domain/dates';
import { useAssignments } from '@/hooks/assignments';
import { useCurrentDateTime } from '@/hooks/core';

import { AssignmentRow } from './AssignmentRow';
import { useCompletionActions } from './useCompletionActions';

/** Assignments grouped by day, with the overdue ones first. */
export function AssignmentList({ done }: { done: boolean }) {
  const currentDateTime = useCurrentDateTime();
  const assignmentsQuery = useAssignments({ done });
  const { markDone, markOverdueDone } = useCompletionActions();
  const overdueAction = { label: t('assignments.completion.markAllDone'), onPress: markOverdueDone };
  const emptyKey = done ? 'done' : 'pending';
  const isOverdue = (assignment: Assignment) =>
    getAssignmentStatus(assignment, currentDateTime) === 'overdue';

  function getGroupTitle(assignment: Assignment): string {
    return isOverdue(assignment)
      ? t('assignments.statuses.overdue')
      : formatRelativeDay(getDayOf(assignment.dueAt), getDayOf(currentDateTime));
  }

  return (
    <VirtualList
      query={assignmentsQuery}
      keyExtractor={(assignment) => assignment.id}
      renderItem={({ item, index }) => {
        const previousAssignment = assignmentsQuery.data?.[index - 1];
        const groupTitle = getGroupTitle(item);
        return (
          <Column gap="sm">
            {index === 0 && !done && <NotificationPermissionBanner />}
            {(!previousAssignment || getGroupTitle(previousAssignment) !== groupTitle) && (
              <SectionTitle title={groupTitle} action={isOverdue(item) ? overdueAction : undefined} />
            )}
            <ListCard>
              <AssignmentRow assignment={item} currentDateTime={currentDateTime} onMarkDone={markDone} />
            </ListCard>
          </Column>
        );
      }}
      emptyState={
        <EmptyState
          icon="mic"
          title={t(`assignments.empty.${emptyKey}.title`)}
          message={t(`assignments.empty.${emptyKey}.message`)}
        />
      }
    />
  );
}
