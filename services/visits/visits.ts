import type { Page } from '@/db/queries';
import type { Database } from '@/db/schema';
import {
  deleteVisitRow,
  insertVisit,
  type NamedVisit,
  selectDayVisits,
  selectEntryOnlyVisits,
  selectVisit,
  selectVisitHistory,
  updateNextVisit,
  updateVisit,
} from '@/db/visits';
import { assertNotFuture } from '@/domain/activity';
import type { Day, LocalDateTime } from '@/domain/dates';
import { parseInput } from '@/domain/validation';
import { toNextVisitAt, type Visit, type VisitInput, visitSchema } from '@/domain/visits';
import { commitChange, getToday, type ServiceContext } from '@/services/context';

import { reconcileNextVisit } from './nextVisits';

async function recordVisit(
  context: ServiceContext,
  transaction: Database,
  visit: Pick<Visit, 'returnVisitId' | 'date' | 'outcome' | 'note'>,
): Promise<string> {
  // A visit that an entry already created takes the details, so it counts once.
  const [entryVisit] = visit.outcome === 'visited' ? await selectEntryOnlyVisits(transaction, visit) : [];
  if (entryVisit) {
    await updateVisit(transaction, entryVisit.id, { note: visit.note, isEntryOnly: 0 });
    return entryVisit.id;
  }
  const id = context.platform.cryptography.createUuid();
  await insertVisit(transaction, { ...visit, id, entryId: null, isEntryOnly: 0 });
  return id;
}

/** Records a visit, or replaces `visitId`, and returns its id. */
export async function saveVisit(
  context: ServiceContext,
  returnVisitId: string,
  input: VisitInput,
  visitId?: string,
): Promise<string> {
  const { nextVisit, ...fields } = parseInput(visitSchema, input);
  return commitChange(context, ['visits', 'returnVisits'], async (transaction) => {
    const previous = visitId ? await selectVisit(transaction, visitId) : null;
    if (fields.date !== previous?.date) assertNotFuture(fields.date, getToday(context));
    if (previous) {
      const entryId = fields.date === previous.date && fields.outcome === 'visited' ? previous.entryId : null;
      await updateVisit(transaction, previous.id, { ...fields, entryId, isEntryOnly: 0 });
    }
    const id = previous?.id ?? (await recordVisit(context, transaction, { ...fields, returnVisitId }));
    await reconcileNextVisit(transaction, returnVisitId, {
      previous: previous ?? undefined,
      current: fields,
    });
    if (nextVisit) await updateNextVisit(transaction, returnVisitId, toNextVisitAt(nextVisit));
    return id;
  });
}

export function deleteVisit(context: ServiceContext, visitId: string): Promise<void> {
  return commitChange(context, ['visits', 'returnVisits'], async (transaction) => {
    const previous = await selectVisit(transaction, visitId);
    await deleteVisitRow(transaction, visitId);
    if (previous) await reconcileNextVisit(transaction, previous.returnVisitId, { previous });
  });
}

/** Reverts a visit that was just recorded without a note, and restores the appointment that it fulfilled. */
export function undoVisit(
  context: ServiceContext,
  visitId: string,
  previous: { id: string; nextVisitAt: LocalDateTime | null },
): Promise<void> {
  return commitChange(context, ['visits', 'returnVisits'], async (transaction) => {
    if ((await selectVisit(transaction, visitId))?.entryId)
      await updateVisit(transaction, visitId, { isEntryOnly: 1 });
    else await deleteVisitRow(transaction, visitId);
    await updateNextVisit(transaction, previous.id, previous.nextVisitAt);
  });
}

export function getVisit({ database }: ServiceContext, visitId: string): Promise<Visit | null> {
  return selectVisit(database, visitId);
}

export function listVisitHistory(
  { database }: ServiceContext,
  returnVisitId: string,
  page: Page,
): Promise<Visit[]> {
  return selectVisitHistory(database, returnVisitId, page);
}

export function listDayVisits({ database }: ServiceContext, date: Day): Promise<NamedVisit[]> {
  return selectDayVisits(database, { date });
}
