import { type Row, toSqlBoolean } from '@/db/columns';
import { sql } from '@/db/kysely';
import type { Page } from '@/db/queries';
import type { Database } from '@/db/schema';
import { createSettingStore } from '@/db/settings';
import { addDays, type Day, type LocalDateTime } from '@/domain/dates';
import { fulfilledAppointmentsSchema, type ReturnVisit } from '@/domain/visits';
import { getSearchTerms, normalizeText } from '@/utils/text';

import type { VisitTables } from './tables';

export const fulfilledAppointmentStore = createSettingStore(
  'deviceSettings',
  'fulfilledAppointments',
  fulfilledAppointmentsSchema,
);

export interface ReturnVisitSummary extends ReturnVisit {
  /** The last day on which the person was at home. */
  lastVisitDate: Day | null;
}

export function toReturnVisitRow(returnVisit: ReturnVisit): VisitTables['returnVisits'] {
  const { label, addressText, topic, description } = returnVisit;
  return {
    ...returnVisit,
    isStudy: toSqlBoolean(returnVisit.isStudy),
    searchText: [label, addressText, topic, description].map(normalizeText).join('\n'),
  };
}

function buildSummaryQuery(database: Database) {
  return database
    .selectFrom('returnVisits')
    .select([
      'id',
      'label',
      'description',
      'addressText',
      'lat',
      'lng',
      'topic',
      'isStudy',
      'nextVisitAt',
      'createdAt',
    ])
    .select((expression) =>
      expression
        .selectFrom('visits')
        .select('date')
        .whereRef('returnVisitId', '=', 'returnVisits.id')
        .where('outcome', '=', 'visited')
        .orderBy('date', 'desc')
        .limit(1)
        .as('lastVisitDate'),
    );
}

function toSummary(row: Row<ReturnVisitSummary>): ReturnVisitSummary {
  return { ...row, isStudy: row.isStudy === 1 };
}

export async function selectReturnVisit(
  database: Database,
  returnVisitId: string,
): Promise<ReturnVisitSummary | null> {
  const row = await buildSummaryQuery(database).where('id', '=', returnVisitId).executeTakeFirst();
  return row ? toSummary(row) : null;
}

export interface ReturnVisitFilter {
  searchQuery?: string;
}

/** Orders by next visit, then by name. People without a date come last. */
export async function selectReturnVisits(
  database: Database,
  { searchQuery = '' }: ReturnVisitFilter,
  { offset, limit }: Page,
): Promise<ReturnVisitSummary[]> {
  let query = buildSummaryQuery(database);
  for (const term of getSearchTerms(searchQuery))
    query = query.where(sql<boolean>`instr(searchText, ${term})`);
  const rows = await query
    .orderBy('nextVisitAt', (order) => order.asc().nullsLast())
    .orderBy('searchText')
    .limit(limit)
    .offset(offset)
    .execute();
  return rows.map(toSummary);
}

/** Returns the people whose next visit is on or before `dueDate`, latest day first. */
export async function selectDueReturnVisits(
  database: Database,
  dueDate: Day,
  limit: number,
): Promise<ReturnVisitSummary[]> {
  const order = sql`substr(nextVisitAt, 1, 10) DESC, nextVisitAt, searchText`;
  // The subquery sorts on the covering index, so only `limit` people and their visits are read.
  const rowIds = database
    .selectFrom('returnVisits')
    .select(sql<number>`rowid`.as('rowId'))
    .where('nextVisitAt', '<', addDays(dueDate, 1))
    .orderBy(order)
    .limit(limit);
  const rows = await buildSummaryQuery(database)
    .where(sql<number>`rowid`, 'in', rowIds)
    .orderBy(order)
    .execute();
  return rows.map(toSummary);
}

export async function upsertReturnVisit(database: Database, returnVisit: ReturnVisit): Promise<void> {
  const { id, createdAt, ...fields } = toReturnVisitRow(returnVisit);
  await database
    .insertInto('returnVisits')
    .values({ id, createdAt, ...fields })
    .onConflict((conflict) => conflict.doUpdateSet(fields))
    .execute();
}

export async function updateNextVisit(
  database: Database,
  returnVisitId: string,
  nextVisitAt: LocalDateTime | null,
): Promise<void> {
  await database.updateTable('returnVisits').set({ nextVisitAt }).where('id', '=', returnVisitId).execute();
}

export async function deleteReturnVisitRows(database: Database, returnVisitIds: string[]): Promise<void> {
  await database.deleteFrom('returnVisits').where('id', 'in', returnVisitIds).execute();
}
