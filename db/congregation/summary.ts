import { sql } from '@/db/kysely';
import { prepareQuery } from '@/db/queries';
import type { Database } from '@/db/schema';
import { combineSubtotals, getActivityWindowStart, type SummaryTotals } from '@/domain/congregation';
import { listMonths, type Month } from '@/domain/dates';

import { buildRosterCondition } from './members';

const selectSubtotals = prepareQuery<{ month: Month }>()((builder, bind) => {
  const countedReports = builder
    .selectFrom('memberReports')
    .select(['month', 'group', 'role', 'studies', 'hours'])
    .where('countedMonth', '=', bind('month'))
    .where('participated', '=', 1);
  // One branch reads the primary key and the other the partial index `lateMemberReports`.
  return builder
    .selectFrom(
      countedReports
        .where('month', '=', bind('month'))
        .unionAll(countedReports.whereRef('countedMonth', '>', 'month'))
        .as('reports'),
    )
    .select([
      'group',
      'role',
      sql<number>`count(*)`.as('reportCount'),
      sql<number>`sum(studies)`.as('studies'),
      sql<number>`coalesce(sum(hours), 0)`.as('hours'),
      sql<number>`sum(month <> ${bind('month')})`.as('lateReportCount'),
      sql<number>`sum(hours IS NULL)`.as('missingHoursCount'),
    ])
    .groupBy(['group', 'role']);
});

export async function selectSummaryTotals(database: Database, month: Month): Promise<SummaryTotals> {
  return combineSubtotals(await selectSubtotals(database, { month }));
}

export async function countActivePublishers(database: Database, month: Month): Promise<number> {
  const { count } = await database
    .selectFrom('members')
    .select(sql<number>`count(*)`.as('count'))
    .where(buildRosterCondition(month))
    // One primary key lookup per month reads only these months' pages, however long the history is.
    .where(
      sql<boolean>`EXISTS (
        SELECT 1 FROM json_each(${JSON.stringify(listMonths(getActivityWindowStart(month), month).reverse())}) AS months
        CROSS JOIN memberReports ON month = months.value AND memberId = members.id WHERE participated)`,
    )
    .executeTakeFirstOrThrow();
  return count;
}

export interface LateReport {
  memberId: string;
  displayName: string;
  month: Month;
  countedMonth: Month;
  participated: boolean;
}

/** Returns the late reports that `month` counts, then those for `month` that a later month counts. */
export async function selectLateReports(database: Database, month: Month): Promise<LateReport[]> {
  const rows = await database
    .selectFrom('memberReports')
    .innerJoin('members', 'id', 'memberId')
    .select(['memberId', 'displayName', 'month', 'countedMonth', 'participated'])
    .whereRef('countedMonth', '>', 'month')
    .where('countedMonth', '>=', month)
    .where(sql<boolean>`${month} IN (month, countedMonth)`)
    .orderBy('countedMonth')
    .orderBy('searchText')
    .$narrowType<{ countedMonth: Month }>()
    .execute();
  return rows.map((row) => ({ ...row, participated: row.participated === 1 }));
}

/** Returns the first `limit` of the reports in the `missingHoursCount` of `month`, oldest first. */
export function selectReportsWithoutHours(database: Database, month: Month, limit: number) {
  return (
    database
      .selectFrom('memberReports')
      .innerJoin('members', 'id', 'memberId')
      .select(['displayName', 'month'])
      // `countedMonth` has no full index, so this condition keeps the query from scanning the history.
      .where(
        sql<boolean>`month IN (SELECT ${month} UNION
        SELECT month FROM memberReports WHERE countedMonth = ${month} AND countedMonth > month)`,
      )
      .where('countedMonth', '=', month)
      .where('memberReports.role', 'in', ['auxiliary_pioneer', 'regular_pioneer'])
      .where('participated', '=', 1)
      .where('hours', 'is', null)
      .orderBy('month')
      .orderBy('searchText')
      .limit(limit)
      .execute()
  );
}
