import {
  deleteEntryRow,
  type EntryRange,
  selectEntries,
  selectEntry,
  selectOtherMinutes,
  timerStore,
  upsertEntry,
} from '@/db/activity';
import type { Database } from '@/db/schema';
import {
  deleteVisitRow,
  insertVisit,
  type NamedVisit,
  selectDayVisits,
  selectEntryVisits,
  updateVisit,
} from '@/db/visits';
import {
  type ActivityEntry,
  assertNotFuture,
  assertWithinDailyLimit,
  type EntryInput,
  entrySchema,
  IDLE_TIMER,
} from '@/domain/activity';
import { parseInput } from '@/domain/validation';
import {
  commitChange,
  type DataTopic,
  getTimestamp,
  getToday,
  type ServiceContext,
} from '@/services/context';
import { reconcileNextVisit } from '@/services/visits';

export interface EntryDetail extends ActivityEntry {
  visits: NamedVisit[];
}

/** Makes the entry's linked visits match `returnVisitIds` and the entry's date. */
async function synchronizeVisits(
  context: ServiceContext,
  transaction: Database,
  { id: entryId, date }: Pick<ActivityEntry, 'id' | 'date'>,
  returnVisitIds: string[],
): Promise<void> {
  const dayVisits = await selectDayVisits(transaction, { date });
  // A visit that was already recorded from the list is linked, so it counts once.
  const findRecordedVisit = (returnVisitId: string) =>
    dayVisits.find(
      (visit) =>
        visit.returnVisitId === returnVisitId && visit.outcome === 'visited' && visit.entryId === null,
    );
  const unlinkedIds = new Set(returnVisitIds);
  for (const previous of await selectEntryVisits(transaction, { entryId })) {
    const { id, returnVisitId, isEntryOnly } = previous;
    const isDuplicate = previous.date !== date && findRecordedVisit(returnVisitId) !== undefined;
    if (isEntryOnly && (isDuplicate || !unlinkedIds.has(returnVisitId))) {
      await deleteVisitRow(transaction, id);
      await reconcileNextVisit(transaction, returnVisitId, { previous });
    } else if (unlinkedIds.delete(returnVisitId)) {
      await updateVisit(transaction, id, { date });
      await reconcileNextVisit(transaction, returnVisitId, { previous, current: { ...previous, date } });
    } else {
      // A visit that was recorded or edited separately stays in the person's history.
      await updateVisit(transaction, id, { entryId: null });
    }
  }
  for (const returnVisitId of unlinkedIds) {
    const recordedVisit = findRecordedVisit(returnVisitId);
    if (recordedVisit) {
      await updateVisit(transaction, recordedVisit.id, { entryId, isEntryOnly: 0 });
    } else {
      const visit = {
        id: context.platform.cryptography.createUuid(),
        returnVisitId,
        date,
        outcome: 'visited',
        note: '',
        entryId,
        isEntryOnly: 1,
      } as const;
      await insertVisit(transaction, visit);
      await reconcileNextVisit(transaction, returnVisitId, { current: visit });
    }
  }
}

/** Creates an entry, or replaces `entryId`, and returns its id. `isFromTimer` also resets the timer. */
export async function saveEntry(
  context: ServiceContext,
  input: EntryInput,
  { entryId, isFromTimer = false }: { entryId?: string; isFromTimer?: boolean } = {},
): Promise<string> {
  const { returnVisitIds, ...fields } = parseInput(entrySchema, input);
  const entry = {
    ...fields,
    id: entryId ?? context.platform.cryptography.createUuid(),
    updatedAt: getTimestamp(context),
  };
  const canChangeVisits = entryId !== undefined || returnVisitIds.length > 0;
  const topics: DataTopic[] = ['entries'];
  if (canChangeVisits) topics.push('visits', 'returnVisits');
  if (isFromTimer) topics.push('timer');

  await commitChange(context, topics, async (transaction) => {
    // After travel across the date line, a stored entry can be dated tomorrow. It stays editable.
    const storedDate = entryId && (await selectEntry(transaction, entryId))?.date;
    if (entry.date !== storedDate) assertNotFuture(entry.date, getToday(context));
    const [{ otherMinutes }] = await selectOtherMinutes(transaction, {
      date: entry.date,
      excludedId: entry.id,
    });
    assertWithinDailyLimit(entry.minutes, otherMinutes);
    await upsertEntry(transaction, entry);
    if (canChangeVisits) await synchronizeVisits(context, transaction, entry, returnVisitIds);
    if (isFromTimer) await timerStore.update(transaction, IDLE_TIMER);
  });
  return entry.id;
}

/** The entry's visits are kept. */
export function deleteEntry(context: ServiceContext, entryId: string): Promise<void> {
  return commitChange(context, ['entries'], (transaction) => deleteEntryRow(transaction, entryId));
}

export async function getEntry({ database }: ServiceContext, entryId: string): Promise<EntryDetail | null> {
  const entry = await selectEntry(database, entryId);
  return entry ? { ...entry, visits: await selectEntryVisits(database, { entryId }) } : null;
}

export function listEntries({ database }: ServiceContext, range: EntryRange): Promise<ActivityEntry[]> {
  return selectEntries(database, range);
}
