import { type Row, type SqlBoolean, toSqlBoolean } from '@/db/columns';
import { sql } from '@/db/kysely';
import { type Page, prepareQuery } from '@/db/queries';
import type { Database } from '@/db/schema';
import type { Day } from '@/domain/dates';
import type { Visit } from '@/domain/visits';

const isInSubmittedMonth = sql<boolean>`substr(date, 1, 7) IN (SELECT month FROM submittedReports)`;

function toVisit(row: Row<Visit>): Visit {
  return { ...row, isStudy: row.isStudy === 1 };
}

type VisitFields = Omit<Visit, 'isStudy'> & { isEntryOnly: SqlBoolean };

/** Copies `isStudy` from the person. */
export const insertVisit = prepareQuery<VisitFields>()((builder, bind) =>
  builder.insertInto('visits').values({
    id: bind('id'),
    returnVisitId: bind('returnVisitId'),
    date: bind('date'),
    outcome: bind('outcome'),
    note: bind('note'),
    entryId: bind('entryId'),
    isEntryOnly: bind('isEntryOnly'),
    isStudy: builder.selectFrom('returnVisits').select('isStudy').where('id', '=', bind('returnVisitId')),
  }),
);

export async function updateVisit(
  database: Database,
  visitId: string,
  changes: Partial<Omit<VisitFields, 'id' | 'returnVisitId'>>,
): Promise<void> {
  await database.updateTable('visits').set(changes).where('id', '=', visitId).execute();
}

export async function deleteVisitRow(database: Database, visitId: string): Promise<void> {
  await database.deleteFrom('visits').where('id', '=', visitId).execute();
}

export async function selectVisit(database: Database, visitId: string): Promise<Visit | null> {
  const row = await database.selectFrom('visits').selectAll().where('id', '=', visitId).executeTakeFirst();
  return row ? toVisit(row) : null;
}

export async function selectVisitHistory(
  database: Database,
  returnVisitId: string,
  { offset, limit }: Page,
): Promise<Visit[]> {
  const rows = await database
    .selectFrom('visits')
    .selectAll()
    .where('returnVisitId', '=', returnVisitId)
    .orderBy('date', 'desc')
    .orderBy(sql`rowid`, 'desc')
    .limit(limit)
    .offset(offset)
    .execute();
  return rows.map(toVisit);
}

export interface NamedVisit extends VisitFields {
  label: string;
}

function buildNamedVisitQuery(builder: Database) {
  return builder
    .selectFrom('visits')
    .innerJoin('returnVisits', 'returnVisits.id', 'returnVisitId')
    .select(['visits.id', 'returnVisitId', 'date', 'outcome', 'note', 'entryId', 'isEntryOnly', 'label']);
}

export const selectEntryVisits = prepareQuery<{ entryId: string }>()((builder, bind) =>
  buildNamedVisitQuery(builder).where('entryId', '=', bind('entryId')),
);

export const selectDayVisits = prepareQuery<{ date: Day }>()((builder, bind) =>
  buildNamedVisitQuery(builder).where('date', '=', bind('date')),
);

export const selectEntryOnlyVisits = prepareQuery<Pick<Visit, 'returnVisitId' | 'date'>>()((builder, bind) =>
  builder
    .selectFrom('visits')
    .select('id')
    .where('returnVisitId', '=', bind('returnVisitId'))
    .where('date', '=', bind('date'))
    .where('isEntryOnly', '=', 1)
    .where('entryId', 'is not', null),
);

export async function updateUnsubmittedStudyFlags(
  database: Database,
  returnVisitId: string,
  isStudy: boolean,
): Promise<void> {
  await database
    .updateTable('visits')
    .set({ isStudy: toSqlBoolean(isStudy) })
    .where('returnVisitId', '=', returnVisitId)
    .where((expression) => expression.not(isInSubmittedMonth))
    .execute();
}

/** Adds the people's visits in submitted months to those months' retained counts. Run it before erasing them. */
export async function retainSubmittedVisits(database: Database, returnVisitIds: string[]): Promise<void> {
  await sql`
    INSERT INTO monthRecords (month, retainedStudies, retainedReturnVisits, retainedVisitCount)
    SELECT substr(date, 1, 7), count(DISTINCT returnVisitId) FILTER (WHERE isStudy AND outcome = 'visited'),
      sum(outcome = 'visited'), count(*)
    FROM visits WHERE returnVisitId IN (${sql.join(returnVisitIds)}) AND ${isInSubmittedMonth} GROUP BY 1
    ON CONFLICT DO UPDATE SET
      retainedStudies = retainedStudies + excluded.retainedStudies,
      retainedReturnVisits = retainedReturnVisits + excluded.retainedReturnVisits,
      retainedVisitCount = retainedVisitCount + excluded.retainedVisitCount`.execute(database);
}
