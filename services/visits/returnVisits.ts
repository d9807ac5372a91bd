import type { Page } from '@/db/queries';
import {
  deleteReturnVisitRows,
  retainSubmittedVisits,
  type ReturnVisitFilter,
  type ReturnVisitSummary,
  selectDueReturnVisits,
  selectReturnVisit,
  selectReturnVisits,
  updateUnsubmittedStudyFlags,
  upsertReturnVisit,
} from '@/db/visits';
import type { Day } from '@/domain/dates';
import { parseInput } from '@/domain/validation';
import { type ReturnVisitInput, returnVisitSchema, toNextVisitAt } from '@/domain/visits';
import { commitChange, getTimestamp, type ServiceContext } from '@/services/context';

import { eraseFulfilledAppointments } from './nextVisits';

/** Creates a person, or replaces `returnVisitId`, and returns the id. */
export async function saveReturnVisit(
  context: ServiceContext,
  input: ReturnVisitInput,
  returnVisitId?: string,
): Promise<string> {
  const { nextVisitDate, nextVisitTime, ...fields } = parseInput(returnVisitSchema, input);
  const id = returnVisitId ?? context.platform.cryptography.createUuid();
  await commitChange(context, ['returnVisits', 'visits'], async (transaction) => {
    const previous = await selectReturnVisit(transaction, id);
    await upsertReturnVisit(transaction, {
      ...fields,
      id,
      nextVisitAt: toNextVisitAt({ nextVisitDate, nextVisitTime }),
      createdAt: getTimestamp(context),
    });
    if (previous && previous.isStudy !== fields.isStudy)
      await updateUnsubmittedStudyFlags(transaction, id, fields.isStudy);
  });
  return id;
}

/** Erases the people and their visits. Submitted months keep their counts. */
export function eraseReturnVisits(context: ServiceContext, returnVisitIds: string[]): Promise<void> {
  return commitChange(context, ['returnVisits', 'visits'], async (transaction) => {
    await retainSubmittedVisits(transaction, returnVisitIds);
    await deleteReturnVisitRows(transaction, returnVisitIds);
    await eraseFulfilledAppointments(transaction, returnVisitIds);
  });
}

export function getReturnVisit(
  { database }: ServiceContext,
  returnVisitId: string,
): Promise<ReturnVisitSummary | null> {
  return selectReturnVisit(database, returnVisitId);
}

export function listReturnVisits(
  { database }: ServiceContext,
  filter: ReturnVisitFilter,
  page: Page,
): Promise<ReturnVisitSummary[]> {
  return selectReturnVisits(database, filter, page);
}

export function listDueReturnVisits(
  { database }: ServiceContext,
  dueDate: Day,
  limit: number,
): Promise<ReturnVisitSummary[]> {
  return selectDueReturnVisits(database, dueDate, limit);
}
