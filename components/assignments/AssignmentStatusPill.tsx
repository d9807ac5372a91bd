import { Pill } from '@/components/ui';
import { t } from '@/constants/text';
import { type Assignment, getAssignmentStatus } from '@/domain/assignments';
import { formatAppointment, getDayOf, type LocalDateTime } from '@/domain/dates';

const STATUS_APPEARANCE = {
  upcoming: { tone: 'accent', icon: 'calendar' },
  overdue: { tone: 'warning', icon: 'alarm' },
  done: { tone: 'success', icon: 'checkmark-circle' },
} as const;

interface AssignmentStatusPillProps {
  assignment: Assignment;
  currentDateTime: LocalDateTime;
  hasTime?: boolean;
}

export function AssignmentStatusPill({ assignment, currentDateTime, hasTime }: AssignmentStatusPillProps) {
  const status = getAssignmentStatus(assignment, currentDateTime);
  const statusText = t(`assignments.statuses.${status}`);

  function formatLabelWithTime(): string {
    const dateTime = formatAppointment(assignment.dueAt, getDayOf(currentDateTime));
    return status === 'upcoming'
      ? dateTime
      : t('assignments.statusWithTime', { status: statusText, dateTime });
  }

  return <Pill {...STATUS_APPEARANCE[status]} label={hasTime ? formatLabelWithTime() : statusText} />;
}
