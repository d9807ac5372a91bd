import { prepareQuery } from '@/db/queries';
import type { Database } from '@/db/schema';
import { compareGroups, type Member } from '@/domain/congregation';
import { normalizeText } from '@/utils/text';

const MEMBER_COLUMNS = [
  'id',
  'displayName',
  'group',
  'role',
  'membershipStartMonth',
  'membershipEndMonth',
] as const;

/** SQLite compares bytes, so digit runs are padded (2 before 10) and a prefix puts "no group" last. */
function toGroupSortKey(group: string): string {
  const paddedText = normalizeText(group).replace(/\d+/g, (digits) => digits.padStart(6, '0'));
  return group === '' ? '1' : `0${paddedText}\n${group}`;
}

export function toMemberRow(member: Member) {
  const name = normalizeText(member.displayName);
  return {
    ...member,
    searchText: `${name}\n${normalizeText(member.group)}`,
    sortKey: `${toGroupSortKey(member.group)}\n${name}`,
  };
}

const selectMemberRows = prepareQuery<{ memberId: string }>()((builder, bind) =>
  builder.selectFrom('members').select(MEMBER_COLUMNS).where('id', '=', bind('memberId')),
);

export async function selectMember(database: Database, memberId: string): Promise<Member | null> {
  return (await selectMemberRows(database, { memberId })).at(0) ?? null;
}

/** Orders by name. */
export function selectMembers(database: Database): Promise<Member[]> {
  return database.selectFrom('members').select(MEMBER_COLUMNS).orderBy('searchText').orderBy('id').execute();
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
