import { type Row, toSqlBoolean } from '@/db/columns';
import { sql } from '@/db/kysely';
import type { Page } from '@/db/queries';
import type { Database } from '@/db/schema';
import type { AssignableMember, Assignment, NamedAssignment } from '@/domain/assignments';
import type { LocalDateTime } from '@/domain/dates';

const RECENT_ROW_COUNT = 50;

/** The order of insertion, which is the order of the parts of one meeting. */
const rowId = sql`assignments.rowid`;

function buildNamedQuery(database: Database) {
  return database
    .selectFrom('assignments')
    .innerJoin('members as member', 'member.id', 'memberId')
    .leftJoin('members as assistant', 'assistant.id', 'assistantId')
    .selectAll('assignments')
    .select(['member.displayName as memberName', 'assistant.displayName as assistantName']);
}

function toNamedAssignment(row: Row<NamedAssignment>): NamedAssignment {
  return { ...row, done: row.done === 1 };
}

export async function selectAssignment(
  database: Database,
  assignmentId: string,
): Promise<NamedAssignment | null> {
  const row = await buildNamedQuery(database).where('assignments.id', '=', assignmentId).executeTakeFirst();
  return row ? toNamedAssignment(row) : null;
}

export interface AssignmentFilter {
  done?: boolean;
  /** Keeps assignments in which one of these people is the member or the assistant. */
  personIds?: string[];
  dueAt?: LocalDateTime;
  minDueAt?: LocalDateTime;
}

/** Orders soonest first when `done` is false, and latest first otherwise. */
export async function selectAssignments(
  database: Database,
  { done, personIds, dueAt, minDueAt }: AssignmentFilter,
  { offset, limit }: Page,
): Promise<NamedAssignment[]> {
  let query = buildNamedQuery(database);
  if (personIds)
    query = query.where((expression) =>
      expression('memberId', 'in', personIds).or('assistantId', 'in', personIds),
    );
  if (done !== undefined) query = query.where('done', '=', toSqlBoolean(done));
  if (dueAt) query = query.where('dueAt', '=', dueAt);
  if (minDueAt) query = query.where('dueAt', '>=', minDueAt);
  const direction = done === false ? 'asc' : 'desc';
  const rows = await query
    .orderBy('dueAt', direction)
    .orderBy(rowId, direction)
    .limit(limit)
    .offset(offset)
    .execute();
  return rows.map(toNamedAssignment);
}

export async function selectOverdueIds(
  database: Database,
  currentDateTime: LocalDateTime,
): Promise<string[]> {
  const rows = await buildOverdueQuery(database, currentDateTime).select('id').execute();
  return rows.map(({ id }) => id);
}

export async function selectOverdueCount(
  database: Database,
  currentDateTime: LocalDateTime,
): Promise<number> {
  const { rowCount } = await buildOverdueQuery(database, currentDateTime)
    .select(({ fn }) => fn.countAll<number>().as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}

function buildOverdueQuery(database: Database, currentDateTime: LocalDateTime) {
  return database.selectFrom('assignments').where('done', '=', 0).where('dueAt', '<', currentDateTime);
}

/** Returns the assignments that were created last, newest first. */
export function selectRecentAssignments(database: Database) {
  return database
    .selectFrom('assignments')
    .select(['title', 'dueAt', 'reminderMinutes'])
    .orderBy(rowId, 'desc')
    .limit(RECENT_ROW_COUNT)
    .execute();
}

/** Returns the members who are not archived, by their latest assignment in either part. Those with none come first. */
export function selectAssignableMembers(database: Database): Promise<AssignableMember[]> {
  const selectLatestDueAt = (column: 'memberId' | 'assistantId') =>
    sql`(SELECT ifnull(max(dueAt), '') FROM assignments WHERE ${sql.ref(column)} = members.id)`;
  return database
    .selectFrom('members')
    .select(['id', 'displayName', 'group', 'role'])
    .select(
      sql<LocalDateTime | null>`nullif(max(${selectLatestDueAt('memberId')}, ${selectLatestDueAt('assistantId')}), '')`.as(
        'latestDueAt',
      ),
    )
    .where('membershipEndMonth', 'is', null)
    .orderBy('latestDueAt')
    .orderBy('searchText')
    .execute();
}

export async function upsertAssignment(database: Database, { id, ...assignment }: Assignment): Promise<void> {
  const fields = { ...assignment, done: toSqlBoolean(assignment.done) };
  await database
    .insertInto('assignments')
    .values({ id, ...fields })
    .onConflict((conflict) => conflict.doUpdateSet(fields))
    .execute();
}

export async function updateAssignmentsDone(
  database: Database,
  assignmentIds: string[],
  done: boolean,
): Promise<void> {
  await database
    .updateTable('assignments')
    .set({ done: toSqlBoolean(done) })
    .where('id', 'in', assignmentIds)
    .execute();
}

export async function deleteAssignmentRow(database: Database, assignmentId: string): Promise<void> {
  await database.deleteFrom('assignments').where('id', '=', assignmentId).execute();
}
