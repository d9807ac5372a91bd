import { t } from '@/constants/text';
import type { AssignableMember } from '@/domain/assignments';
import { formatGroup } from '@/domain/congregation';
import { type Day, formatDay, getDayOf } from '@/domain/dates';
import { joinDetails } from '@/utils/text';

export interface AssigneeOption extends AssignableMember {
  subtitle: string;
}

function describeLatestAssignment(day: Day | null, today: Day): string {
  if (day === null) return t('assignments.picker.noAssignment');
  return t(`assignments.picker.${day < today ? 'lastAssignment' : 'nextAssignment'}`, {
    date: formatDay(day),
  });
}

export function buildAssigneeOptions(members: AssignableMember[], today: Day): AssigneeOption[] {
  // Formatting a date is slow on Hermes, and most members share theirs with others.
  const descriptionsByDay = new Map<Day | null, string>();
  return members.map((member) => {
    const day = member.latestDueAt && getDayOf(member.latestDueAt);
    if (!descriptionsByDay.has(day)) descriptionsByDay.set(day, describeLatestAssignment(day, today));
    return {
      ...member,
      subtitle: joinDetails([member.group && formatGroup(member.group), descriptionsByDay.get(day)], '\n'),
    };
  });
}
