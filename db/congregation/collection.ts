import { sql } from '@/db/kysely';
import { type Page, prepareQuery } from '@/db/queries';
import type { Database } from '@/db/schema';
import type { CollectionEntry } from '@/domain/congregation';
import type { Month } from '@/domain/dates';
import type { Role } from '@/domain/roles';
import { getSearchTerms } from '@/utils/text';

import { buildRosterCondition } from './members';

export interface CollectionFilter {
  month: Month;
  status: 'all' | 'missing' | 'received';
  searchQuery?: string;
  /** Members who are listed even though they no longer match `status`. */
  retainedMemberIds?: readonly string[];
}

/** `searchTerms` and `retainedIds` are JSON arrays, so that one statement serves every filter. */
const selectEntryRows = prepareQuery<
  Page & Pick<CollectionFilter, 'month' | 'status'> & { searchTerms: string; retainedIds: string }
>()((builder, bind) =>
  builder
    .selectFrom('members')
    .leftJoin('memberReports', (join) => join.on('month', '=', bind('month')).onRef('memberId', '=', 'id'))
    .select([
      'id',
      'displayName',
      'members.group',
      'participated',
      'studies',
      'hours',
      'creditHours',
      'countedMonth',
    ])
    .select(sql<Role>`coalesce(memberReports.role, members.role)`.as('role'))
    .where(buildRosterCondition(bind('month')))
    .where(
      sql<boolean>`(${bind('status')} IN ('all', iif(memberId IS NULL, 'missing', 'received'))
        OR members.id IN (SELECT value FROM json_each(${bind('retainedIds')})))`,
    )
    .where(
      sql<boolean>`(${bind('searchTerms')} = '[]'
        OR NOT EXISTS (SELECT 1 FROM json_each(${bind('searchTerms')}) WHERE NOT instr(searchText, value)))`,
    )
    .orderBy('sortKey')
    .orderBy('id')
    // SQLite recompiles a statement on every execution if its LIMIT is a bare parameter.
    .limit(sql<number>`+${bind('limit')}`)
    .offset(bind('offset')),
);

/** Returns the roster of `month` by group and name, each member with their report. */
export async function selectCollectionEntries(
  database: Database,
  { month, status, searchQuery, retainedMemberIds = [] }: CollectionFilter,
  page: Page,
): Promise<CollectionEntry[]> {
  const rows = await selectEntryRows(database, {
    ...page,
    month,
    status,
    searchTerms: JSON.stringify(getSearchTerms(searchQuery ?? '')),
    retainedIds: JSON.stringify(retainedMemberIds),
  });
  return rows.map(
    ({ id, displayName, group, role, participated, studies, hours, creditHours, countedMonth }) => ({
      memberId: id,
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

export const selectGroupProgress = prepareQuery<{ month: Month }>()((builder, bind) =>
  builder
    .selectFrom('derivedRosterCounts as roster')
    .select([
      'group',
      sql<number>`sum(memberCount)`.as('memberCount'),
      sql<number>`coalesce((SELECT reportCount FROM derivedReceivedCounts AS received
        WHERE month = ${bind('month')} AND received."group" = roster."group"), 0)`.as('receivedCount'),
    ])
    .where(sql<boolean>`${bind('month')} BETWEEN startMonth AND endMonth`)
    .groupBy('group'),
);
