import { type Row, toSqlBoolean } from '@/db/columns';
import { sql } from '@/db/kysely';
import { prepareQuery } from '@/db/queries';
import type { Database } from '@/db/schema';
import type { MemberReport, ReportKey } from '@/domain/congregation';
import type { Month } from '@/domain/dates';

const isInOpenMonth = sql<boolean>`coalesce(countedMonth, month) NOT IN (SELECT month FROM closedMonths)`;

function toMemberReport(row: Row<MemberReport>): MemberReport {
  return { ...row, participated: row.participated === 1 };
}

export function toMemberReportRow(report: MemberReport): Row<MemberReport> {
  return { ...report, participated: toSqlBoolean(report.participated) };
}

const selectReportRows = prepareQuery<ReportKey>()((builder, bind) =>
  builder
    .selectFrom('memberReports')
    .selectAll()
    .where('month', '=', bind('month'))
    .where('memberId', '=', bind('memberId')),
);

export async function selectMemberReport(database: Database, key: ReportKey): Promise<MemberReport | null> {
  return (await selectReportRows(database, key)).map(toMemberReport).at(0) ?? null;
}

/** Returns the reports for `startMonth` through `endMonth`. */
export async function selectMemberReports(
  database: Database,
  { startMonth, endMonth, memberId }: { startMonth: Month; endMonth: Month; memberId?: string },
): Promise<MemberReport[]> {
  let query = database
    .selectFrom('memberReports')
    .selectAll()
    .where('month', '>=', startMonth)
    .where('month', '<=', endMonth);
  if (memberId) query = query.where('memberId', '=', memberId);
  return (await query.execute()).map(toMemberReport);
}

export async function upsertMemberReport(database: Database, report: MemberReport): Promise<void> {
  const { month, memberId, ...fields } = toMemberReportRow(report);
  await database
    .insertInto('memberReports')
    .values({ month, memberId, ...fields })
    .onConflict((conflict) => conflict.doUpdateSet(fields))
    .execute();
}

export async function deleteMemberReport(database: Database, { memberId, month }: ReportKey): Promise<void> {
  await database
    .deleteFrom('memberReports')
    .where('month', '=', month)
    .where('memberId', '=', memberId)
    .execute();
}

/** Orders by month. */
export async function selectMemberHistory(database: Database, memberId: string): Promise<MemberReport[]> {
  const rows = await database
    .selectFrom('memberReports')
    .selectAll()
    .where('memberId', '=', memberId)
    .orderBy('month')
    .execute();
  return rows.map(toMemberReport);
}

export async function renameOpenReportsGroup(
  database: Database,
  group: string,
  newGroup: string,
): Promise<void> {
  await database
    .updateTable('memberReports')
    .set({ group: newGroup })
    .where('group', '=', group)
    .where(isInOpenMonth)
    .execute();
}
