import type { SqlBoolean } from '@/db/columns';
import { sql } from '@/db/kysely';
import { type Page, prepareQuery } from '@/db/queries';
import type { Database } from '@/db/schema';
import type { CollectionCounts, CollectionEntry } from '@/domain/congregation';
import type { Month } from '@/domain/dates';
import type { Role } from '@/domain/roles';
import { getSearchTerms } from '@/utils/text';

import { buildRosterCondition } from './members';

// Both queries run again after every tap and keystroke. Each returns its rows as one JSON array,
// because passing the values to JavaScript one by one takes several times as long as the query.

export interface CollectionFilter {
  month: Month;
  status: 'all' | 'missing' | 'received';
  searchQuery?: string;
  /** Members who are listed even though they no longer match `status`. */
  retainedMemberIds?: readonly string[];
}

/** The fields from `participated` on are null when there is no report. */
type EntryTuple = [
  memberId: string,
  displayName: string,
  group: string,
  role: Role,
  participated: SqlBoolean | null,
  studies: number | null,
  hours: number | null,
  creditHours: number | null,
  countedMonth: Month | null,
];

/** `searchTerms` and `retainedIds` are JSON arrays, so that one statement serves every filter. */
const prepareEntriesQuery = (isFiltered: boolean) =>
  prepareQuery<
    Page & Pick<CollectionFilter, 'month' | 'status'> & { searchTerms: string; retainedIds: string }
  >()((builder, bind) => {
    const entries = builder
      .selectFrom('members')
      .leftJoin('memberReports', (join) => join.on('month', '=', bind('month')).onRef('memberId', '=', 'id'))
      .select(
        sql`json_array(id, displayName, members."group", coalesce(memberReports.role, members.role),
        participated, studies, hours, creditHours, countedMonth)`.as('entry'),
      )
      .where(buildRosterCondition(bind('month')))
      .$if(isFiltered, (query) =>
        query
          .where(
            sql<boolean>`(${bind('status')} IN ('all', iif(memberId IS NULL, 'missing', 'received'))
        OR members.id IN (SELECT value FROM json_each(${bind('retainedIds')})))`,
          )
          .where(
            sql<boolean>`(${bind('searchTerms')} = '[]'
        OR NOT EXISTS (SELECT 1 FROM json_each(${bind('searchTerms')}) WHERE NOT instr(searchText, value)))`,
          ),
      )
      .orderBy('sortKey')
      .orderBy('id')
      // SQLite recompiles a statement on every execution if its LIMIT is a bare parameter.
      .limit(sql<number>`${bind('limit')} + 0`)
      .offset(bind('offset'));
    return builder
      .selectFrom(entries.as('entries'))
      .select(sql<string>`'[' || coalesce(group_concat(entry), '') || ']'`.as('json'));
  });

const selectAllEntriesJson = prepareEntriesQuery(false);
const selectFilteredEntriesJson = prepareEntriesQuery(true);

/** Returns the roster of `month` by group and name, each member with their report. */
export async function selectCollectionEntries(
  database: Database,
  { month, status, searchQuery = '', retainedMemberIds = [] }: CollectionFilter,
  { offset, limit }: Page,
): Promise<CollectionEntry[]> {
  const selectEntriesJson =
    status === 'all' && searchQuery === '' ? selectAllEntriesJson : selectFilteredEntriesJson;
  const [{ json }] = await selectEntriesJson(database, {
    offset,
    limit,
    month,
    status,
    searchTerms: JSON.stringify(getSearchTerms(searchQuery)),
    retainedIds: JSON.stringify(retainedMemberIds),
  });
  const tuples: EntryTuple[] = JSON.parse(json);
  return tuples.map(
    ([memberId, displayName, group, role, participated, studies, hours, creditHours, countedMonth]) => ({
      memberId,
      month,
      displayName,
      group,
      role,
      report:
        studies === null
          ? null
          : { participated: participated === 1, studies, hours, creditHours, countedMonth },
    }),
  );
}

const selectProgressJson = prepareQuery<{ month: Month }>()((builder, bind) => {
  const roster = builder
    .selectFrom('derivedRosterCounts')
    .select(['group', sql`sum(memberCount)`.as('memberCount')])
    .where(
      sql<boolean>`${bind('month')} BETWEEN startMonth AND endMonth AND NOT instr(absentMonths, ${bind('month')})`,
    )
    .groupBy('group');
  return builder
    .selectFrom(roster.as('roster'))
    .leftJoin('derivedReceivedCounts as received', (join) =>
      join.on('month', '=', bind('month')).onRef('received.group', '=', 'roster.group'),
    )
    .select(
      sql<string>`'[' || json_group_array(json_array(roster."group", memberCount, coalesce(reportCount, 0)))
        || ',' || (SELECT json_group_array(month) FROM closedMonths WHERE month >= ${bind('month')}) || ']'`.as(
        'json',
      ),
    );
});

/** `closedMonths` are those from `month` on. */
export async function selectCollectionProgress(
  database: Database,
  month: Month,
): Promise<{ groups: (CollectionCounts & { group: string })[]; closedMonths: Set<Month> }> {
  const [{ json }] = await selectProgressJson(database, { month });
  const [tuples, closedMonths]: [[string, number, number][], Month[]] = JSON.parse(json);
  return {
    groups: tuples.map(([group, memberCount, receivedCount]) => ({ group, memberCount, receivedCount })),
    closedMonths: new Set(closedMonths),
  };
}
