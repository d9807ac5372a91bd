import { t } from '@/constants/text';
import {
  type AssignmentFilter,
  deleteAssignmentRow,
  selectAssignableMembers,
  selectAssignment,
  selectAssignments,
  selectOverdueCount,
  selectOverdueIds,
  selectRecentAssignments,
  updateAssignmentsDone,
  upsertAssignment,
} from '@/db/assignments';
import { selectMember } from '@/db/congregation';
import type { Page } from '@/db/queries';
import {
  type AssignmentInput,
  assignmentSchema,
  type AssignmentSuggestions,
  buildAssignmentSuggestions,
  type ConflictCandidate,
  findConflicts,
  formatAssignmentSlip,
  type NamedAssignment,
} from '@/domain/assignments';
import { type LocalDateTime, toLocalDateTime } from '@/domain/dates';
import { parseInput, ValidationError } from '@/domain/validation';
import { commitChange, type ServiceContext } from '@/services/context';

const CONFLICT_PAGE: Page = { offset: 0, limit: 10 };

function getCurrentDateTime({ platform }: ServiceContext): LocalDateTime {
  return toLocalDateTime(platform.clock.getCurrentTime());
}

/** Creates an assignment, or replaces `assignmentId`, and returns the id. A conflict does not prevent it. */
export async function saveAssignment(
  context: ServiceContext,
  input: AssignmentInput,
  assignmentId?: string,
): Promise<string> {
  const { date, time, ...fields } = parseInput(assignmentSchema, input);
  const id = assignmentId ?? context.platform.cryptography.createUuid();
  const dueAt = `${date}T${time}`;
  await commitChange(context, ['assignments'], async (transaction) => {
    for (const fieldName of ['memberId', 'assistantId'] as const) {
      const memberId = fields[fieldName];
      if (memberId !== null && !(await selectMember(transaction, memberId)))
        throw new ValidationError(fieldName, t('assignments.validation.erasedMember'));
    }
    const previous = await selectAssignment(transaction, id);
    const isMovedToFuture = dueAt !== previous?.dueAt && dueAt > getCurrentDateTime(context);
    await upsertAssignment(transaction, {
      ...fields,
      id,
      dueAt,
      done: previous !== null && previous.done && !isMovedToFuture,
    });
  });
  return id;
}

export function setAssignmentsDone(
  context: ServiceContext,
  assignmentIds: string[],
  done: boolean,
): Promise<void> {
  return commitChange(context, ['assignments'], (transaction) =>
    updateAssignmentsDone(transaction, assignmentIds, done),
  );
}

/** Marks every overdue assignment done, and returns their ids. */
export function completeOverdueAssignments(context: ServiceContext): Promise<string[]> {
  return commitChange(context, ['assignments'], async (transaction) => {
    const assignmentIds = await selectOverdueIds(transaction, getCurrentDateTime(context));
    await updateAssignmentsDone(transaction, assignmentIds, true);
    return assignmentIds;
  });
}

export function deleteAssignment(context: ServiceContext, assignmentId: string): Promise<void> {
  return commitChange(context, ['assignments'], (transaction) =>
    deleteAssignmentRow(transaction, assignmentId),
  );
}

export function shareAssignmentSlip(
  { platform }: ServiceContext,
  assignment: NamedAssignment,
): Promise<void> {
  return platform.sharing.shareText(formatAssignmentSlip(assignment));
}

export function getAssignment(
  { database }: ServiceContext,
  assignmentId: string,
): Promise<NamedAssignment | null> {
  return selectAssignment(database, assignmentId);
}

export function listAssignments(
  { database }: ServiceContext,
  filter: AssignmentFilter,
  page: Page,
): Promise<NamedAssignment[]> {
  return selectAssignments(database, filter, page);
}

export function countOverdueAssignments(context: ServiceContext): Promise<number> {
  return selectOverdueCount(context.database, getCurrentDateTime(context));
}

export async function listConflicts({ database }: ServiceContext, candidate: ConflictCandidate) {
  const personIds = [candidate.memberId, candidate.assistantId].filter((id) => id !== null);
  const assignments = await selectAssignments(database, { personIds, dueAt: candidate.dueAt }, CONFLICT_PAGE);
  return findConflicts(candidate, assignments);
}

export async function getAssignmentSuggestions({ database }: ServiceContext): Promise<AssignmentSuggestions> {
  return buildAssignmentSuggestions(await selectRecentAssignments(database));
}

/** Orders by the longest time without an assignment. */
export function listAssignableMembers({ database }: ServiceContext) {
  return selectAssignableMembers(database);
}
