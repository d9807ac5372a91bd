import { t } from '@/constants/text';
import type { Member } from '@/domain/congregation';
import {
  formatDay,
  formatTime,
  formatWeekday,
  getDayOf,
  getTimeOf,
  getWeekday,
  type LocalDateTime,
} from '@/domain/dates';
import { joinDetails } from '@/utils/text';

export interface Assignment {
  id: string;
  memberId: string;
  assistantId: string | null;
  title: string;
  dueAt: LocalDateTime;
  /** How long before `dueAt` to remind, or null for no reminder. */
  reminderMinutes: number | null;
  done: boolean;
}

export interface NamedAssignment extends Assignment {
  memberName: string;
  assistantName: string | null;
}

export interface AssignableMember extends Pick<Member, 'id' | 'displayName' | 'group' | 'role'> {
  /** The time of the member's latest assignment in either part, which may be in the future. */
  latestDueAt: LocalDateTime | null;
}

type AssignmentStatus = 'upcoming' | 'overdue' | 'done';

export function getAssignmentStatus(
  { done, dueAt }: Pick<Assignment, 'done' | 'dueAt'>,
  currentDateTime: LocalDateTime,
): AssignmentStatus {
  if (done) return 'done';
  return dueAt < currentDateTime ? 'overdue' : 'upcoming';
}

/** `id` is absent for an assignment that is not saved yet. */
export type ConflictCandidate = Pick<Assignment, 'memberId' | 'assistantId' | 'dueAt'> & { id?: string };

/** Returns one item for each other assignment that a person of `candidate` has at the same time, in either part. */
export function findConflicts(
  candidate: ConflictCandidate,
  assignments: readonly NamedAssignment[],
): { name: string; title: string }[] {
  const personIds = [candidate.memberId, candidate.assistantId];
  return assignments
    .filter(({ id, dueAt }) => id !== candidate.id && dueAt === candidate.dueAt)
    .flatMap(({ title, memberId, memberName, assistantId, assistantName }) => [
      ...(personIds.includes(memberId) ? [{ name: memberName, title }] : []),
      ...(assistantName !== null && personIds.includes(assistantId) ? [{ name: assistantName, title }] : []),
    ]);
}

export function formatAssignmentSlip({ title, memberName, assistantName, dueAt }: NamedAssignment): string {
  const day = getDayOf(dueAt);
  return joinDetails(
    [
      t('assignments.slip.title', { title }),
      t('assignments.slip.member', { name: memberName }),
      assistantName && t('assignments.slip.assistant', { name: assistantName }),
      t('assignments.slip.date', { weekday: formatWeekday(getWeekday(day)), date: formatDay(day) }),
      t('assignments.slip.time', { time: formatTime(getTimeOf(dueAt)) }),
    ],
    '\n',
  );
}
