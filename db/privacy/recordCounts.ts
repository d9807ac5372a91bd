import type { RawBuilder } from 'kysely';

import { buildRosterCondition } from '@/db/congregation';
import { sql } from '@/db/kysely';
import { prepareQuery } from '@/db/queries';
import type { Database, Schema } from '@/db/schema';
import type { ModuleName } from '@/domain/settings';

const RECORD_KINDS = [
  { kind: 'entries', moduleName: 'activity', tables: ['activityEntries'] },
  { kind: 'people', moduleName: 'activity', tables: ['returnVisits'] },
  { kind: 'visits', moduleName: 'activity', tables: ['visits'] },
  { kind: 'submittedReports', moduleName: 'activity', tables: ['submittedReports'] },
  { kind: 'monthRecords', moduleName: 'activity', tables: ['monthRecords'] },
  { kind: 'highlights', moduleName: 'bible', tables: ['highlights'] },
  { kind: 'bookmarks', moduleName: 'bible', tables: ['bookmarks'] },
  { kind: 'verseNotes', moduleName: 'bible', tables: ['verseNotes'] },
  { kind: 'goals', moduleName: 'goals', tables: ['goals'] },
  { kind: 'awayPeriods', moduleName: 'goals', tables: ['awayPeriods'] },
  { kind: 'badges', moduleName: 'goals', tables: ['badges', 'goalBadges'] },
  { kind: 'territories', moduleName: 'territories', tables: ['territories'] },
  { kind: 'maps', moduleName: 'territories', tables: ['territoryImages'] },
  { kind: 'witnessPoints', moduleName: 'witnessing', tables: ['witnessPoints'] },
  { kind: 'witnessSlots', moduleName: 'witnessing', tables: ['witnessSlots'] },
  { kind: 'members', moduleName: 'congregation', tables: ['members'] },
  { kind: 'memberReports', moduleName: 'congregation', tables: ['memberReports'] },
  { kind: 'closedMonths', moduleName: 'congregation', tables: ['closedMonths'] },
  { kind: 'assignments', moduleName: 'congregation', tables: ['assignments'] },
] as const satisfies { kind: string; moduleName: ModuleName; tables: (keyof Schema)[] }[];

export interface RecordCount {
  kind: (typeof RECORD_KINDS)[number]['kind'];
  moduleName: ModuleName;
  recordCount: number;
}

/** `count(*)` reads and decrypts a whole index, so the largest tables are counted from their derived totals. */
const DERIVED_COUNTS: Partial<Record<keyof Schema, RawBuilder<unknown>>> = {
  activityEntries: sql`(select coalesce(sum(entryCount), 0) from derivedDayTotals)`,
  visits: sql`(select coalesce(sum(visitCount), 0) from derivedDayTotals)`,
  // `derivedReceivedCounts` omits the reports for months in which their member was not on the roster.
  memberReports: sql`(select coalesce(sum(reportCount), 0) from derivedReceivedCounts) + (
    select count(*) from members cross join memberReports on memberId = members.id
    where (membershipStartMonth > (select min(month) from memberReports)
      or membershipEndMonth is not null or absentMonths <> '[]')
    and not (${buildRosterCondition(sql.ref('month'))}))`,
};

const selectCountRow = prepareQuery()((builder) =>
  builder.selectNoFrom(
    RECORD_KINDS.map(({ kind, tables }) => {
      const tableCounts = tables.map(
        (table) => DERIVED_COUNTS[table] ?? sql`(select count(*) from ${sql.table(table)})`,
      );
      return sql<number>`${sql.join(tableCounts, sql` + `)}`.as(kind);
    }),
  ),
);

export async function selectRecordCounts(database: Database): Promise<RecordCount[]> {
  const [countsByKind] = await selectCountRow(database);
  return RECORD_KINDS.map(({ kind, moduleName }) => ({ kind, moduleName, recordCount: countsByKind[kind] }));
}
