import { useNavigation } from '@react-navigation/native';

import { AppText, Button, Card, Column, DetailList, IconBadge, Row } from '@/components/ui';
import { t } from '@/constants/text';
import { formatReminderOffset, type NamedAssignment } from '@/domain/assignments';
import { formatAppointment, getDayOf } from '@/domain/dates';
import { useCurrentDateTime } from '@/hooks/core';

import { AssignmentStatusPill } from './AssignmentStatusPill';

export function AssignmentCard({ assignment }: { assignment: NamedAssignment }) {
  const navigation = useNavigation();
  const currentDateTime = useCurrentDateTime();
  return (
    <Card>
      <Row>
        <IconBadge name="mic" size={56} />
        <Column gap="xs" isFlexible>
          <AppText variant="heading">{assignment.title}</AppText>
          <AssignmentStatusPill assignment={assignment} currentDateTime={currentDateTime} />
        </Column>
      </Row>
      <DetailList
        details={[
          [t('assignments.fields.dueAt'), formatAppointment(assignment.dueAt, getDayOf(currentDateTime))],
          [t('assignments.fields.reminder'), formatReminderOffset(assignment.reminderMinutes)],
        ]}
      />
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('EditAssignment', { assignmentId: assignment.id })}
      />
    </Card>
  );
}
