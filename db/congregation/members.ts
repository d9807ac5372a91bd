import type { RawBuilder } from 'kysely';

import { sql } from '@/db/kysely';
import { type Page, prepareQuery } from '@/db/queries';
import type { Database } from '@/db/schema';
import {
  compareGroups,
  getActivityWindowStart,
  type Member,
  type MemberStatus,
  normalizeGroup,
  toMemberStatus,
} from '@/domain/congregation';
import { listMonths, type Month } from '@/domain/dates';
import { getSearchTerms, normalizeText, toNaturalSortKey } from '@/utils/text';

const MEMBER_COLUMNS = [
  'id',
  'displayName',
  'group',
  'role',
  'membershipStartMonth',
  'membershipEndMonth',
  'absentMonths',
] as const;

export function toMember(row: Omit<Member, 'absentMonths'> & { absentMonths: string }): Member {
  return { ...row, absentMonths: JSON.parse(row.absentMonths) };
}

/** The prefix puts "no group" last. */
function toGroupSortKey(group: string): string {
  return group === '' ? '1' : `0${toNaturalSortKey(group)}\n${group}`;
}

export function toMemberRow(member: Member) {
  const name = normalizeText(member.displayName);
  return {
    ...member,
    absentMonths: JSON.stringify(member.absentMonths ?? []),
    searchText: `${name}\n${normalizeGroup(member.group)}`,
    sortKey: `${toGroupSortKey(member.group)}\n${name}`,
  };
}

/** The SQL form of `isOnRoster`. */
export function buildRosterCondition(month: Month | RawBuilder<Month>) {
  return sql<boolean>`${month} BETWEEN membershipStartMonth AND coalesce(membershipEndMonth, ${month})
    AND NOT instr(absentMonths, ${month})`;
}

const selectMemberRows = prepareQuery<{ memberId: string }>()((builder, bind) =>
  builder.selectFrom('members').select(MEMBER_COLUMNS).where('id', '=', bind('memberId')),
);

export async function selectMember(database: Database, memberId: string): Promise<Member | null> {
  return (await selectMemberRows(database, { memberId })).map(toMember).at(0) ?? null;
}

/** Orders by name. */
export async function selectMembers(database: Database): Promise<Member[]> {
  const rows = await database
    .selectFrom('members')
    .select(MEMBER_COLUMNS)
    .orderBy('searchText')
    .orderBy('id')
    .execute();
  return rows.map(toMember);
}

/** The `endMonth` that `derivedRosterCounts` stores for a null `membershipEndMonth`. */
const OPEN_END_MONTH = '9999-12';

export function countMembers(database: Database) {
  return database
    .selectFrom('derivedRosterCounts')
    .select([
      sql<number>`total(memberCount) FILTER (WHERE endMonth = ${OPEN_END_MONTH})`.as('currentMemberCount'),
      sql<number>`total(memberCount) FILTER (WHERE endMonth <> ${OPEN_END_MONTH})`.as('archivedMemberCount'),
    ])
    .executeTakeFirstOrThrow();
}

/** Returns the groups that have a member who is not archived. */
export async function selectGroups(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('members')
    .select('group')
    .distinct()
    .where('group', '<>', '')
    .where('membershipEndMonth', 'is', null)
    .execute();
  return rows.map(({ group }) => group).sort(compareGroups);
}

export interface MemberFilter {
  /** `notRegular` keeps the irregular and inactive members who are not archived. */
  category: 'current' | 'notRegular' | 'archived';
  searchQuery?: string;
}

export interface MemberWithStatus extends Member {
  status: MemberStatus;
}

/** Orders by name. The status is that of `calculateMemberStatus`, evaluated in SQL so that it can filter a page. */
export async function selectMemberPage(
  database: Database,
  { category, searchQuery = '', endMonth }: MemberFilter & { endMonth: Month },
  { offset, limit }: Page,
): Promise<MemberWithStatus[]> {
  const missedMonthCount = sql<number>`(
    SELECT count(*) FROM json_each(${JSON.stringify(listMonths(getActivityWindowStart(endMonth), endMonth))}) AS months
    LEFT JOIN memberReports ON month = months.value AND memberId = members.id
    WHERE coalesce(NOT participated, months.value >= membershipStartMonth AND NOT instr(absentMonths, months.value)))`;
  let query = database
    .selectFrom('members')
    .select([...MEMBER_COLUMNS, missedMonthCount.as('missedCount')])
    .where('membershipEndMonth', category === 'archived' ? 'is not' : 'is', null);
  for (const term of getSearchTerms(searchQuery))
    query = query.where(sql<boolean>`instr(searchText, ${term})`);
  if (category === 'notRegular') query = query.where(missedMonthCount, '>', 0);
  const rows = await query.orderBy('searchText').orderBy('id').limit(limit).offset(offset).execute();
  return rows.map(({ missedCount, ...row }) => ({ ...toMember(row), status: toMemberStatus(missedCount) }));
}

export async function updateMemberRow(database: Database, member: Member): Promise<void> {
  const { id, ...fields } = toMemberRow(member);
  await database.updateTable('members').set(fields).where('id', '=', id).execute();
}

export async function deleteMemberRow(database: Database, memberId: string): Promise<void> {
  await database.deleteFrom('members').where('id', '=', memberId).execute();
}
