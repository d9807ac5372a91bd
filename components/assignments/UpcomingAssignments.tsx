import { useNavigation } from '@react-navigation/native';

import { NotificationPermissionBanner } from '@/components/reminders/NotificationPermissionBanner';
import { ListCard, ListRow, QueryView, SectionTitle } from '@/components/ui';
import { t } from '@/constants/text';
import { useFirstAssignments, useOverdueAssignmentCount } from '@/hooks/assignments';
import { useCurrentDateTime } from '@/hooks/core';

import { AssignmentRow } from './AssignmentRow';

const MAX_ROW_COUNT = 3;

export function UpcomingAssignments() {
  const navigation = useNavigation();
  const currentDateTime = useCurrentDateTime();
  const assignmentsQuery = useFirstAssignments({ done: false, minDueAt: currentDateTime }, MAX_ROW_COUNT);
  const overdueCount = useOverdueAssignmentCount().data ?? 0;
  const openList = () => navigation.navigate('Assignments');
  return (
    <>
      <SectionTitle
        title={t('assignments.title')}
        action={{ label: t('assignments.all'), onPress: openList }}
      />
      <NotificationPermissionBanner />
      <QueryView query={assignmentsQuery}>
        {(assignments) => (
          <ListCard>
            {overdueCount > 0 && (
              <ListRow
                icon="alarm"
                tone="danger"
                title={t('assignments.overdueCount', { count: overdueCount })}
                onPress={openList}
              />
            )}
            {assignments.map((assignment) => (
              <AssignmentRow key={assignment.id} assignment={assignment} currentDateTime={currentDateTime} />
            ))}
            <ListRow
              icon="add"
              title={t('assignments.add')}
              subtitle={assignments.length === 0 ? t('assignments.noneUpcoming') : undefined}
              onPress={() => navigation.navigate('NewAssignment')}
            />
          </ListCard>
        )}
      </QueryView>
    </>
  );
}
