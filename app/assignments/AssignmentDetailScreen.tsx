import { useNavigation } from '@react-navigation/native';

import type { RouteProps } from '@/app/navigation/screenTypes';
import { AssignmentCard } from '@/components/assignments/AssignmentCard';
import { AssignmentPeople } from '@/components/assignments/AssignmentPeople';
import { ConflictWarning } from '@/components/assignments/ConflictWarning';
import { DeleteButton } from '@/components/form';
import { NotificationPermissionBanner } from '@/components/reminders/NotificationPermissionBanner';
import { Button, RecordScreen, Row, Screen, useActionRunner } from '@/components/ui';
import { t } from '@/constants/text';
import {
  useAssignment,
  useDeleteAssignment,
  useSetAssignmentsDone,
  useShareAssignmentSlip,
} from '@/hooks/assignments';

export function AssignmentDetailScreen({ route }: RouteProps<'AssignmentDetail'>) {
  const { assignmentId } = route.params;
  const navigation = useNavigation();
  const deleteAssignment = useDeleteAssignment();
  const setAssignmentsDone = useSetAssignmentsDone();
  const shareSlip = useShareAssignmentSlip();
  const runAction = useActionRunner();
  const title = t('assignments.detail.title');

  return (
    <RecordScreen title={title} query={useAssignment(assignmentId)}>
      {(assignment) => (
        <Screen
          title={title}
          headerActions={
            <DeleteButton
              label={t('assignments.detail.delete')}
              title={t('assignments.detail.deleteTitle')}
              message={t('assignments.detail.deleteMessage')}
              run={() => deleteAssignment(assignmentId)}
              onDeleted={navigation.goBack}
            />
          }
          footer={
            <Row gap="sm" align="stretch">
              <Button
                variant="secondary"
                icon={assignment.done ? 'arrow-undo' : 'checkmark'}
                label={t(`assignments.completion.${assignment.done ? 'markNotDone' : 'markDone'}`)}
                onPress={() => runAction(() => setAssignmentsDone([assignmentId], !assignment.done))}
                isFlexible
              />
              <Button
                icon="share-outline"
                label={t('assignments.detail.shareSlip')}
                onPress={() => runAction(() => shareSlip(assignment))}
                isFlexible
              />
            </Row>
          }
        >
          <AssignmentCard assignment={assignment} />
          {!assignment.done && <ConflictWarning candidate={assignment} />}
          <AssignmentPeople assignment={assignment} />
          {!assignment.done && <NotificationPermissionBanner />}
        </Screen>
      )}
    </RecordScreen>
  );
}
