import { Pill } from '@/components/ui';
import { t } from '@/constants/text';
import { type Assignment, getAssignmentStatus } from '@/domain/assignments';
import { formatAppointment, formatRelativeDay, getDayOf, type LocalDateTime } from '@/domain/dates';

const STATUS_APPEARANCE = {
  upcoming: { tone: 'accent', icon: 'calendar' },
  overdue: { tone: 'danger', icon: 'alarm' },
  done: { tone: 'success', icon: 'checkmark-circle' },
} as const;

interface AssignmentStatusPillProps {
  assignment: Assignment;
  currentDateTime: LocalDateTime;
  hasDate?: boolean;
}

export function AssignmentStatusPill({ assignment, currentDateTime, hasDate }: AssignmentStatusPillProps) {
  const status = getAssignmentStatus(assignment, currentDateTime);
  const statusText = t(`assignments.statuses.${status}`);

  function formatLabelWithDate(): string {
    const today = getDayOf(currentDateTime);
    if (status === 'upcoming') return formatAppointment(assignment.dueAt, today);
    const date = formatRelativeDay(getDayOf(assignment.dueAt), today);
    return t('assignments.statusWithDate', { status: statusText, date });
  }

  return <Pill {...STATUS_APPEARANCE[status]} label={hasDate ? formatLabelWithDate() : statusText} />;
}
